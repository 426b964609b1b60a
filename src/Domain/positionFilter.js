import { getDistance } from 'geolib';

export const RECORDING_INTERVAL_MS = 30_000;
const RECORDING_DISTANCE_M = 100;
const MAX_ACCURACY_M = 100;
const MAX_SPEED_M_PER_S = 70;
const MAX_FIX_AGE_MS = 5 * 60_000;
const JUMP_CONFIRMATION_FIX_COUNT = 5;

// A fix is `{ lat, lon, accuracyM, at }`.

// Absolute, because the phone's clock can move back.
function getElapsedMs(fix, nowMs) {
  return Math.abs(nowMs - fix.at);
}

function isReachable(previousFix, fix) {
  const maxDistanceM =
    (getElapsedMs(previousFix, fix.at) / 1000) * MAX_SPEED_M_PER_S +
    previousFix.accuracyM +
    fix.accuracyM;
  return getDistance(previousFix, fix) <= maxDistanceM;
}

/** True when `fix` is 30 s or 100 m from `recordedFix`, which is null before the first one. */
export function isRecordingDue(recordedFix, fix) {
  return (
    !recordedFix ||
    getElapsedMs(recordedFix, fix.at) >= RECORDING_INTERVAL_MS ||
    getDistance(recordedFix, fix) >= RECORDING_DISTANCE_M
  );
}

/** Follows the receiver's fixes, and drops the inaccurate ones and the impossible jumps. */
export function createPositionFilter() {
  let acceptedFix = null;
  let jumpedFixes = [];

  /** Returns the last accepted fix, or null when it is too old to say where the phone is. */
  function getCurrentFix(nowMs) {
    return acceptedFix && getElapsedMs(acceptedFix, nowMs) <= MAX_FIX_AGE_MS
      ? acceptedFix
      : null;
  }

  // Several consecutive fixes that agree show that the earlier position was the wrong one.
  function confirmJump(fix) {
    const isConsistent = jumpedFixes.every(other => isReachable(other, fix));
    jumpedFixes = isConsistent ? [...jumpedFixes, fix] : [fix];
    return jumpedFixes.length >= JUMP_CONFIRMATION_FIX_COUNT;
  }

  /** Returns true when `fix` becomes the current one. */
  function acceptFix(fix) {
    if (fix.accuracyM > MAX_ACCURACY_M) {
      return false;
    }
    const currentFix = getCurrentFix(fix.at);
    if (currentFix && !isReachable(currentFix, fix) && !confirmJump(fix)) {
      return false;
    }
    acceptedFix = fix;
    jumpedFixes = [];
    return true;
  }

  return { acceptFix, getCurrentFix };
}
