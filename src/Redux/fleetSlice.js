import { createSlice } from '@reduxjs/toolkit';

/** The last `data` of one server read, when the phone received it, and any failure since. */
const EMPTY_RESOURCE = { data: null, receivedAt: null, errorCode: null };

export const SUMMARY_KEY = 'summary';
export const getMissionListKey = ({ counter, driverId = '' }) =>
  `missions/${counter}/${driverId}`;
export const getMissionReviewKey = missionId => `review/${missionId}`;

export const fleetSlice = createSlice({
  name: 'fleet',
  initialState: {},
  reducers: {
    resourceReceived(state, { payload: { key, data, receivedAt } }) {
      state[key] = { data, receivedAt, errorCode: null };
    },
    /** Like `resourceReceived` for a stored copy, which never replaces a response. */
    resourceRestored(state, { payload: { key, data, receivedAt } }) {
      if (!state[key]?.data) {
        state[key] = {
          ...EMPTY_RESOURCE,
          ...state[key],
          data,
          receivedAt,
          isRestored: true,
        };
      }
    },
    resourceFailed(state, { payload: { key, errorCode } }) {
      state[key] = { ...EMPTY_RESOURCE, ...state[key], errorCode };
    },
    resourcesCleared: () => ({}),
  },
  selectors: {
    selectResource: (fleet, key) => fleet[key] ?? EMPTY_RESOURCE,
  },
});

export const {
  resourceReceived,
  resourceRestored,
  resourceFailed,
  resourcesCleared,
} = fleetSlice.actions;
export const { selectResource } = fleetSlice.selectors;
