import { CONCURRENT_TRANSFER_COUNT } from '../API/MediaStore';
import { listDueItems } from '../Database/queueItemsTable';

// The next files get their upload URLs during the transfers, so the link is never idle.
const CONCURRENT_UPLOAD_COUNT = 2 * CONCURRENT_TRANSFER_COUNT;

/** Uploads files, one per request. They start in insertion order, and one in backoff blocks no other. */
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
