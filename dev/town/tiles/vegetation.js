import range from 'lodash/range';
import { createLoopPath, getLength } from '../townGrid';
import { OPEN_SPACES, POND_CENTERS, RIVER_PATH } from '../townScenery';
import { createRandomGenerator } from './randomNumbers';

// In blocks.
const FIELD_SIZE = 2;
const FARMLAND_RADIUS = 50;
const WOODLAND_RADIUS = 480;
const TOWN_RADIUS = 10;

const PARKS = OPEN_SPACES.filter(({ layer }) => layer === 'park');
const NEARBY_WOODS = [
  { center: [-10.6, 8], radius: 2.3 },
  { center: [10.4, -8.4], radius: 2 },
  { center: [-11, -5.6], radius: 1.7 },
  { center: [9.4, 8.6], radius: 1.5 },
];

export function createRectanglePath([west, south, east, north]) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Returns a rounded, irregular outline whose shape depends on `center`. */
export function createIrregularPath({ center, radius }) {
  const [firstPhase, secondPhase] = center;
  return createLoopPath(
    center,
    angle =>
      radius *
      (1 +
        0.2 * Math.sin(2 * angle + firstPhase) +
        0.12 * Math.sin(3 * angle + secondPhase)),
  );
}

/** Splits each square of farmland in two, along either axis. */
export function generateFields() {
  const getRandom = createRandomGenerator(1848);
  const layers = ['meadow', 'cereal', 'fallow'];
  const coordinates = range(-FARMLAND_RADIUS, FARMLAND_RADIUS, FIELD_SIZE);

  function splitSquare(west, south) {
    const [east, north] = [west + FIELD_SIZE, south + FIELD_SIZE];
    const offset = getRandom(0.3, 0.7) * FIELD_SIZE;
    return getRandom(0, 1) < 0.5
      ? [
          [west, south, west + offset, north],
          [west + offset, south, east, north],
        ]
      : [
          [west, south, east, south + offset],
          [west, south + offset, east, north],
        ];
  }

  return coordinates
    .flatMap(west => coordinates.flatMap(south => splitSquare(west, south)))
    .map(bounds => ({
      layer: layers[Math.floor(getRandom(0, layers.length))],
      path: createRectanglePath(bounds),
    }));
}

export function generateWoodPaths() {
  const getRandom = createRandomGenerator(1515);
  const getCoordinate = () => getRandom(-WOODLAND_RADIUS, WOODLAND_RADIUS);
  const distantWoods = range(1500)
    .map(() => ({
      center: [getCoordinate(), getCoordinate()],
      radius: 2 + getRandom(0, 2.2) ** 3,
    }))
    .filter(
      ({ center, radius }) =>
        Math.hypot(...center) > TOWN_RADIUS + 1.4 * radius,
    );
  return [...NEARBY_WOODS, ...distantWoods].map(createIrregularPath);
}

/** Returns the grid points of the trees in the parks and along both river banks. */
export function generateTreePoints() {
  const getRandom = createRandomGenerator(1903);
  const riverRow = RIVER_PATH[0][1];
  const parkPoints = PARKS.flatMap(({ bounds: [west, south, east, north] }) =>
    range((east - west) * (north - south) * 24).map(() => [
      getRandom(west + 0.14, east - 0.14),
      getRandom(south + 0.14, north - 0.14),
    ]),
  ).filter(point =>
    POND_CENTERS.every(center => getLength(point, center) > 0.4),
  );
  const bankPoints = range(-14, 14, 0.17).flatMap(column =>
    [-0.35, 0.35].map(offset => [
      column + getRandom(-0.03, 0.03),
      riverRow + offset,
    ]),
  );
  return [...parkPoints, ...bankPoints];
}

/** Each park has an oval footpath, joined to its four corners. */
export function generateFootpaths() {
  return PARKS.flatMap(({ bounds }) => {
    const [west, south, east, north] = bounds;
    const scaleToPark = ([x, y]) => [
      (west + east + x * (east - west)) / 2,
      (south + north + y * (north - south)) / 2,
    ];
    const radius = 0.68;
    const cornerPaths = createRectanglePath([-1, -1, 1, 1])
      .slice(1)
      .map(corner => [
        corner,
        corner.map(value => value * radius * Math.SQRT1_2),
      ]);
    return [createLoopPath([0, 0], () => radius), ...cornerPaths].map(path =>
      path.map(scaleToPark),
    );
  });
}
