import takeWhile from 'lodash/takeWhile';
import { listChannelHead, listDueItems } from '../Database/queueItemsTable';
import { isInBackoff } from '../Domain/retryPolicy';

const MAX_BATCH_ITEM_COUNT = 200;
const MAX_BATCH_BYTES = 32_000;
const TIMEOUT_SHRINK_FACTOR = 4;

/** Each timeout shrinks the batch, so that a link too slow for a full one still makes progress. */
function getMaxBatchBytes({ errorCode, retryCount }) {
  return errorCode === 'timeout'
    ? MAX_BATCH_BYTES / TIMEOUT_SHRINK_FACTOR ** retryCount
    : MAX_BATCH_BYTES;
}

/** Returns the leading items that fit in one commit. An oversized first item is a batch by itself. */
function takeBatch(items) {
  let batchBytes = 0;
  return takeWhile(items, (item, index) => {
    batchBytes += item.bytes;
    return index === 0 || batchBytes <= getMaxBatchBytes(items[0]);
  });
}

/**
 * Lists the items of a channel's next commit, in insertion order, up to the first one in backoff.
 * A refused item is sent alone and after all the others, so it holds back nothing.
 */
export async function listNextBatch(database, channel) {
  const items = await listChannelHead(database, {
    channel,
    maxItemCount: MAX_BATCH_ITEM_COUNT,
  });
  if (items.length === 0) {
    return listDueItems(database, { channel, maxItemCount: 1 });
  }
  return takeBatch(takeWhile(items, item => !isInBackoff(item)));
}
