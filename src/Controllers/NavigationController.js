import { decodeRoutePoints } from '../Domain/routeTrack';
import { selectAccount } from '../Redux/sessionSlice';
import { createDayPrefetcher } from './Navigation/dayPrefetcher';
import { createGuidanceSession } from './Navigation/guidanceSession';
import { createRouteCache } from './Navigation/routeCache';

export function createNavigationController(scope, { mapTiles, tracking }) {
  const routeCache = createRouteCache(scope);
  const prefetcher = createDayPrefetcher(scope, { routeCache, mapTiles });

  function start() {
    if (selectAccount(scope.getState()).user.role === 'driver') {
      prefetcher.start();
    }
  }

  /** `destination` is `{ missionId, lat, lon }`. */
  function createGuidance(destination) {
    return createGuidanceSession(scope, {
      destination,
      routeCache,
      tracking,
      onRouteSaved: prefetcher.requestPrefetch,
    });
  }

  /** Calls `onLoad` with the points of the route from the previous mission, when it is cached. */
  function loadPlannedPoints(missionId, onLoad) {
    return scope.runInBackground(async () => {
      const route = await routeCache.getPlannedRoute(missionId);
      if (route) {
        onLoad(decodeRoutePoints(route));
      }
    });
  }

  return { start, createGuidance, loadPlannedPoints };
}
