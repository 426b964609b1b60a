import sortBy from 'lodash/sortBy';
import { isOngoingStatus } from './missionStatus';

/** A mission of an earlier date stays listed while it is started, or planned within its slot. */
export function isMissionListed(mission, { workDate, nowMs }) {
  if (mission.deleted || mission.date > workDate) {
    return false;
  }
  if (mission.date === workDate || isOngoingStatus(mission.status)) {
    return true;
  }
  return mission.status === 'planned' && nowMs <= mission.slotEnd;
}

export function sortMissions(missions) {
  return sortBy(missions, ['date', 'sequence', 'id']);
}

/** Returns the mission to work on now: the first started one, otherwise the first planned one. */
export function findCurrentMission(sortedMissions) {
  return (
    sortedMissions.find(mission => isOngoingStatus(mission.status)) ??
    sortedMissions.find(mission => mission.status === 'planned') ??
    null
  );
}
