import { sendingItemsChanged } from '../Redux/syncSlice';

/** Tracks the queue items with a request in flight. In memory only, so a restart sends them again. */
export function createSendingItems(scope) {
  const itemIds = new Set();

  async function trackItems(items, sendItems) {
    items.forEach(item => itemIds.add(item.id));
    scope.dispatch(sendingItemsChanged([...itemIds]));
    try {
      await sendItems();
    } finally {
      items.forEach(item => itemIds.delete(item.id));
      scope.dispatch(sendingItemsChanged([...itemIds]));
    }
  }

  return { trackItems, hasItem: item => itemIds.has(item.id) };
}
