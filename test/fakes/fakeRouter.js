import { encode } from '@googlemaps/polyline-codec';
import { getDistance } from 'geolib';
import sumBy from 'lodash/sumBy';
import { AppError } from '../../src/Domain/errors';
import { MAX_ROUTE_LEG_COUNT } from '../../src/Domain/limits';

const SPEED_M_PER_S = 10;
const CAR = { profile: 'car', heightM: null, weightT: null };

const INSTRUCTIONS = {
  en: {
    depart: 'Drive along Rue Pasteur.',
    left: 'Turn left onto Rue Molière.',
    right: 'Turn right onto Rue Molière.',
    arrive: 'You have arrived at your destination.',
  },
  fr: {
    depart: 'Conduisez sur Rue Pasteur.',
    left: 'Tournez à gauche dans Rue Molière.',
    right: 'Tournez à droite dans Rue Molière.',
    arrive: 'Vous êtes arrivé à votre destination.',
  },
};

function isInFrance({ lat, lon }) {
  return lat > 41 && lat < 52 && lon > -6 && lon < 10;
}

/** North or south first, then east or west. A leg along one axis has no turn. */
function listWaypoints({ origin, destination }) {
  const turnSign =
    (destination.lat - origin.lat) * (destination.lon - origin.lon);
  const turn = {
    type: turnSign > 0 ? 'right' : 'left',
    lat: destination.lat,
    lon: origin.lon,
  };
  return [
    { type: 'depart', ...origin },
    ...(turnSign === 0 ? [] : [turn]),
    { type: 'arrive', ...destination },
  ];
}

function buildRoute(leg, language) {
  const waypoints = listWaypoints(leg);
  const maneuvers = waypoints.map((waypoint, shapeIndex) => {
    const { type } = waypoint;
    const instruction = INSTRUCTIONS[language][type];
    const nextWaypoint = waypoints[shapeIndex + 1] ?? waypoint;
    const distanceM = getDistance(waypoint, nextWaypoint);
    return {
      type,
      instruction,
      spokenAlert: type === 'depart' ? null : instruction,
      spokenInstruction: instruction,
      shapeIndex,
      distanceM,
      durationS: Math.round(distanceM / SPEED_M_PER_S),
    };
  });
  return {
    polyline: encode(
      waypoints.map(({ lat, lon }) => [lat, lon]),
      6,
    ),
    distanceM: sumBy(maneuvers, 'distanceM'),
    durationS: sumBy(maneuvers, 'durationS'),
    destinationGapM: 0,
    vehicle: CAR,
    restrictions: [],
    maneuvers,
  };
}

/** A Router with L-shaped routes inside France. `requests` lists every call, failed ones included. */
export function createFakeRouter() {
  const requests = [];
  let failureCode = null;
  let routeOverrides = {};

  async function computeRoutes({ legs, language }) {
    requests.push({ legs, language });
    if (legs.length === 0 || legs.length > MAX_ROUTE_LEG_COUNT) {
      throw new AppError('refused', `Invalid leg count: ${legs.length}`);
    }
    if (failureCode && failureCode !== 'noRoute') {
      throw new AppError(failureCode, `Fake failure: code=${failureCode}`);
    }
    return legs.map(leg =>
      !failureCode && isInFrance(leg.origin) && isInFrance(leg.destination)
        ? { route: { ...buildRoute(leg, language), ...routeOverrides } }
        : { errorCode: 'noRoute' },
    );
  }

  return {
    computeRoutes,
    requests,
    /** `noRoute` fails each leg, any other code rejects the request, and null restores it. */
    setFailureCode: errorCode => {
      failureCode = errorCode;
    },
    /** Replaces fields of every later route, such as `vehicle` or `restrictions`. */
    setRouteOverrides: overrides => {
      routeOverrides = overrides;
    },
  };
}
