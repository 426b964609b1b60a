import pLimit from 'p-limit';
import { sendingItemsChanged } from '../Redux/syncSlice';

/** Tracks the queue items with a request in flight. In memory only, so a restart sends them again. */
export function createSendingItems(scope) {
  const runSerially = pLimit(1);
  const itemIds = new Set();

  /** Marks the result of `listItems` as in flight. One claim runs at a time, so none overlap. */
  function claimItems(listItems) {
    return runSerially(async () => {
      const items = await listItems();
      if (items.length > 0) {
        items.forEach(item => itemIds.add(item.id));
        scope.dispatch(sendingItemsChanged([...itemIds]));
      }
      return items;
    });
  }

  function releaseItems(items) {
    items.forEach(item => itemIds.delete(item.id));
    scope.dispatch(sendingItemsChanged([...itemIds]));
  }

  return { claimItems, releaseItems, listItemIds: () => [...itemIds] };
}
