import clamp from 'lodash/clamp';
import { getLength, getPointAlong, listSegments } from '../townGrid';
import { OPEN_SPACES, RAILWAY_PATH, RIVER_PATH } from '../townScenery';
import { ROUNDABOUT_CENTER, STREETS } from '../townStreets';
import { createRandomGenerator } from './randomNumbers';

// Lengths are in blocks, and each pair is a range.
const TERRACE = {
  width: [0.1, 0.2],
  depth: [0.12, 0.21],
  gap: [0.006, 0.014],
  setback: [0.095, 0.1],
};
const DETACHED = {
  width: [0.09, 0.15],
  depth: [0.08, 0.13],
  gap: [0.04, 0.11],
  setback: [0.105, 0.15],
};
const OUTBUILDING = {
  width: [0.07, 0.17],
  depth: [0.06, 0.12],
  gap: [0.3, 0.9],
  setback: [0.33, 0.37],
};

const TOWN_CENTER = [-0.8, 0.3];
const TERRACE_RADIUS = 4.6;
const ROUNDABOUT_CLEARANCE = 0.34;
const OCCUPANCY_CELL_SIZE = 0.02;

const STREET_SEGMENTS = STREETS.flatMap(({ path }) => listSegments(path));
const OBSTACLES = [
  ...STREET_SEGMENTS.map(segment => ({ segment, clearance: 0.08 })),
  ...listSegments(RIVER_PATH).map(segment => ({ segment, clearance: 0.5 })),
  ...listSegments(RAILWAY_PATH).map(segment => ({ segment, clearance: 0.16 })),
];

function getSegmentDistance(point, [start, end]) {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const dotProduct =
    (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction = clamp(dotProduct / (deltaX ** 2 + deltaY ** 2), 0, 1);
  return getLength(point, [
    start[0] + fraction * deltaX,
    start[1] + fraction * deltaY,
  ]);
}

function isBuildable(point) {
  const [column, row] = point;
  return (
    getLength(point, ROUNDABOUT_CENTER) > ROUNDABOUT_CLEARANCE &&
    !OPEN_SPACES.some(
      ({ bounds: [west, south, east, north] }) =>
        column > west && column < east && row > south && row < north,
    ) &&
    OBSTACLES.every(
      ({ segment, clearance }) =>
        getSegmentDistance(point, segment) > clearance,
    )
  );
}

/** Returns the keys of the occupancy cells inside a plot. */
function listCellKeys({ segment, distance, width, setback, depth }) {
  const step = OCCUPANCY_CELL_SIZE;
  const cellKeys = [];
  for (let along = step / 2; along < width - step / 2; along += step) {
    for (let across = -step; across < depth + step; across += step) {
      const [column, row] = getPointAlong(
        segment,
        distance + along,
        setback + across,
      );
      cellKeys.push(
        Math.round(column / step) * 10_000 + Math.round(row / step),
      );
    }
  }
  return cellKeys;
}

function getPlotCorners({ segment, distance, width, setback, depth }) {
  return [
    getPointAlong(segment, distance, setback),
    getPointAlong(segment, distance + width, setback),
    getPointAlong(segment, distance + width, setback + depth),
    getPointAlong(segment, distance, setback + depth),
  ];
}

function getFrontStyle(point) {
  return getLength(point, TOWN_CENTER) < TERRACE_RADIUS ? TERRACE : DETACHED;
}

/** Returns the outlines of the buildings on both sides of every street. */
export function generateHousePaths() {
  const getRandom = createRandomGenerator(1789);
  const occupiedCells = new Set();
  const housePaths = [];

  function addHouseIfFree(plot) {
    const corners = getPlotCorners(plot);
    if (!corners.every(isBuildable)) {
      return false;
    }
    const cellKeys = listCellKeys(plot);
    if (cellKeys.some(cellKey => occupiedCells.has(cellKey))) {
      return false;
    }
    cellKeys.forEach(cellKey => occupiedCells.add(cellKey));
    housePaths.push([...corners, corners[0]]);
    return true;
  }

  function addLeftHouses(segment, getStyle) {
    let distance = 0;
    while (distance < getLength(...segment)) {
      const style = getStyle(getPointAlong(segment, distance));
      const width = getRandom(...style.width);
      const setback = getRandom(...style.setback);
      const depth = getRandom(...style.depth);
      const isAdded = addHouseIfFree({
        segment,
        distance,
        width,
        setback,
        depth,
      });
      distance += isAdded
        ? width + getRandom(...style.gap)
        : OCCUPANCY_CELL_SIZE;
    }
  }

  for (const getStyle of [getFrontStyle, () => OUTBUILDING]) {
    for (const [start, end] of STREET_SEGMENTS) {
      addLeftHouses([start, end], getStyle);
      addLeftHouses([end, start], getStyle);
    }
  }
  return housePaths;
}
