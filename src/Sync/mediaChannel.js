import { listDueItems } from '../Database/queueItemsTable';

const CONCURRENT_UPLOAD_COUNT = 4;

/** Uploads files, one per request. They start in insertion order and none waits for another. */
export function createMediaChannel(scope, { sendingItems }) {
  const { database, mediaStore } = scope.services;

  async function listNextItems() {
    // Read before the query, whose result may include an item that is acknowledged meanwhile.
    const sendingIds = sendingItems.listItemIds();
    const items = await listDueItems(database, {
      channel: 'media',
      maxItemCount: CONCURRENT_UPLOAD_COUNT,
    });
    return items.filter(item => !sendingIds.includes(item.id)).slice(0, 1);
  }

  async function sendItems([item]) {
    const remoteKey = await mediaStore.upload(item.record, {
      signal: scope.signal,
    });
    return [{ ...item, remoteKey }];
  }

  return { concurrency: CONCURRENT_UPLOAD_COUNT, listNextItems, sendItems };
}
