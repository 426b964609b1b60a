import {
  getPositionHistorySummary,
  listActionItems,
} from '../Database/queueItemsTable';
import { createChannelScheduler } from './channelScheduler';
import { createMediaChannel } from './mediaChannel';
import { createPositionsChannel } from './positionsChannel';
import { createQueueStorage } from './queueStorage';
import { createRecordsChannel } from './recordsChannel';
import { createSendingItems } from './sendingItems';

/** The outgoing queue: three channels that drain side by side. */
export function createSyncQueue(scope, { requestGate, onStatusConflict }) {
  const { database } = scope.services;
  const queueStorage = createQueueStorage(scope);
  const sendingItems = createSendingItems(scope);
  const schedulers = [
    createRecordsChannel(scope, { onStatusConflict }),
    createMediaChannel(scope),
    createPositionsChannel(scope),
  ].map(channel =>
    createChannelScheduler(scope, {
      channel,
      queueStorage,
      requestGate,
      sendingItems,
    }),
  );

  async function drainItems() {
    await Promise.all(schedulers.map(scheduler => scheduler.drainItems()));
  }

  async function retryItems() {
    schedulers.forEach(scheduler => scheduler.reportBackoffReset());
    await queueStorage.resetBackoff();
    await drainItems();
  }

  /** Resolves once the record is on disk. It never waits for the network. */
  async function enqueueRecord(collection, createRecord) {
    const record = await queueStorage.saveRecord(collection, createRecord);
    scope.runInBackground(drainItems);
    return record;
  }

  async function enqueuePosition({ driverPosition, positionFix }) {
    await queueStorage.savePosition({ driverPosition, positionFix });
    scope.runInBackground(drainItems);
  }

  return {
    enqueueRecord,
    enqueuePosition,
    drainItems,
    retryItems,
    listItems: () => listActionItems(database),
    getPositionHistory: () => getPositionHistorySummary(database),
  };
}
