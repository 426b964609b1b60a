import isEqual from 'lodash/isEqual';
import { listOfflineTiles } from '../../Domain/offlinePlan';
import { getRetryDelayMs } from '../../Domain/retryPolicy';
import { decodeRoutePoints } from '../../Domain/routeTrack';
import {
  selectListedMissions,
  selectMissionsById,
} from '../../Redux/missionsSlice';
import { selectAccessErrorCode } from '../../Redux/sessionSlice';
import {
  selectErrorCount,
  selectIsOnline,
  selectPendingCount,
} from '../../Redux/syncSlice';
import { createCoalescedTask } from '../../Sync/coalescedTask';

export const PREFETCH_DELAY_MS = 3000;
const CHECK_INTERVAL_MS = 5 * 60_000;

/** The driver's unsent work has priority over the cache, unless the backend is refusing that work. */
function selectCanPrefetch(state) {
  return (
    selectIsOnline(state) &&
    !selectAccessErrorCode(state) &&
    selectPendingCount(state) <= selectErrorCount(state)
  );
}

/** Keeps the cached routes and tiles equal to what Today's missions need. */
export function createDayPrefetcher(scope, { routeCache, mapTiles }) {
  const { clock } = scope.services;
  let timerId = null;
  let failureCount = 0;
  /** The leg keys at the last complete run, or null when a run is needed. */
  let completedKeys = null;
  let previousState = null;

  /** Called before each download. A run that it interrupts is incomplete. */
  function canContinue() {
    const canPrefetch = selectCanPrefetch(scope.getState());
    if (!canPrefetch) {
      completedKeys = null;
    }
    return canPrefetch;
  }

  async function listNeededTiles() {
    const routes = await routeCache.listRoutes();
    const missions = selectListedMissions(scope.getState(), clock.now());
    return listOfflineTiles([
      ...missions.map(mission => [mission]),
      ...routes.map(decodeRoutePoints),
    ]);
  }

  const updateCaches = createCoalescedTask(async () => {
    const legKeys = routeCache.listUsefulKeys();
    if (isEqual(legKeys, completedKeys)) {
      return;
    }
    completedKeys = legKeys;
    await routeCache.evictRoutes();
    let tiles;
    try {
      await routeCache.downloadRoutes({ canContinue });
    } finally {
      // After the routes, so that yesterday's tiles along them are kept, and even if they fail.
      tiles = await listNeededTiles();
      await mapTiles.evictTiles(tiles);
    }
    await mapTiles.downloadTiles(tiles, { canContinue });
  });

  async function prefetchDay() {
    try {
      await updateCaches();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      requestPrefetch(getRetryDelayMs(failureCount));
      throw error;
    }
  }

  function scheduleRun(delayMs) {
    clock.clearTimeout(timerId);
    if (scope.isOpen()) {
      timerId = clock.setTimeout(
        () => scope.runInBackground(prefetchDay),
        delayMs,
      );
    }
  }

  function requestPrefetch(delayMs = PREFETCH_DELAY_MS) {
    completedKeys = null;
    scheduleRun(delayMs);
  }

  function handleStoreChange() {
    const state = scope.getState();
    const isUnblocked =
      selectCanPrefetch(state) && !selectCanPrefetch(previousState);
    if (
      isUnblocked ||
      selectMissionsById(state) !== selectMissionsById(previousState)
    ) {
      scheduleRun(PREFETCH_DELAY_MS);
    }
    previousState = state;
  }

  function start() {
    previousState = scope.getState();
    scope.subscribeToStore(handleStoreChange);
    // Catches the end of the day and a change of vehicle.
    scope.repeatTask(CHECK_INTERVAL_MS, prefetchDay);
    scope.onClose(() => clock.clearTimeout(timerId));
    requestPrefetch();
  }

  return { start, requestPrefetch };
}
