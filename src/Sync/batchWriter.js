import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';
import { REQUEST_TIMEOUT_MS } from '../API/requestTimeout';
import { listChannelHead, listDueItems } from '../Database/queueItemsTable';
import { getErrorCode } from '../Domain/errors';
import { isInBackoff } from '../Domain/retryPolicy';
import { selectAccount } from '../Redux/sessionSlice';

// The records of a usual offline day fit in one commit.
const MAX_BATCH_ITEM_COUNT = 300;
const MAX_BATCH_BYTES = 80_000;
const MIN_BATCH_BYTES = 1000;
const FAST_COMMIT_MS = REQUEST_TIMEOUT_MS / 4;

/**
 * Lists and commits the batches of an ordered channel. A timeout divides the batch size by 4 and a
 * fast commit doubles it, so a link that is too slow for a full batch still makes progress.
 */
export function createBatchWriter(scope, channel) {
  const { clock, database, recordAPI } = scope.services;
  let batchLimitBytes = MAX_BATCH_BYTES;

  function setBatchLimit(byteCount) {
    batchLimitBytes = clamp(byteCount, MIN_BATCH_BYTES, MAX_BATCH_BYTES);
  }

  /** An oversized first item is a batch by itself. */
  function takeBatch(items) {
    let batchBytes = 0;
    return takeWhile(items, (item, index) => {
      batchBytes += item.bytes;
      return index === 0 || batchBytes <= batchLimitBytes;
    });
  }

  /**
   * Lists the items of the next commit, in insertion order, up to the first one in backoff.
   * A refused item is sent alone and after all the others, so it holds back nothing.
   */
  async function listNextBatch() {
    const items = await listChannelHead(database, {
      channel,
      maxItemCount: MAX_BATCH_ITEM_COUNT,
    });
    if (items.length === 0) {
      return listDueItems(database, { channel, maxItemCount: 1 });
    }
    return takeBatch(takeWhile(items, item => !isInBackoff(item)));
  }

  async function commitItems(items, missionUpdates = []) {
    const driver = selectAccount(scope.getState()).user;
    const startMs = clock.now();
    try {
      await recordAPI.commitRecords({ driver, entries: items, missionUpdates });
    } catch (error) {
      if (getErrorCode(error) === 'timeout') {
        setBatchLimit(sumBy(items, 'bytes') / 4);
      }
      throw error;
    }
    if (clock.now() - startMs < FAST_COMMIT_MS) {
      setBatchLimit(batchLimitBytes * 2);
    }
  }

  return { listNextBatch, commitItems };
}
