import groupBy from 'lodash/groupBy';
import { isTransportErrorCode } from '../Domain/errors';
import { getRetryDelayMs, isItemRefused } from '../Domain/retryPolicy';

function applyFailure(item, { errorCode, nowMs, skipsBackoff }) {
  const retryCount = item.retryCount + 1;
  // A transport failure gives no verdict, so an earlier refusal still stands.
  const keepsRefusal = isItemRefused(item) && isTransportErrorCode(errorCode);
  return {
    ...item,
    retryCount,
    errorCode: keepsRefusal ? item.errorCode : errorCode,
    nextAttemptAt: skipsBackoff ? 0 : nowMs + getRetryDelayMs(retryCount),
  };
}

/** Holds failed items back for their retry delay, then calls `onItemsDue` with their channel. */
export function createBackoffTimers(scope, { queueStorage, onItemsDue }) {
  const { clock } = scope.services;
  const timerIds = new Set();
  let resetCount = 0;

  function clearTimers() {
    timerIds.forEach(timerId => clock.clearTimeout(timerId));
    timerIds.clear();
  }

  /** `items` all have the same `channel` and `retryCount`. */
  function startTimer(items) {
    async function endBackoff() {
      timerIds.delete(timerId);
      await queueStorage.endBackoff(items);
      await onItemsDue(items[0].channel);
    }
    const timerId = clock.setTimeout(
      () => scope.runInBackground(endBackoff),
      getRetryDelayMs(items[0].retryCount),
    );
    timerIds.add(timerId);
  }

  /** A reset since `resetCountAtStart`, while the attempt was in flight, applies to its items too. */
  function saveFailure(items, { errorCode, resetCountAtStart }) {
    const failure = {
      errorCode,
      nowMs: clock.now(),
      skipsBackoff: resetCount > resetCountAtStart,
    };
    const failedItems = items.map(item => applyFailure(item, failure));
    if (!failure.skipsBackoff) {
      Object.values(groupBy(failedItems, 'retryCount')).forEach(startTimer);
    }
    return queueStorage.saveFailures(failedItems);
  }

  /** Makes every item due at once. */
  function resetBackoff() {
    resetCount += 1;
    clearTimers();
    return queueStorage.resetBackoff();
  }

  scope.onClose(clearTimers);
  return { saveFailure, resetBackoff, getResetCount: () => resetCount };
}
