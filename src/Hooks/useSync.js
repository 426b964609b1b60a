import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { AppError, getErrorCode } from '../Domain/errors';
import {
  selectErrorCount,
  selectIsOnline,
  selectPendingCount,
  selectQueueRevision,
  selectSendingItemIds,
} from '../Redux/syncSlice';
import { useAsyncAction } from './useAsyncAction';
import { useControllers } from './useRuntime';

export const useSyncStatus = () => ({
  isOnline: useSelector(selectIsOnline),
  pendingCount: useSelector(selectPendingCount),
  errorCount: useSelector(selectErrorCount),
});

/**
 * Returns `{ contents }`, which is `{ items, positionHistoryItem }`, or `{ errorCode }` when the
 * queue cannot be read. Both are absent until the first read ends.
 */
export const useQueueContents = () => {
  const { queue } = useControllers().sync;
  const queueRevision = useSelector(selectQueueRevision);
  const [result, setResult] = useState({});

  useEffect(() => {
    queue.loadContents().then(
      contents => setResult({ contents }),
      error => setResult({ errorCode: getErrorCode(error) }),
    );
  }, [queue, queueRevision]);

  return result;
};

export const useIsItemSending = itemId =>
  useSelector(state => selectSendingItemIds(state).includes(itemId));

/** "Retry now", with a toast when work is left and the phone is still offline. */
export const useRetryAction = () => {
  const { sync } = useControllers();
  const store = useStore();
  return useAsyncAction(async () => {
    await sync.retryNow();
    const state = store.getState();
    if (!selectIsOnline(state) && selectPendingCount(state) > 0) {
      throw new AppError('offline', 'Backend is unreachable after a retry');
    }
  });
};
