import { listDueItems } from './dueItems';

const CONCURRENT_UPLOAD_COUNT = 4;

export function createMediaChannel(scope) {
  const { database, mediaStore } = scope.services;

  function listNextItems({ nowMs }) {
    const maxItemCount = CONCURRENT_UPLOAD_COUNT;
    return listDueItems(database, { channel: 'media', nowMs, maxItemCount });
  }

  async function sendItems([item]) {
    const remoteKey = await mediaStore.upload(item.record, {
      signal: scope.signal,
    });
    return [{ ...item, remoteKey }];
  }

  return {
    name: 'media',
    concurrency: CONCURRENT_UPLOAD_COUNT,
    listNextItems,
    sendItems,
  };
}
