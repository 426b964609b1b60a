import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import express from 'express';
import { environment, ROOT_DIRECTORY } from '../backend/localEnvironment';
import { assertPortFree } from '../backend/prerequisites';

const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'build',
  `preview-${environment.ports.preview}`,
);

const STATIC_DIRECTORIES = [
  'dev/preview/public',
  'assets/fonts',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  'node_modules/sql.js/dist',
  'node_modules/zxing-wasm/dist/reader',
];

const BUILD_OPTIONS = {
  absWorkingDir: ROOT_DIRECTORY,
  entryPoints: {
    app: 'dev/previewEntry.js',
    panel: 'dev/preview/panel/Panel.js',
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  format: 'esm',
  jsx: 'automatic',
  logLevel: 'error',
  alias: { 'react-native': 'react-native-web' },
  // Libraries ship their own `.web.js` files; this project has none.
  resolveExtensions: ['.web.js', '.js', '.json'],
  loader: { '.js': 'jsx', '.png': 'dataurl', '.ttf': 'file' },
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
    'process.env.JEST_WORKER_ID': 'undefined',
    'process.env.PREVIEW_RUN_ID': JSON.stringify(randomUUID()),
    'process.env.PREVIEW_ENVIRONMENT': JSON.stringify(
      JSON.stringify(environment),
    ),
  },
};

/** Serves the preview, with the routes of `router`, and returns a function that stops it. */
export async function startPreviewServer({
  rebuildsOnLoad = false,
  router = express.Router(),
} = {}) {
  await assertPortFree(environment.ports.preview);
  const buildContext = await createBuildContext(BUILD_OPTIONS);
  await buildContext.rebuild();

  const app = express().use(router);
  if (rebuildsOnLoad) {
    app.get(['/app.js', '/panel.js'], async (_request, _response, next) => {
      await buildContext.rebuild();
      next();
    });
  }
  for (const directory of [OUTPUT_DIRECTORY, ...STATIC_DIRECTORIES]) {
    app.use(express.static(path.resolve(ROOT_DIRECTORY, directory)));
  }
  const server = app.listen(environment.ports.preview, '127.0.0.1');
  await once(server, 'listening');

  return async function stopPreviewServer() {
    server.close();
    await buildContext.dispose();
  };
}
