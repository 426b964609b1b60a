import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import {
  getLength,
  getPlanePoint,
  getPointAlong,
  subdividePath,
} from '../townGrid';
import * as scenery from '../townScenery';
import { STREETS } from '../townStreets';
import { generateHousePaths } from './houses';
import {
  createIrregularPath,
  createRectanglePath,
  generateFields,
  generateFootpaths,
  generateTreePoints,
  generateWoodPaths,
} from './vegetation';

/** Returns the shaft and the head of an arrow near the start of each block. */
function listArrowPaths({ path }) {
  return range(0.2, getLength(...path)).flatMap(distance => {
    const tip = getPointAlong(path, distance);
    return [
      [getPointAlong(path, distance - 0.08), tip],
      [
        getPointAlong(path, distance - 0.025, 0.02),
        tip,
        getPointAlong(path, distance - 0.025, -0.02),
      ],
    ];
  });
}

function listGridShapes() {
  const pathsByLayer = {
    wood: generateWoodPaths(),
    urbanArea: [scenery.URBAN_AREA_PATH],
    lawn: [scenery.ROUNDABOUT_ISLAND_PATH],
    pitch: scenery.PITCH_PATHS,
    river: [scenery.RIVER_PATH],
    pond: scenery.POND_CENTERS.map(center =>
      createIrregularPath({ center, radius: 0.22 }),
    ),
    footpath: generateFootpaths(),
    // A very short stroke with round caps draws a disc.
    tree: generateTreePoints().map(([column, row]) => [
      [column, row],
      [column + 0.001, row],
    ]),
    house: generateHousePaths(),
    publicBuilding: scenery.PUBLIC_BUILDING_PATHS.map(path => [
      ...path,
      path[0],
    ]),
    track: scenery.FARM_TRACK_PATHS,
    primary: scenery.COUNTRY_ROAD_PATHS,
    railway: [scenery.RAILWAY_PATH],
    oneWayArrow: STREETS.filter(({ tags }) => tags.oneway).flatMap(
      listArrowPaths,
    ),
  };
  return [
    ...generateFields(),
    ...scenery.OPEN_SPACES.map(({ layer, bounds }) => ({
      layer,
      path: createRectanglePath(bounds),
    })),
    ...STREETS.map(({ path, tags }) => ({ layer: tags.highway, path })),
    ...Object.entries(pathsByLayer).flatMap(([layer, paths]) =>
      paths.map(path => ({ layer, path })),
    ),
  ];
}

function projectShape({ layer, path }) {
  const points = subdividePath(path).map(getPlanePoint);
  const eastings = points.map(([east]) => east);
  const northings = points.map(([, north]) => north);
  const bounds = {
    west: Math.min(...eastings),
    south: Math.min(...northings),
    east: Math.max(...eastings),
    north: Math.max(...northings),
  };
  return { layer, points, bounds };
}

/** Returns every line and area of the map, in plane coordinates, by layer name. */
export function createShapesByLayer() {
  return groupBy(listGridShapes().map(projectShape), 'layer');
}
