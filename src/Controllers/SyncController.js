import { isReceiverNeeded } from '../Domain/trackingPolicy';
import { routeChangesDismissed } from '../Redux/missionsSlice';
import { selectAccessErrorCode } from '../Redux/sessionSlice';
import { selectTrackingStatus } from '../Redux/trackingSlice';
import { createCoalescedTask } from '../Sync/coalescedTask';
import { createConnectivityMonitor } from '../Sync/connectivityMonitor';
import { createRequestGate } from '../Sync/requestGate';
import { createRouteRefresher } from '../Sync/routeRefresher';
import { createSyncQueue } from '../Sync/syncQueue';

const ROUTE_CHECK_INTERVAL_MS = 60_000;
const STORAGE_RETRY_INTERVAL_MS = 60_000;

/** Decides when the queue drains and when the route is downloaded. */
export function createSyncController(scope) {
  const { appState } = scope.services;
  const connectivity = createConnectivityMonitor(scope, {
    onReconnect: synchronizeInBackground,
  });
  const requestGate = createRequestGate(scope, connectivity);
  const routeRefresher = createRouteRefresher(scope);
  const refreshRoute = createCoalescedTask(() =>
    runRefresh(routeRefresher.downloadInFull),
  );
  const checkRoute = createCoalescedTask(async () => {
    // A locked phone that is tracking must learn that its missions or its account are gone.
    const isInUse =
      appState.isActive() ||
      isReceiverNeeded(selectTrackingStatus(scope.getState()));
    if (isInUse && connectivity.canSendRequests()) {
      await runRefresh(routeRefresher.checkForChanges);
    }
  });
  const queue = createSyncQueue(scope, {
    requestGate,
    onStatusConflict: () => scope.runInBackground(refreshRoute),
  });

  // A refresh may queue a status again, or find that a disabled account is enabled again.
  async function runRefresh(refresh) {
    const hadAccess = selectAccessErrorCode(scope.getState()) === null;
    await requestGate.observeRequest(refresh);
    scope.runInBackground(hadAccess ? queue.drainItems : queue.retryItems);
  }

  function synchronizeInBackground() {
    scope.runInBackground(queue.retryItems);
    scope.runInBackground(refreshRoute);
  }

  function handleAppStateChange(isActive) {
    if (isActive) {
      scope.runInBackground(retryNow);
      scope.runInBackground(checkRoute);
    }
  }

  /** Skips every backoff. Resolves when each item has had an attempt, or at once when offline. */
  async function retryNow() {
    if (!connectivity.canSendRequests()) {
      await connectivity.checkHealth();
    }
    await queue.retryItems();
  }

  function start({ isRouteFresh }) {
    connectivity.start();
    scope.onClose(appState.subscribe(handleAppStateChange));
    scope.repeatTask(ROUTE_CHECK_INTERVAL_MS, checkRoute);
    scope.repeatTask(STORAGE_RETRY_INTERVAL_MS, queue.retryAfterStorageFailure);
    // The backoff timers of the previous process are gone.
    scope.runInBackground(queue.retryItems);
    if (!isRouteFresh) {
      scope.runInBackground(checkRoute);
    }
  }

  return {
    start,
    queue,
    refreshRoute,
    retryNow,
    dismissRouteChanges: () => scope.dispatch(routeChangesDismissed()),
  };
}
