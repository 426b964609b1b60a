import times from 'lodash/times';
import {
  getErrorCode,
  isAccessErrorCode,
  isTransportErrorCode,
} from '../Domain/errors';
import { createCoalescedTask } from './coalescedTask';

/**
 * Drains one queue channel. A channel has a `concurrency`, `listNextItems()`, which gives the
 * items of its next request, and `sendItems(items)`, which resolves with the acknowledged items.
 */
export function createChannelScheduler({
  channel,
  backoffTimers,
  queueStorage,
  requestGate,
  sendingItems,
}) {
  async function sendRequest(items) {
    try {
      const acknowledgedItems = await requestGate.observeRequest(() =>
        channel.sendItems(items),
      );
      return { acknowledgedItems };
    } catch (error) {
      return { errorCode: getErrorCode(error) };
    }
  }

  async function attemptEachItem(items) {
    for (const item of items) {
      if (!(await attemptItems([item]))) {
        return false;
      }
    }
    return true;
  }

  /** Returns false when the backend gave no verdict. */
  async function attemptItems(items) {
    const resetCountAtStart = backoffTimers.getResetCount();
    const { acknowledgedItems, errorCode } = await sendRequest(items);
    if (acknowledgedItems) {
      await queueStorage.removeItems(acknowledgedItems);
      return true;
    }
    // Time spent offline or without a session adds no retries.
    if (isAccessErrorCode(errorCode) || !requestGate.isOpen()) {
      return false;
    }

    const isRefusal = !isTransportErrorCode(errorCode);
    if (isRefusal && items.length > 1) {
      return attemptEachItem(items);
    }
    await backoffTimers.saveFailure(items, { errorCode, resetCountAtStart });
    return isRefusal;
  }

  async function runWorker() {
    while (requestGate.isOpen()) {
      const items = await sendingItems.claimItems(channel.listNextItems);
      if (items.length === 0) {
        return;
      }
      try {
        await attemptItems(items);
      } finally {
        sendingItems.releaseItems(items);
      }
    }
  }

  const workers = times(channel.concurrency, () =>
    createCoalescedTask(runWorker),
  );

  /** Resolves when every due item has had an attempt. */
  async function drainItems() {
    await Promise.all(workers.map(requestRun => requestRun()));
  }

  return { drainItems };
}
