import { getWorkDayEndMs } from './workDay';

// A shift is the period in which a driver may be tracked: `{ workDate, phase }`, where `phase` is
// 'working', 'paused' or 'finished'. A work context is `{ openMissions, nowMs, timeZone }`.

/** The `trackingState` that managers see for each status of the phone. */
export const REPORTED_TRACKING_STATES = {
  active: 'active',
  paused: 'paused',
  denied: 'off',
  unavailable: 'off',
  disabled: 'off',
  notStarted: 'finished',
  resumable: 'finished',
  idle: 'finished',
};

// Missions of a later date never extend a shift, so nobody is tracked overnight because they exist.
function listShiftMissions(workDate, openMissions) {
  return openMissions.filter(mission => mission.date <= workDate);
}

/** A shift expires at the later of its day's end and the end of its last open slot. */
export function isShiftExpired(workDate, { openMissions, nowMs, timeZone }) {
  return (
    nowMs >= getWorkDayEndMs(workDate, timeZone) &&
    listShiftMissions(workDate, openMissions).every(
      mission => nowMs >= mission.slotEnd,
    )
  );
}

/** Returns `shift`, finished when its last mission is closed, or null once it has expired. */
export function advanceShift(shift, workContext) {
  if (!shift || isShiftExpired(shift.workDate, workContext)) {
    return null;
  }
  const missions = listShiftMissions(shift.workDate, workContext.openMissions);
  return missions.length > 0 ? shift : { ...shift, phase: 'finished' };
}

/** Returns a key of REPORTED_TRACKING_STATES. Positions are recorded only while it is 'active'. */
export function getTrackingStatus({
  isTrackable,
  hasOpenMission,
  shift,
  hasPermission,
  isLocationAvailable,
}) {
  if (!isTrackable) {
    return 'disabled';
  }
  if (!hasOpenMission) {
    return 'idle';
  }
  if (!shift) {
    return 'notStarted';
  }
  if (shift.phase === 'finished') {
    return 'resumable';
  }
  if (shift.phase === 'paused') {
    return 'paused';
  }
  if (!hasPermission) {
    return 'denied';
  }
  return isLocationAvailable ? 'active' : 'unavailable';
}

/** The receiver stays on while location is unavailable, so that tracking recovers by itself. */
export function isReceiverNeeded(trackingStatus) {
  return trackingStatus === 'active' || trackingStatus === 'unavailable';
}
