import { createSlice } from '@reduxjs/toolkit';

export const parcelLookupSlice = createSlice({
  name: 'parcelLookup',
  initialState: {
    /** The `{ itemId, code }` of each parcel seen while loading. They never leave the phone. */
    loadingScans: [],
  },
  reducers: {
    loadingScansChanged(state, { payload: loadingScans }) {
      state.loadingScans = loadingScans;
    },
  },
  selectors: {
    selectLoadingScans: parcelLookup => parcelLookup.loadingScans,
  },
});

export const { loadingScansChanged } = parcelLookupSlice.actions;
export const { selectLoadingScans } = parcelLookupSlice.selectors;
