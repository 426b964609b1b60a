import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { Command } from 'commander';
import { createValhallaConfig } from '../functions/src/routing/valhallaConfig';

const VALHALLA_CLI_PATH = path.join(
  __dirname,
  '..',
  'node_modules',
  '.bin',
  'valhalla',
);

/** Returns the directory of Valhalla's executables, or null on a platform that has none. */
export function findValhallaDirectory() {
  const { status, stdout } = spawnSync(VALHALLA_CLI_PATH, ['print_bin_path'], {
    encoding: 'utf8',
  });
  return status === 0 ? stdout.trim() : null;
}

// The executable is run directly: the `valhalla` wrapper exits with 0 when its child is killed,
// which is how a build ends when it runs out of memory.
async function runTileBuilder({ osmPath, dataDirectory, printsProgress }) {
  const valhallaDirectory = findValhallaDirectory();
  if (!valhallaDirectory) {
    throw new Error(
      `Valhalla has no binary: platform=${process.platform}/${process.arch}`,
    );
  }
  const config = createValhallaConfig(dataDirectory, {
    logging: { type: 'std_out' },
  });
  const builderProcess = spawn(
    path.join(valhallaDirectory, 'valhalla_build_tiles'),
    ['--inline-config', JSON.stringify(config), path.resolve(osmPath)],
    { stdio: printsProgress ? 'inherit' : 'ignore' },
  );
  const [exitCode, signal] = await once(builderProcess, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `valhalla_build_tiles failed (corrupt extract, no road, or out of memory): osmPath=${osmPath}, exitCode=${exitCode}, signal=${signal}`,
    );
  }
}

/** Builds Valhalla's graph from an OpenStreetMap file. `outputDirectory` appears only when complete. */
export async function buildRoutingData({
  osmPath,
  outputDirectory,
  printsProgress = false,
}) {
  if (!existsSync(osmPath)) {
    throw new Error(`Extract does not exist: osmPath=${osmPath}`);
  }
  if (existsSync(outputDirectory)) {
    throw new Error(
      `Output directory already exists: outputDirectory=${outputDirectory}`,
    );
  }
  const dataDirectory = `${path.resolve(outputDirectory)}.partial-${process.pid}`;
  await mkdir(dataDirectory, { recursive: true });
  try {
    await runTileBuilder({ osmPath, dataDirectory, printsProgress });
    await rename(dataDirectory, outputDirectory);
  } finally {
    await rm(dataDirectory, { recursive: true, force: true });
  }
}

if (require.main === module) {
  const command = new Command('npm run routing-data --')
    .description(
      'Builds the routing data that ROUTING_DATA_DIRECTORY points to.',
    )
    .argument('<extract>', 'OpenStreetMap extract (.osm.pbf)')
    .argument('<output-directory>', 'directory to create')
    .action(async (osmPath, outputDirectory) => {
      await buildRoutingData({
        osmPath,
        outputDirectory,
        printsProgress: true,
      });
      console.log(`Routing data written to ${outputDirectory}`);
    });
  command.parseAsync().catch(error => command.error(error.message));
}
