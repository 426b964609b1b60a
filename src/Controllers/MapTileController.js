import once from 'lodash/once';
import reject from 'lodash/reject';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import {
  buildMapTileDelete,
  buildMapTileInsert,
  listMapTiles,
} from '../Database/mapTilesTable';
import { getErrorCode } from '../Domain/errors';
import {
  getTileKey,
  listChildTiles,
  listCoveringTiles,
} from '../Domain/mapTiles';

export const MAX_TILE_CACHE_BYTES = 60_000_000;
const MAX_TILE_AGE_MS = 30 * 24 * 3_600_000;

// react-native-maps reads this directory too, and expects `z/x/y` with no extension.
const TILE_DIRECTORY = 'mapTiles';
const getTilePath = tileKey => `${TILE_DIRECTORY}/${tileKey}`;

/** The tile cache. Only prefetched tiles enter it, so it does not show where the map has been. */
export function createMapTileController(scope) {
  const { clock, database, files, tileAPI } = scope.services;
  const rowsByKey = new Map();
  const refusedKeys = new Set();
  let isFull = false;

  const isCached = tile => rowsByKey.has(getTileKey(tile));
  const isOutsideArchive = tile =>
    listCoveringTiles(tile).some(cover => refusedKeys.has(getTileKey(cover)));

  const loadRows = once(async () => {
    for (const row of await listMapTiles(database)) {
      rowsByKey.set(row.tileKey, row);
    }
  });

  /** Returns the row of the new file, or null where the archive has no tile. */
  async function downloadTile(tile) {
    const tileKey = getTileKey(tile);
    try {
      const { bytes } = await files.downloadFile({
        url: tileAPI.getTileUrl(tile),
        path: getTilePath(tileKey),
        signal: scope.signal,
      });
      return { tileKey, bytes, downloadedAt: clock.now() };
    } catch (error) {
      if (getErrorCode(error) !== 'refused') {
        throw error;
      }
      refusedKeys.add(tileKey);
      return null;
    }
  }

  async function saveTileWithinLimit(row) {
    isFull =
      sumBy([...rowsByKey.values(), row], 'bytes') > MAX_TILE_CACHE_BYTES;
    if (isFull) {
      await files.deleteFile(getTilePath(row.tileKey));
    } else {
      await database.executeBatch([buildMapTileInsert(row)]);
      rowsByKey.set(row.tileKey, row);
    }
  }

  /** Downloads `tiles` one at a time, in order, while `canContinue()` and the size limit allow. */
  async function downloadTiles(tiles, { canContinue }) {
    await loadRows();
    for (const tile of reject(tiles, isCached)) {
      if (isFull || !canContinue()) {
        return;
      }
      const row = isOutsideArchive(tile) ? null : await downloadTile(tile);
      if (row) {
        await saveTileWithinLimit(row);
      }
    }
  }

  /** Deletes every cached tile that is outdated or not among `neededTiles`. */
  async function evictTiles(neededTiles) {
    await loadRows();
    const neededKeys = new Set(neededTiles.map(getTileKey));
    const expiryMs = clock.now() - MAX_TILE_AGE_MS;
    const evictedKeys = [...rowsByKey.values()]
      .filter(
        row => !neededKeys.has(row.tileKey) || row.downloadedAt < expiryMs,
      )
      .map(row => row.tileKey);
    for (const tileKey of evictedKeys) {
      await files.deleteFile(getTilePath(tileKey));
      await database.executeBatch([buildMapTileDelete(tileKey)]);
      rowsByKey.delete(tileKey);
      isFull = false;
    }
  }

  /**
   * Returns the `{ tile, uri, isRemote }` images that draw `tiles`, from bottom to top. A remote
   * tile has the closest coarser cached tile under it and, offline, the finer ones over it.
   */
  function listTileImages(tiles, { isOnline }) {
    const missingTiles = reject(tiles, isCached);
    const coveringTiles = tiles.map(tile =>
      listCoveringTiles(tile).find(isCached),
    );
    const finerTiles = isOnline
      ? []
      : missingTiles.flatMap(listChildTiles).filter(isCached);
    const cachedImages = [...coveringTiles.filter(Boolean), ...finerTiles].map(
      tile => ({
        tile,
        uri: files.getUri(getTilePath(getTileKey(tile))),
      }),
    );
    const remoteImages = missingTiles.map(tile => ({
      tile,
      uri: tileAPI.getTileUrl(tile),
      isRemote: true,
    }));
    return sortBy(uniqBy([...cachedImages, ...remoteImages], 'uri'), 'tile.z');
  }

  return {
    start: () => scope.runInBackground(loadRows),
    downloadTiles,
    evictTiles,
    listTileImages,
    /** For a map that loads its own tiles. */
    getTileSource: () => ({
      urlTemplate: tileAPI.getTileUrl({ z: '{z}', x: '{x}', y: '{y}' }),
      cacheUri: files.getUri(TILE_DIRECTORY),
    }),
  };
}
