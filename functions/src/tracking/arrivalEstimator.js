import partition from 'lodash/partition';
import { LRUCache } from 'lru-cache';
import { sortMissions } from '../../../src/Domain/missionListing';
import { isOngoingStatus } from '../../../src/Domain/missionStatus';

const STOP_DURATION_MS = 5 * 60_000;
const ESTIMATE_LIFETIME_MS = 60_000;
const MAX_CACHED_DRIVER_COUNT = 1_000;
const MAX_CACHED_LEG_COUNT = 50_000;

/**
 * Returns `estimateArrivalMs({ mission, position, workDate, nowMs })`. A driver's remaining route
 * is estimated once a minute for all its customers, and a leg between two stops is routed once.
 *
 * `fetchOpenRoute({ mission, workDate, nowMs })` gives the driver's `{ vehicle, openMissions }`, and
 * `computeDurationS({ leg, vehicle })` a driving time, or null when there is no route.
 */
export function createArrivalEstimator({ fetchOpenRoute, computeDurationS }) {
  const legCache = new LRUCache({
    max: MAX_CACHED_LEG_COUNT,
    fetchMethod: async (_key, _staleValue, { context }) => ({
      durationS: await computeDurationS(context),
    }),
  });
  const estimateCache = new LRUCache({
    max: MAX_CACHED_DRIVER_COUNT,
    fetchMethod: (_key, _staleValue, { context }) => estimateRoute(context),
  });

  async function getCachedDurationS({ leg, vehicle }) {
    const { origin, destination } = leg;
    const coordinates = [
      origin.lat,
      origin.lon,
      destination.lat,
      destination.lon,
    ];
    const key = JSON.stringify([coordinates, vehicle]);
    return (await legCache.fetch(key, { context: { leg, vehicle } })).durationS;
  }

  /** Returns the arrival time of each reachable planned mission, by id. */
  async function estimateRoute({ position, ...routeQuery }) {
    const { vehicle, openMissions } = await fetchOpenRoute(routeQuery);
    const [ongoingMissions, plannedMissions] = partition(
      sortMissions(openMissions),
      ({ status }) => isOngoingStatus(status),
    );
    const arrivalTimes = new Map();
    let origin = position;
    let timeMs = routeQuery.nowMs + ongoingMissions.length * STOP_DURATION_MS;

    for (const destination of plannedMissions) {
      // The driver's position is never kept, and a leg from it would not be needed twice.
      const getDurationS =
        origin === position ? computeDurationS : getCachedDurationS;
      const durationS = await getDurationS({
        leg: { origin, destination },
        vehicle,
      });
      timeMs = Math.max(
        timeMs + (durationS ?? 0) * 1000,
        destination.slotStart,
      );
      if (durationS !== null) {
        arrivalTimes.set(destination.id, timeMs);
        origin = destination;
      }
      timeMs += STOP_DURATION_MS;
    }
    return arrivalTimes;
  }

  return async function estimateArrivalMs(request) {
    const { mission, nowMs } = request;
    const key = `${mission.driverId}/${Math.floor(nowMs / ESTIMATE_LIFETIME_MS)}`;
    const arrivalTimes = await estimateCache.fetch(key, { context: request });
    return arrivalTimes.get(mission.id) ?? null;
  };
}
