import { getLatestPositionItem } from '../Database/queueItemsTable';
import { getErrorCode } from '../Domain/errors';
import { isAttemptDue } from '../Domain/retryPolicy';
import { selectAccount } from '../Redux/sessionSlice';
import { listDueItems } from './dueItems';

const MAX_BATCH_ITEM_COUNT = 200;

/** Sends the latest position first, then the history in batches. */
export function createPositionsChannel(scope) {
  const { database, recordAPI } = scope.services;

  async function listNextItems({ nowMs }) {
    const latestPositionItem = await getLatestPositionItem(database);
    if (latestPositionItem) {
      return isAttemptDue(latestPositionItem, nowMs)
        ? [latestPositionItem]
        : [];
    }
    const maxItemCount = MAX_BATCH_ITEM_COUNT;
    const items = await listDueItems(database, {
      channel: 'positions',
      nowMs,
      maxItemCount,
    });
    return items.filter(item => item.collection === 'positionFixes');
  }

  async function sendItems(items) {
    const driver = selectAccount(scope.getState()).user;
    try {
      await recordAPI.commitRecords({
        driver,
        entries: items,
        missionUpdates: [],
      });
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

  return { name: 'positions', concurrency: 1, listNextItems, sendItems };
}
