import path from 'node:path';
import { build } from 'esbuild';

const FUNCTIONS_DIRECTORY = path.join(__dirname, '..', 'functions');

/** Bundles the functions with the modules of src/Domain that they import. Packages stay external. */
export async function buildFunctions(packageDirectory = FUNCTIONS_DIRECTORY) {
  await build({
    entryPoints: [path.join(FUNCTIONS_DIRECTORY, 'src', 'index.js')],
    outfile: path.join(packageDirectory, 'build', 'index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
}

if (require.main === module) {
  buildFunctions();
}
