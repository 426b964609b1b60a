import { createSlice } from '@reduxjs/toolkit';
import { recordQueued } from './syncSlice';

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState: {
    /** A result of `getTrackingStatus`. */
    status: 'idle',
    /** 'notice' or 'resume' while the driver has that question to answer. */
    prompt: null,
    /** `{ collection, missionId }`: a new object for each action of the driver on a mission. */
    lastMissionAction: null,
  },
  reducers: {
    trackingStatusChanged(state, { payload: status }) {
      state.status = status;
      state.prompt = null;
    },
    trackingPromptChanged(state, { payload: prompt }) {
      state.prompt = prompt;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordQueued, (state, { payload }) => {
      state.lastMissionAction = {
        collection: payload.collection,
        missionId: payload.record.missionId,
      };
    });
  },
  selectors: {
    selectTrackingStatus: tracking => tracking.status,
    selectTrackingPrompt: tracking => tracking.prompt,
    selectLastMissionAction: tracking => tracking.lastMissionAction,
  },
});

export const { trackingStatusChanged, trackingPromptChanged } =
  trackingSlice.actions;
export const {
  selectTrackingStatus,
  selectTrackingPrompt,
  selectLastMissionAction,
} = trackingSlice.selectors;
