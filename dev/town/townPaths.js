import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../backend/localEnvironment';

const EXTERNAL_SOURCES = [
  'functions/src/routing/valhalla.json',
  'scripts/buildRoutingData.js',
];

function hashSources() {
  const sourcePaths = [
    ...readdirSync(__dirname, { recursive: true })
      .filter(fileName => fileName.endsWith('.js'))
      .sort()
      .map(fileName => path.join(__dirname, fileName)),
    ...EXTERNAL_SOURCES.map(fileName => path.join(ROOT_DIRECTORY, fileName)),
  ];
  const hash = createHash('sha256');
  sourcePaths.forEach(sourcePath => hash.update(readFileSync(sourcePath)));
  return hash.digest('hex').slice(0, 12);
}

/** Named after its sources, so that a change to the town never alters a running backend's data. */
export const TOWN_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'build',
  'town',
  hashSources(),
);
export const TOWN_TILES_PATH = path.join(TOWN_DIRECTORY, 'town.pmtiles');
export const TOWN_ROUTING_DIRECTORY = path.join(TOWN_DIRECTORY, 'routing');
