import { createSlice } from '@reduxjs/toolkit';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOnline: true,
    pendingCount: 0,
    errorCount: 0,
    sendingItemIds: [],
    /** Rises on every change of the queue table. The queue itself is too large to copy here. */
    queueRevision: 0,
  },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    /** Payload: `{ collection, record }`. */
    recordQueued(state) {
      state.pendingCount += 1;
      state.queueRevision += 1;
    },
    queueCounted(state, { payload: { pendingCount, errorCount } }) {
      state.pendingCount = pendingCount;
      state.errorCount = errorCount;
      state.queueRevision += 1;
    },
    positionQueued(state) {
      state.queueRevision += 1;
    },
    sendingItemsChanged(state, { payload: itemIds }) {
      state.sendingItemIds = itemIds;
    },
  },
  selectors: {
    selectIsOnline: sync => sync.isOnline,
    selectPendingCount: sync => sync.pendingCount,
    selectErrorCount: sync => sync.errorCount,
    selectSendingItemIds: sync => sync.sendingItemIds,
    selectQueueRevision: sync => sync.queueRevision,
  },
});

export const {
  connectivityChanged,
  recordQueued,
  queueCounted,
  positionQueued,
  sendingItemsChanged,
} = syncSlice.actions;
export const {
  selectIsOnline,
  selectPendingCount,
  selectErrorCount,
  selectSendingItemIds,
  selectQueueRevision,
} = syncSlice.selectors;
