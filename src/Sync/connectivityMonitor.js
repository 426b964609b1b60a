import { connectivityChanged } from '../Redux/syncSlice';
import { createCoalescedTask } from './coalescedTask';

const HEALTH_CHECK_INTERVAL_MS = 15_000;

/**
 * Combines the system's network state with health requests, since either can be wrong alone.
 * Calls `onReconnect` when one of them changes from failure to success. No other request counts
 * as a reconnection: with one service up and another down, retries would run without backoff.
 */
export function createConnectivityMonitor(scope, { onReconnect }) {
  const { network, healthAPI } = scope.services;
  /** The last result of `healthAPI.fetchHealth` on the current network, or null. */
  let health = null;
  let networkChangeCount = 0;
  let hasTransportFailure = false;

  const isHealthy = () =>
    health === null ? network.isConnected() : health === 'healthy';
  /** A failed health request alone stops no attempt, because Firestore may still answer. */
  const canSendRequests = () => network.isConnected() || health === 'healthy';

  function setHealth(nextHealth) {
    health = nextHealth;
    const isOnline = canSendRequests() && health !== 'unreachable';
    scope.dispatch(connectivityChanged(isOnline));
  }

  const checkHealth = createCoalescedTask(async () => {
    const changeCountAtStart = networkChangeCount;
    const nextHealth = await healthAPI.fetchHealth();
    if (networkChangeCount > changeCountAtStart) {
      return;
    }
    const wasHealthy = isHealthy();
    setHealth(nextHealth);
    if (isHealthy() && !wasHealthy) {
      onReconnect();
    }
  });

  function reportSuccess() {
    hasTransportFailure = false;
    if (!isHealthy()) {
      scope.runInBackground(checkHealth);
    }
  }

  function reportTransportFailure() {
    if (!hasTransportFailure) {
      hasTransportFailure = true;
      scope.runInBackground(checkHealth);
    }
  }

  function handleNetworkChange(isConnected) {
    networkChangeCount += 1;
    setHealth(null);
    if (isConnected) {
      onReconnect();
    }
  }

  function start() {
    setHealth(null);
    scope.onClose(network.subscribe(handleNetworkChange));
    scope.repeatTask(HEALTH_CHECK_INTERVAL_MS, async () => {
      if (hasTransportFailure || !isHealthy()) {
        await checkHealth();
      }
    });
  }

  return {
    start,
    canSendRequests,
    checkHealth,
    reportSuccess,
    reportTransportFailure,
  };
}
