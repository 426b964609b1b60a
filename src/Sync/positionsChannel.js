import { getOldestItem } from '../Database/queueItemsTable';
import { getErrorCode } from '../Domain/errors';
import { isInBackoff } from '../Domain/retryPolicy';
import { createBatchWriter } from './batchWriter';

/** Sends the latest position first, then the history in batches. */
export function createPositionsChannel(scope) {
  const { database } = scope.services;
  const batchWriter = createBatchWriter(scope, 'positions');

  async function listNextItems() {
    // The queue holds at most one latest position.
    const latestPositionItem = await getOldestItem(database, 'driverPositions');
    if (latestPositionItem) {
      return isInBackoff(latestPositionItem) ? [] : [latestPositionItem];
    }
    const items = await batchWriter.listNextBatch();
    return items.filter(item => item.collection === 'positionFixes');
  }

  async function sendItems(items) {
    try {
      await batchWriter.commitItems(items);
    } catch (error) {
      // The rules refuse a latest position that is older than the stored one. It has no further use.
      const isOutdatedPosition =
        items[0].collection === 'driverPositions' &&
        getErrorCode(error) === 'refused';
      if (!isOutdatedPosition) {
        throw error;
      }
    }
    return items;
  }

  return { concurrency: 1, listNextItems, sendItems };
}
