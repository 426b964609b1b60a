import times from 'lodash/times';
import { getNextAttemptAt } from '../Database/queueItemsTable';
import {
  getErrorCode,
  isAccessErrorCode,
  isTransportErrorCode,
} from '../Domain/errors';
import { getRetryDelayMs } from '../Domain/retryPolicy';
import { createCoalescedTask } from './coalescedTask';

/**
 * Drains one queue channel and schedules its retries.
 *
 * A channel with a concurrency of 1 sends batches in strict order: an item in backoff after a
 * transport failure blocks the later ones. A concurrent channel sends items one per request.
 * A refused item blocks nothing in either.
 */
export function createChannelScheduler(
  scope,
  { channel, queueStorage, requestGate, sendingItems },
) {
  const { clock, database } = scope.services;
  const isOrdered = channel.concurrency === 1;
  let retryTimerId = null;
  let backoffResetCount = 0;

  function saveFailure(items, errorCode, { skipsBackoff }) {
    const nowMs = clock.now();
    return queueStorage.saveFailures(
      items.map(item => ({
        id: item.id,
        errorCode,
        retryCount: item.retryCount + 1,
        lastAttemptAt: nowMs,
        nextAttemptAt: skipsBackoff
          ? 0
          : nowMs + getRetryDelayMs(item.retryCount + 1),
        blocksChannel: isOrdered && isTransportErrorCode(errorCode),
      })),
    );
  }

  /** Sends `items` in one request. Returns the error code of a failure, otherwise null. */
  async function sendRequest(items) {
    try {
      const acknowledgedItems = await requestGate.observeRequest(() =>
        channel.sendItems(items),
      );
      await queueStorage.removeItems(acknowledgedItems);
      return null;
    } catch (error) {
      return getErrorCode(error);
    }
  }

  /** Sends `items`, one by one after a refusal. Returns false when the backend gave no verdict. */
  async function attemptItems(items) {
    const resetCountAtStart = backoffResetCount;
    const errorCode = await sendRequest(items);
    if (errorCode === null) {
      return true;
    }
    // Time spent offline or without a session adds no retries.
    if (isAccessErrorCode(errorCode) || !requestGate.isOpen()) {
      return false;
    }

    const isTransportFailure = isTransportErrorCode(errorCode);
    if (isTransportFailure || items.length === 1) {
      // A reconnection or "Retry now" during the attempt applies to its items too.
      await saveFailure(items, errorCode, {
        skipsBackoff: backoffResetCount > resetCountAtStart,
      });
      return !isTransportFailure;
    }
    for (const item of items) {
      if (!(await attemptItems([item]))) {
        return false;
      }
    }
    return true;
  }

  async function scheduleRetry(afterMs) {
    const attemptAt = await getNextAttemptAt(database, {
      channel: channel.name,
      afterMs,
    });
    clock.clearTimeout(retryTimerId);
    if (attemptAt !== null) {
      const delayMs = Math.max(0, attemptAt - Math.max(afterMs, clock.now()));
      retryTimerId = clock.setTimeout(
        () => scope.runInBackground(drainItems),
        delayMs,
      );
    }
  }

  async function runWorker() {
    while (requestGate.isOpen()) {
      const nowMs = clock.now();
      const nextItems = await channel.listNextItems({ nowMs });
      const idleItems = nextItems.filter(item => !sendingItems.hasItem(item));
      if (idleItems.length === 0) {
        await scheduleRetry(nowMs);
        return;
      }
      const items = isOrdered ? idleItems : idleItems.slice(0, 1);
      await sendingItems.trackItems(items, () => attemptItems(items));
    }
  }

  const workers = times(channel.concurrency, () =>
    createCoalescedTask(runWorker),
  );

  /** Resolves when every due item has had an attempt. */
  async function drainItems() {
    await Promise.all(workers.map(requestRun => requestRun()));
  }

  function reportBackoffReset() {
    backoffResetCount += 1;
  }

  scope.onClose(() => clock.clearTimeout(retryTimerId));
  return { drainItems, reportBackoffReset };
}
