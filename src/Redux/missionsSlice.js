import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { AppError } from '../Domain/errors';
import { EMPTY_MISSION_DETAILS } from '../Domain/missionDetails';
import { isMissionListed, sortMissions } from '../Domain/missionListing';
import { getWorkDate } from '../Domain/workDay';
import { selectAccount } from './sessionSlice';
import { recordQueued } from './syncSlice';

/** Keeps the identity of equal values, so that a reload re-renders only what changed. */
function reuseEqualValues(previousValues, nextValues) {
  return mapValues(nextValues, (value, key) =>
    isEqual(value, previousValues[key]) ? previousValues[key] : value,
  );
}

export const missionsSlice = createSlice({
  name: 'missions',
  initialState: {
    missionsById: {},
    detailsByMissionId: {},
    /** Mission id to 'added', 'changed' or 'removed', until the driver dismisses the notice. */
    routeChanges: {},
    malformedMissionCount: 0,
  },
  reducers: {
    missionsLoaded(state, { payload }) {
      const { missionsById, detailsByMissionId } = original(state);
      state.missionsById = reuseEqualValues(missionsById, payload.missionsById);
      state.detailsByMissionId = reuseEqualValues(
        detailsByMissionId,
        payload.detailsByMissionId,
      );
    },
    routeChanged(state, { payload: routeChanges }) {
      for (const [missionId, changeType] of Object.entries(routeChanges)) {
        const isStillNew =
          state.routeChanges[missionId] === 'added' && changeType === 'changed';
        state.routeChanges[missionId] = isStillNew ? 'added' : changeType;
      }
    },
    routeChangesDismissed(state) {
      state.routeChanges = {};
    },
    malformedMissionsCounted(state, { payload: missionCount }) {
      state.malformedMissionCount = missionCount;
    },
    /** Payload: the acknowledged queue items, an attachment's with its `remoteKey`. */
    recordsSynced(state, { payload: queueItems }) {
      for (const { id, collection, missionId, remoteKey } of queueItems) {
        const records = state.detailsByMissionId[missionId]?.[collection] ?? [];
        const record = records.find(candidate => candidate.id === id);
        if (record) {
          Object.assign(record, { synced: true }, remoteKey && { remoteKey });
        }
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(
      recordQueued,
      (state, { payload: { collection, record } }) => {
        state.detailsByMissionId[record.missionId]?.[collection].push({
          ...record,
          synced: false,
        });
        if (collection === 'statusEvents') {
          state.missionsById[record.missionId].status = record.to;
          state.missionsById[record.missionId].statusReason = record.reason;
        }
      },
    );
  },
  selectors: {
    selectMissionsById: missions => missions.missionsById,
    selectMission: (missions, missionId) =>
      missions.missionsById[missionId] ?? null,
    selectMissionDetails: (missions, missionId) =>
      missions.detailsByMissionId[missionId] ?? EMPTY_MISSION_DETAILS,
    selectDetailsByMissionId: missions => missions.detailsByMissionId,
    selectRouteChanges: missions => missions.routeChanges,
    selectMalformedMissionCount: missions => missions.malformedMissionCount,
  },
});

export const {
  missionsLoaded,
  routeChanged,
  routeChangesDismissed,
  malformedMissionsCounted,
  recordsSynced,
} = missionsSlice.actions;
export const {
  selectMissionsById,
  selectMission,
  selectMissionDetails,
  selectDetailsByMissionId,
  selectRouteChanges,
  selectMalformedMissionCount,
} = missionsSlice.selectors;

/** Throws `missionChanged` when local retention has deleted the mission, as it does overnight. */
export function requireMission(state, missionId) {
  const mission = selectMission(state, missionId);
  if (!mission) {
    throw new AppError(
      'missionChanged',
      `Mission is not stored: missionId=${missionId}`,
    );
  }
  return mission;
}

const selectSortedMissions = createSelector(
  [selectMissionsById],
  missionsById => sortMissions(Object.values(missionsById)),
);

/** Returns the missions on Today at `nowMs`, in route order, as a new array. */
export function selectListedMissions(state, nowMs) {
  const workDate = getWorkDate(nowMs, selectAccount(state).employer.timeZone);
  return selectSortedMissions(state).filter(mission =>
    isMissionListed(mission, { workDate, nowMs }),
  );
}
