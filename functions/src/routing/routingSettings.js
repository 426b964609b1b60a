import { defineString } from 'firebase-functions/params';

export const ROUTING_DATA_DIRECTORY = defineString('ROUTING_DATA_DIRECTORY', {
  description: 'Mounted directory that "npm run routing-data" built',
});

export const MAP_TILES_PATH = defineString('MAP_TILES_PATH', {
  description: 'Path of the raster PMTiles archive on a mounted volume',
});

/** For a function that runs Valhalla, which caches up to 256 MiB of graph on each of 4 threads. */
export const ENGINE_FUNCTION_OPTIONS = { memory: '2GiB', concurrency: 20 };
