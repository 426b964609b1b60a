import {
  isClosedStatus,
  isOngoingStatus,
} from '../../../src/Domain/missionStatus';
import { getWorkDayEndMs } from '../../../src/Domain/workDay';

// A coarse ETA promises no false precision, and says little about where the driver is.
const ETA_STEP_MS = 5 * 60_000;

export function isLinkExpired(mission, { timeZone, nowMs }) {
  return nowMs >= getWorkDayEndMs(mission.date, timeZone);
}

/**
 * Returns all that the tracking page learns about a mission: the page never receives the mission
 * itself. `arrivalMs` is null when there is no estimate.
 */
export function createTrackingView(mission, { arrivalMs, timeZone, nowMs }) {
  const { status, slotStart, slotEnd } = mission;
  const clockFields = { timeZone, nowMs };
  if (isClosedStatus(status)) {
    return { state: status, ...clockFields };
  }
  if (isOngoingStatus(status)) {
    return { state: 'arrived', ...clockFields };
  }
  if (arrivalMs === null) {
    return {
      state: 'planned',
      slotStart,
      slotEnd,
      isLate: nowMs > slotEnd,
      ...clockFields,
    };
  }
  const etaMs =
    Math.ceil(Math.max(arrivalMs, slotStart, nowMs) / ETA_STEP_MS) *
    ETA_STEP_MS;
  return { state: 'onTheWay', etaMs, isLate: etaMs > slotEnd, ...clockFields };
}
