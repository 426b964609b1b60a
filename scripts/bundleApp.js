import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { checkAutolinking, checkCodegen } from './checkNativeModules';
import { findDevelopmentCode } from './findDevelopmentCode';
import {
  PLATFORMS,
  ROOT_DIRECTORY,
  runProgram,
  runReactNativeCli,
} from './reactNativeCli';

const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

/** Bundles with the options of a native release build, and returns the size of the bytecode. */
async function bundlePlatform(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await runReactNativeCli('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
    'max-workers': 2,
  });

  const findings = findDevelopmentCode(
    JSON.parse(await readFile(sourceMapPath)),
  );
  if (findings.length > 0) {
    throw new Error(
      `The bundle contains development code: platform=${platform}\n${findings.join('\n')}`,
    );
  }

  await runProgram(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return (await stat(bytecodePath)).size;
}

async function bundleApp() {
  await checkAutolinking();
  await checkCodegen();
  console.log('Autolinking and codegen passed.');

  for (const platform of PLATFORMS) {
    const megabytes = (await bundlePlatform(platform)) / 1e6;
    console.log(
      `build/${platform}/index.hbc: ${megabytes.toFixed(2)} MB of Hermes bytecode`,
    );
  }
}

bundleApp().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
