import { connectivityChanged } from '../Redux/syncSlice';
import { createCoalescedTask } from './coalescedTask';

const HEALTH_CHECK_INTERVAL_MS = 15_000;

/**
 * Combines the system's network state with health requests, since either can be wrong alone.
 * Calls `onReconnect` when one of them changes from failure to success.
 */
export function createConnectivityMonitor(scope, { onReconnect }) {
  const { network, healthAPI } = scope.services;
  /** The last evidence from the backend itself; null after a change of network. */
  let isBackendReachable = null;
  let hasTransportFailure = false;

  /** A failed health request alone stops no attempt, because Firestore may still answer. */
  const canSendRequests = () =>
    network.isConnected() || isBackendReachable === true;
  const isOnline = () => isBackendReachable ?? network.isConnected();

  function setBackendReachable(isReachable) {
    isBackendReachable = isReachable;
    scope.dispatch(connectivityChanged(isOnline()));
  }

  function reportReachability(isReachable) {
    const wasOnline = isOnline();
    setBackendReachable(isReachable);
    if (isReachable && !wasOnline) {
      onReconnect();
    }
  }

  const checkHealth = createCoalescedTask(async () => {
    reportReachability(await healthAPI.isBackendReachable());
  });

  function reportSuccess() {
    hasTransportFailure = false;
    if (network.isConnected()) {
      reportReachability(true);
    }
  }

  function reportTransportFailure() {
    if (!hasTransportFailure) {
      hasTransportFailure = true;
      scope.runInBackground(checkHealth);
    }
  }

  function handleNetworkChange(isConnected) {
    setBackendReachable(null);
    if (isConnected) {
      onReconnect();
    }
  }

  function start() {
    setBackendReachable(null);
    scope.onClose(network.subscribe(handleNetworkChange));
    scope.repeatTask(HEALTH_CHECK_INTERVAL_MS, async () => {
      if (hasTransportFailure || !isOnline()) {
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
