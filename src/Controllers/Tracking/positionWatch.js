import {
  createPositionFilter,
  isRecordingDue,
  RECORDING_INTERVAL_MS,
} from '../../Domain/positionFilter';

/**
 * Switches the receiver on, and calls `onPositionDue(fix)` every 30 s or 100 m until `stopWatch`.
 * No platform option gives that rule, so it is applied here to a fix a second.
 */
export function startPositionWatch(
  { clock, location },
  { onPositionDue, onAvailabilityChange },
) {
  const positionFilter = createPositionFilter();
  let hasFailedSinceFix = false;
  let isAvailable = true;
  let recordedFix = null;
  let timerId = null;

  function recordFix(fix) {
    recordedFix = fix;
    clock.clearTimeout(timerId);
    timerId = clock.setTimeout(repeatCurrentFix, RECORDING_INTERVAL_MS);
    onPositionDue(fix);
  }

  // A receiver can go silent while the phone is parked.
  function repeatCurrentFix() {
    const currentFix = positionFilter.getCurrentFix(clock.now());
    if (hasFailedSinceFix) {
      setAvailability(false);
    } else if (currentFix) {
      recordFix({ ...currentFix, at: clock.now() });
    }
  }

  function setAvailability(isNowAvailable) {
    if (isNowAvailable !== isAvailable) {
      isAvailable = isNowAvailable;
      recordedFix = null;
      onAvailabilityChange();
    }
  }

  function handleFix({ lat, lon, accuracyM }) {
    hasFailedSinceFix = false;
    setAvailability(true);

    // Changes of tracking state carry the phone's time, and must stay in order with the fixes.
    const fix = { lat, lon, accuracyM, at: clock.now() };
    if (positionFilter.acceptFix(fix) && isRecordingDue(recordedFix, fix)) {
      recordFix(fix);
    }
  }

  // A short loss of signal is not reported: with a recent fix, it counts at the next recording time.
  function handleError() {
    hasFailedSinceFix = true;
    if (!positionFilter.getCurrentFix(clock.now())) {
      setAvailability(false);
    }
  }

  const stopReceiver = location.watchPosition({
    onFix: handleFix,
    onError: handleError,
  });

  return {
    isAvailable: () => isAvailable,
    getCurrentFix: () => positionFilter.getCurrentFix(clock.now()),
    stopWatch() {
      stopReceiver();
      clock.clearTimeout(timerId);
    },
  };
}
