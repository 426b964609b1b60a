import { lngLatToWorld, worldToLngLat } from '@math.gl/web-mercator';

// The town is described on a regular grid, `[column, row]`, one unit per block. A smooth
// distortion maps the grid to the plane, `[east, north]` in metres, which curves the streets.

export const BLOCK_SIZE_M = 125;
export const PLANE_ORIGIN = { lat: 47.2, lon: 2.3 };
const ORIGIN_GRID_POINT = [2.75, -4];

const EQUATOR_LENGTH_M = 40_075_017;
const MERCATOR_WORLD_SIZE = 512;
const POINTS_PER_BLOCK = 4;

export const WORLD_SIZE_M =
  EQUATOR_LENGTH_M * Math.cos((PLANE_ORIGIN.lat * Math.PI) / 180);
const MERCATOR_UNIT_M = WORLD_SIZE_M / MERCATOR_WORLD_SIZE;

/** The distance from the south-west corner of the Web Mercator world to the plane's origin. */
export const ORIGIN_OFFSET_M = lngLatToWorld([
  PLANE_ORIGIN.lon,
  PLANE_ORIGIN.lat,
]).map(coordinate => coordinate * MERCATOR_UNIT_M);

function distortGridPoint([column, row]) {
  return [
    column -
      0.14 * row +
      0.55 * Math.sin(0.36 * row + 0.12 * column + 0.6) +
      0.16 * Math.sin(0.95 * column - 0.7 * row) +
      7 * Math.sin(0.02 * row),
    row -
      0.1 * column +
      0.62 * Math.sin(0.38 * column - 0.1 * row + 2.2) +
      0.14 * Math.sin(1.05 * row + 0.66 * column + 1) +
      9 * Math.sin(0.025 * column),
  ];
}

const [ORIGIN_EAST, ORIGIN_NORTH] = distortGridPoint(ORIGIN_GRID_POINT);

export function getPlanePoint(gridPoint) {
  const [east, north] = distortGridPoint(gridPoint);
  return [
    (east - ORIGIN_EAST) * BLOCK_SIZE_M,
    (north - ORIGIN_NORTH) * BLOCK_SIZE_M,
  ];
}

/** Returns the `{ lat, lon }` of a grid point. */
export function getPosition(gridPoint) {
  const [lon, lat] = worldToLngLat(
    getPlanePoint(gridPoint).map(
      (distanceM, axis) =>
        (distanceM + ORIGIN_OFFSET_M[axis]) / MERCATOR_UNIT_M,
    ),
  );
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

export function getLength(start, end) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns the point `distance` along a segment and `leftOffset` to its left. */
export function getPointAlong([start, end], distance, leftOffset = 0) {
  const length = getLength(start, end);
  const [unitX, unitY] = [0, 1].map(axis => (end[axis] - start[axis]) / length);
  return [
    start[0] + unitX * distance - unitY * leftOffset,
    start[1] + unitY * distance + unitX * leftOffset,
  ];
}

export function listSegments(path) {
  return path.slice(1).map((end, index) => [path[index], end]);
}

/** Adds a point every quarter block, so that the path curves and crossing paths share a point. */
export function subdividePath(path) {
  const addedPoints = listSegments(path).flatMap(([start, end]) => {
    const blockCount = Math.max(
      Math.abs(end[0] - start[0]),
      Math.abs(end[1] - start[1]),
    );
    const stepCount = Math.ceil(blockCount * POINTS_PER_BLOCK);
    const stepLength = getLength(start, end) / stepCount;
    return Array.from({ length: stepCount }, (_, index) =>
      getPointAlong([start, end], stepLength * (index + 1)),
    );
  });
  return [path[0], ...addedPoints];
}

/** Parses `'column,row column,row …'`, the syntax of SVG's `points`. */
export function parsePath(pathText) {
  return pathText.split(' ').map(point => point.split(',').map(Number));
}

/** Returns a closed, anticlockwise path. `getRadius` receives the angle in radians. */
export function createLoopPath([column, row], getRadius) {
  const sideCount = 24;
  return Array.from({ length: sideCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / sideCount;
    const radius = getRadius(angle);
    return [column + radius * Math.cos(angle), row + radius * Math.sin(angle)];
  });
}
