import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  buildRoutingData,
  findValhallaDirectory,
} from '../../scripts/buildRoutingData';
import { renderTownArchive } from './tiles/townArchive';
import { formatTownOsm } from './townOsm';
import {
  TOWN_DIRECTORY,
  TOWN_ROUTING_DIRECTORY,
  TOWN_TILES_PATH,
} from './townPaths';

async function writeFileAtomically(filePath, contents) {
  const temporaryPath = `${filePath}.${process.pid}`;
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, filePath);
}

async function prepareTiles() {
  if (!existsSync(TOWN_TILES_PATH)) {
    console.log('Drawing the map of Valmont (first start only)…');
    await writeFileAtomically(TOWN_TILES_PATH, await renderTownArchive());
  }
}

async function prepareRoutingData() {
  if (existsSync(TOWN_ROUTING_DIRECTORY)) {
    return;
  }
  if (!findValhallaDirectory()) {
    console.warn(
      `Valhalla has no binary for ${process.platform}/${process.arch}: routes and ETAs are unavailable, and everything else runs.`,
    );
    return;
  }
  const osmPath = path.join(TOWN_DIRECTORY, 'town.osm');
  await writeFileAtomically(osmPath, formatTownOsm());
  try {
    await buildRoutingData({
      osmPath,
      outputDirectory: TOWN_ROUTING_DIRECTORY,
    });
  } catch (error) {
    // A backend that started at the same time may have finished the same build first.
    if (!existsSync(TOWN_ROUTING_DIRECTORY)) {
      throw error;
    }
  }
}

/** Builds the routing data and the map tiles of the town, unless they are cached. */
export async function prepareTown() {
  await mkdir(TOWN_DIRECTORY, { recursive: true });
  await Promise.all([prepareRoutingData(), prepareTiles()]);
}
