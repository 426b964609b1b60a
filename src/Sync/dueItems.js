import takeWhile from 'lodash/takeWhile';
import { listChannelHead } from '../Database/queueItemsTable';
import { isAttemptDue } from '../Domain/retryPolicy';

// Small enough for one commit to finish within the request timeout on a 2G link.
const MAX_BATCH_BYTES = 32_000;

/** Lists a channel's due items, up to the first one that blocks the channel during its backoff. */
export async function listDueItems(database, { channel, nowMs, maxItemCount }) {
  const items = await listChannelHead(database, {
    channel,
    nowMs,
    maxItemCount,
  });
  return takeWhile(items, item => isAttemptDue(item, nowMs));
}

/** Returns the leading items that fit in one commit. An oversized first item is a batch by itself. */
export function takeBatch(items) {
  let batchBytes = 0;
  return takeWhile(items, (item, index) => {
    batchBytes += item.bytes;
    return index === 0 || batchBytes <= MAX_BATCH_BYTES;
  });
}
