import mapValues from 'lodash/mapValues';
import {
  isClosedStatus,
  isMissionLate,
  isOngoingStatus,
  MISSION_STATUSES,
} from './missionStatus';

/** The statuses that each counter covers. `delayed` overlaps `planned` and `ongoing`. */
export const COUNTER_STATUSES = {
  total: MISSION_STATUSES,
  planned: ['planned'],
  ongoing: MISSION_STATUSES.filter(isOngoingStatus),
  completed: ['completed'],
  partial: ['partial'],
  failed: ['failed'],
  delayed: MISSION_STATUSES.filter(status => !isClosedStatus(status)),
};

function isMissionCounted(mission, counter, nowMs) {
  return counter === 'delayed'
    ? isMissionLate(mission, nowMs)
    : COUNTER_STATUSES[counter].includes(mission.status);
}

/** Returns the number of `missions` for each key of COUNTER_STATUSES. */
export function countMissions(missions, nowMs) {
  return mapValues(
    COUNTER_STATUSES,
    (_statuses, counter) =>
      missions.filter(mission => isMissionCounted(mission, counter, nowMs))
        .length,
  );
}

export function getDoneCount({ completed, partial, failed }) {
  return completed + partial + failed;
}
