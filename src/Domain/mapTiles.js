import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from './limits';
import { projectPosition, TILE_SIZE } from './mapProjection';

// A tile is `{ z, x, y }` on the standard XYZ grid.

// Tiles are enlarged more readily than reduced, which keeps their street names legible.
const TILE_ZOOM_BIAS = 0.25;

export function getTileKey({ z, x, y }) {
  return `${z}/${x}/${y}`;
}

/** Returns the zoom of the tiles that draw a map at the fractional `mapZoom`. */
export function getTileZoom(mapZoom) {
  return clamp(
    Math.floor(mapZoom + TILE_ZOOM_BIAS),
    MIN_TILE_ZOOM,
    MAX_TILE_ZOOM,
  );
}

/** Returns `tile`, then each tile of a lower zoom that contains it. */
export function listCoveringTiles({ z, x, y }) {
  return range(z - MIN_TILE_ZOOM + 1).map(levelCount => ({
    z: z - levelCount,
    x: Math.floor(x / 2 ** levelCount),
    y: Math.floor(y / 2 ** levelCount),
  }));
}

export function listChildTiles({ z, x, y }) {
  return [2 * x, 2 * x + 1].flatMap(childX =>
    [2 * y, 2 * y + 1].map(childY => ({ z: z + 1, x: childX, y: childY })),
  );
}

/** Returns the tiles of zoom `z` under `area`, a rectangle of pixels at `area.zoom`. */
export function listTilesInArea({ left, top, width, height, zoom }, z) {
  const tileSize = TILE_SIZE * 2 ** (zoom - z);
  const getIndex = pixel => clamp(Math.floor(pixel / tileSize), 0, 2 ** z - 1);
  const rows = range(getIndex(top), getIndex(top + height) + 1);
  const columns = range(getIndex(left), getIndex(left + width) + 1);
  return columns.flatMap(x => rows.map(y => ({ z, x, y })));
}

/** Returns the ends of the line through `pixels`, and a pixel every `spacing` along it. */
function sampleLine(pixels, spacing) {
  const samples = [pixels[0]];
  let nextOffset = spacing;
  for (let index = 1; index < pixels.length; index += 1) {
    const start = pixels[index - 1];
    const end = pixels[index];
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    for (; nextOffset < length; nextOffset += spacing) {
      samples.push({
        x: start.x + ((end.x - start.x) * nextOffset) / length,
        y: start.y + ((end.y - start.y) * nextOffset) / length,
      });
    }
    nextOffset -= length;
  }
  return [...samples, pixels[pixels.length - 1]];
}

/** Returns the tiles of zoom `z` within `margin` points of the line through `positions`, in order. */
export function listTilesAlong(positions, { z, margin }) {
  const spacing = TILE_SIZE / 4;
  const radius = margin + spacing / 2;
  const pixels = positions.map(position => projectPosition(position, z));
  const tilesByKey = new Map();
  for (const { x, y } of sampleLine(pixels, spacing)) {
    const area = {
      left: x - radius,
      top: y - radius,
      width: 2 * radius,
      height: 2 * radius,
      zoom: z,
    };
    for (const tile of listTilesInArea(area, z)) {
      tilesByKey.set(getTileKey(tile), tile);
    }
  }
  return [...tilesByKey.values()];
}
