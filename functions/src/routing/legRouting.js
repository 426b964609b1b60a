import { getDistance } from 'geolib';
import { decodeRoutePoints } from '../../../src/Domain/routeTrack';
import { convertManeuver } from './maneuvers';
import { findEndRestrictions } from './restrictions';
import { getCostingFields } from './vehicle';

const VALHALLA_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

// By default Valhalla snaps a location to a road up to 35 km away.
const MAX_SNAP_DISTANCE_M = 500;

// When the nearest street is unreachable, any street within the radius will do. The origin is
// widened last, because a route that starts elsewhere does not pass where the vehicle is.
const SEARCH_RADII_M = [
  { originRadiusM: 0, destinationRadiusM: 0 },
  { originRadiusM: 0, destinationRadiusM: 200 },
  { originRadiusM: 200, destinationRadiusM: 0 },
  { originRadiusM: 200, destinationRadiusM: 200 },
];

// Too far apart, unconnected regions, no road nearby, no path.
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 442];

function createLocation({ lat, lon, headingDeg }, radiusM) {
  const location = {
    lat,
    lon,
    radius: radiusM,
    search_cutoff: MAX_SNAP_DISTANCE_M,
  };
  return typeof headingDeg === 'number'
    ? { ...location, heading: Math.round(headingDeg) % 360 }
    : location;
}

/** Returns Valhalla's leg, or null when there is no route. */
async function findPath(engine, { origin, destination }, requestFields) {
  for (const { originRadiusM, destinationRadiusM } of SEARCH_RADII_M) {
    const locations = [
      createLocation(origin, originRadiusM),
      createLocation(destination, destinationRadiusM),
    ];
    try {
      const { trip } = await engine.route({ ...requestFields, locations });
      return trip.legs[0];
    } catch (error) {
      if (!NO_ROUTE_ERROR_CODES.includes(error.code)) {
        throw error;
      }
    }
  }
  return null;
}

function convertPath(path, { destination }) {
  const points = decodeRoutePoints({ polyline: path.shape });
  const route = {
    polyline: path.shape,
    distanceM: Math.round(path.summary.length * 1000),
    durationS: Math.round(path.summary.time),
    destinationGapM: getDistance(points.at(-1), destination),
    maneuvers: path.maneuvers.map(convertManeuver),
  };
  return { route, points };
}

/** Returns `{ route }` or `{ errorCode: 'noRoute' }` for each leg. */
export async function computeLegRoutes(engine, { legs, vehicle, language }) {
  const requestFields = {
    ...getCostingFields(vehicle),
    language: VALHALLA_LOCALES[language],
  };
  const routedLegs = [];
  // One at a time, so that a whole day's legs leave engine threads free for other drivers.
  for (const [legIndex, leg] of legs.entries()) {
    const path = await findPath(engine, leg, requestFields);
    if (path) {
      routedLegs.push({ legIndex, ...convertPath(path, leg) });
    }
  }
  const shapes = routedLegs.map(({ points }) => points);
  const restrictionLists = await findEndRestrictions(engine, {
    shapes,
    vehicle,
  });

  const results = legs.map(() => ({ errorCode: 'noRoute' }));
  routedLegs.forEach(({ legIndex, route }, index) => {
    results[legIndex] = {
      route: { ...route, vehicle, restrictions: restrictionLists[index] },
    };
  });
  return results;
}

/** Returns the driving time of a leg, or null when there is no route. */
export async function computeLegDurationS(engine, { leg, vehicle }) {
  const path = await findPath(engine, leg, {
    ...getCostingFields(vehicle),
    directions_type: 'none',
  });
  return path ? path.summary.time : null;
}
