import mapValues from 'lodash/mapValues';
import {
  getPositionHistoryItem,
  listActionItems,
} from '../Database/queueItemsTable';
import { createBackoffTimers } from './backoffTimers';
import { createChannelScheduler } from './channelScheduler';
import { createCoalescedTask } from './coalescedTask';
import { createMediaChannel } from './mediaChannel';
import { createPositionsChannel } from './positionsChannel';
import { CHANNELS_BY_COLLECTION, createQueueStorage } from './queueStorage';
import { createRecordsChannel } from './recordsChannel';
import { createSendingItems } from './sendingItems';

/** The outgoing queue: three channels that drain side by side. */
export function createSyncQueue(scope, { requestGate, onStatusConflict }) {
  const { database } = scope.services;
  const queueStorage = createQueueStorage(scope);
  const sendingItems = createSendingItems(scope);
  const backoffTimers = createBackoffTimers(scope, {
    queueStorage,
    onItemsDue: drainChannel,
  });
  const channels = {
    records: createRecordsChannel(scope, { onStatusConflict }),
    positions: createPositionsChannel(scope),
    media: createMediaChannel(scope, { sendingItems }),
  };
  const schedulers = mapValues(channels, channel =>
    createChannelScheduler({
      channel,
      backoffTimers,
      queueStorage,
      requestGate,
      sendingItems,
    }),
  );

  function drainChannel(channelName) {
    return schedulers[channelName].drainItems();
  }

  async function drainItems() {
    await Promise.all(Object.keys(schedulers).map(drainChannel));
  }

  async function retryItems() {
    await backoffTimers.resetBackoff();
    await drainItems();
  }

  /** A failed queue update stops its channel, or leaves an item in backoff without a timer. */
  async function retryAfterStorageFailure() {
    if (queueStorage.hasFailedUpdate()) {
      await retryItems();
    }
  }

  /** Resolves once the record is on disk. It never waits for the network. */
  async function enqueueRecord(collection, createRecord) {
    const record = await queueStorage.saveRecord(collection, createRecord);
    scope.runInBackground(() =>
      drainChannel(CHANNELS_BY_COLLECTION[collection]),
    );
    return record;
  }

  async function enqueuePosition({ driverPosition, positionFix }) {
    await queueStorage.savePosition({ driverPosition, positionFix });
    scope.runInBackground(() => drainChannel('positions'));
  }

  const listItems = () => listActionItems(database);

  // Coalesced, because the Sync queue screen asks again after every acknowledgement.
  const loadContents = createCoalescedTask(async () => ({
    items: await listItems(),
    positionHistoryItem: await getPositionHistoryItem(database),
  }));

  return {
    enqueueRecord,
    enqueuePosition,
    drainItems,
    retryItems,
    retryAfterStorageFailure,
    listItems,
    loadContents,
  };
}
