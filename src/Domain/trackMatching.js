import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import { projectPosition, TILE_SIZE } from './mapProjection';
import { getTileKey, listTilesAlong } from './mapTiles';

const BASE_TOLERANCE_M = 25;
const MAX_TOLERANCE_M = 90;

// Segments are indexed by map tile, so a fix costs the same on a route of any length. The margin
// exceeds MAX_TOLERANCE_M up to the latitude of Dunkirk.
const INDEX_ZOOM = 16;
const INDEX_MARGIN = 64;
const INDEX_BATCH_SIZE = 24;
const EQUATOR_PIXEL_SIZE_M = 40_075_017 / (TILE_SIZE * 2 ** INDEX_ZOOM);

// Where a route passes a spot twice, these penalties select the pass that the vehicle is on.
const FORWARD_JUMP_PENALTY = 0.1;
const BACKWARD_JUMP_PENALTY = 0.5;
const MAX_JUMP_PENALTY_M = 30;
const OPPOSITE_HEADING_PENALTY_M = 30;

const segmentIndexesByTrack = new WeakMap();

function buildSegmentIndex({ points, offsetsM }) {
  const pixels = points.map(point => projectPosition(point, INDEX_ZOOM));
  const segments = range(points.length - 1).map(index => ({
    start: pixels[index],
    end: pixels[index + 1],
    startM: offsetsM[index],
    endM: offsetsM[index + 1],
  }));
  const segmentsByTileKey = {};
  for (const startIndex of range(0, segments.length, INDEX_BATCH_SIZE)) {
    const endIndex = startIndex + INDEX_BATCH_SIZE;
    const tiles = listTilesAlong(points.slice(startIndex, endIndex + 1), {
      z: INDEX_ZOOM,
      margin: INDEX_MARGIN,
    });
    for (const tileKey of tiles.map(getTileKey)) {
      segmentsByTileKey[tileKey] ??= [];
      segmentsByTileKey[tileKey].push(...segments.slice(startIndex, endIndex));
    }
  }
  return segmentsByTileKey;
}

function listNearbySegments(track, pixel) {
  if (!segmentIndexesByTrack.has(track)) {
    segmentIndexesByTrack.set(track, buildSegmentIndex(track));
  }
  const tileKey = getTileKey({
    z: INDEX_ZOOM,
    x: Math.floor(pixel.x / TILE_SIZE),
    y: Math.floor(pixel.y / TILE_SIZE),
  });
  return segmentIndexesByTrack.get(track)[tileKey] ?? [];
}

function projectOnSegment({ start, end, startM, endM }, pixel) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct =
    (pixel.x - start.x) * deltaX + (pixel.y - start.y) * deltaY;
  const fraction =
    squaredLength > 0 ? clamp(dotProduct / squaredLength, 0, 1) : 0;
  return {
    offsetM: startM + (endM - startM) * fraction,
    pixelDistance: Math.hypot(
      start.x + deltaX * fraction - pixel.x,
      start.y + deltaY * fraction - pixel.y,
    ),
    bearingRad: Math.atan2(deltaX, -deltaY),
  };
}

const convertToRadians = angleDeg => (angleDeg * Math.PI) / 180;

function getPenaltyM({ offsetM, bearingRad }, { headingDeg }, previousOffsetM) {
  const jumpM = offsetM - previousOffsetM;
  const jumpPenaltyM =
    jumpM >= 0 ? jumpM * FORWARD_JUMP_PENALTY : -jumpM * BACKWARD_JUMP_PENALTY;
  const isOpposite =
    headingDeg !== null &&
    Math.cos(convertToRadians(headingDeg) - bearingRad) < -0.5;
  return (
    Math.min(jumpPenaltyM, MAX_JUMP_PENALTY_M) +
    (isOpposite ? OPPOSITE_HEADING_PENALTY_M : 0)
  );
}

/** Returns the offset of `fix` on `track`, or null when GPS error cannot explain its distance. */
export function matchFix(track, fix, previousOffsetM = 0) {
  const pixel = projectPosition(fix, INDEX_ZOOM);
  const pixelSizeM = EQUATOR_PIXEL_SIZE_M * Math.cos(convertToRadians(fix.lat));
  const toleranceM = Math.min(
    BASE_TOLERANCE_M + fix.accuracyM,
    MAX_TOLERANCE_M,
  );

  const candidates = listNearbySegments(track, pixel)
    .map(segment => projectOnSegment(segment, pixel))
    .filter(({ pixelDistance }) => pixelDistance * pixelSizeM <= toleranceM);
  const bestCandidate = minBy(
    candidates,
    candidate =>
      candidate.pixelDistance * pixelSizeM +
      getPenaltyM(candidate, fix, previousOffsetM),
  );
  return bestCandidate?.offsetM ?? null;
}
