import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { fleetSlice } from './fleetSlice';
import { missionsSlice } from './missionsSlice';
import { parcelLookupSlice } from './parcelLookupSlice';
import { sessionReset, sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';
import { trackingSlice } from './trackingSlice';

const combinedReducer = combineSlices(
  sessionSlice,
  missionsSlice,
  syncSlice,
  parcelLookupSlice,
  trackingSlice,
  fleetSlice,
);

/** `sessionReset` returns every slice to its initial state, so sign-out leaves nothing in memory. */
function rootReducer(state, action) {
  return combinedReducer(
    sessionReset.match(action) ? undefined : state,
    action,
  );
}

export function createStore() {
  return configureStore({
    reducer: rootReducer,
    // Both development checks traverse the whole day on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
