import range from 'lodash/range';
import pLimit from 'p-limit';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../../src/Domain/limits';
import { getPlanePoint, ORIGIN_OFFSET_M, WORLD_SIZE_M } from '../townGrid';
import { URBAN_AREA_PATH } from '../townScenery';
import { encodePmtiles } from './pmtilesWriter';
import { createTileRenderer } from './tileRenderer';

// More than half of the largest phone screen, so that a view centred in the town is always full.
const MARGIN_COLUMN_COUNT = 1;
const MARGIN_ROW_COUNT = 2;
const CONCURRENT_ENCODING_COUNT = 8;

function listTileIndexes(distancesM, { zoom, marginCount }) {
  const indexes = distancesM.map(distanceM =>
    Math.floor((distanceM / WORLD_SIZE_M) * 2 ** zoom),
  );
  return range(
    Math.min(...indexes) - marginCount,
    Math.max(...indexes) + marginCount + 1,
  );
}

function listZoomTiles(zoom) {
  const outline = URBAN_AREA_PATH.map(getPlanePoint);
  const columns = listTileIndexes(
    outline.map(([east]) => ORIGIN_OFFSET_M[0] + east),
    { zoom, marginCount: MARGIN_COLUMN_COUNT },
  );
  const rows = listTileIndexes(
    outline.map(([, north]) => WORLD_SIZE_M - ORIGIN_OFFSET_M[1] - north),
    { zoom, marginCount: MARGIN_ROW_COUNT },
  );
  return columns.flatMap(x => rows.map(y => ({ z: zoom, x, y })));
}

/** Returns a PMTiles archive of the town and its surroundings at every zoom level of the app. */
export async function renderTownArchive() {
  const renderTile = createTileRenderer();
  const tiles = await pLimit(CONCURRENT_ENCODING_COUNT).map(
    range(MIN_TILE_ZOOM, MAX_TILE_ZOOM + 1).flatMap(listZoomTiles),
    async tile => ({ ...tile, image: await renderTile(tile) }),
  );
  return encodePmtiles(tiles);
}
