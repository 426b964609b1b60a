import range from 'lodash/range';
import { computeLegRoutes } from '../../functions/src/routing/legRouting';
import { getRoutingEngine } from '../../functions/src/routing/routingEngine';
import { getVehicle } from '../../functions/src/routing/vehicle';
import { getErrorCode } from '../../src/Domain/errors';
import { createTrack, getTrackPosition } from '../../src/Domain/routeTrack';
import { TOWN_ROUTING_DIRECTORY } from '../town/townPaths';

const STEP_DISTANCE_M = 70;

/** Returns undefined when the leg has no route, or Valhalla has no binary for this computer. */
async function findTownRoute(driver, leg) {
  try {
    const [{ route }] = await computeLegRoutes(
      getRoutingEngine(TOWN_ROUTING_DIRECTORY),
      { legs: [leg], vehicle: getVehicle(driver), language: 'en' },
    );
    return route;
  } catch (error) {
    if (getErrorCode(error) !== 'routingUnavailable') {
      throw error;
    }
  }
}

/** Returns one position per step along the streets of `leg`. The last one is its destination. */
export async function listDrivingPositions(driver, leg) {
  const route = await findTownRoute(driver, leg);
  if (!route) {
    return [leg.destination];
  }
  const track = createTrack(route);
  const offsetsM = range(STEP_DISTANCE_M, track.lengthM, STEP_DISTANCE_M);
  return [
    ...offsetsM.map(offsetM => getTrackPosition(track, offsetM)),
    leg.destination,
  ];
}
