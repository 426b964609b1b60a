import { createPositionFilter } from '../../Domain/positionFilter';

export const SIGNAL_TIMEOUT_MS = 15_000;

/**
 * Reports each usable fix, and `onSignalLost` when they stop. Returns the stop function. In the
 * background the receiver stays on only while the driver is sharing their location anyway.
 */
export function watchGuidanceLocation(
  scope,
  { tracking, onFix, onSignalLost },
) {
  const { appState, clock, location } = scope.services;
  const positionFilter = createPositionFilter();
  let stopWatch = null;
  let timerId = null;

  const isWatchAllowed = () =>
    appState.isActive() || tracking.getRecordablePosition() !== null;

  function restartSignalTimer() {
    clock.clearTimeout(timerId);
    timerId = clock.setTimeout(onSignalLost, SIGNAL_TIMEOUT_MS);
  }

  function stopReceiver() {
    clock.clearTimeout(timerId);
    stopWatch?.();
    stopWatch = null;
  }

  function handleFix(fix) {
    if (!isWatchAllowed()) {
      stopReceiver();
    } else if (positionFilter.acceptFix(fix)) {
      restartSignalTimer();
      onFix(fix);
    }
  }

  function updateReceiver() {
    if (!isWatchAllowed()) {
      stopReceiver();
    } else if (!stopWatch) {
      restartSignalTimer();
      stopWatch = location.watchPosition({
        onFix: handleFix,
        onError: onSignalLost,
      });
    }
  }

  const unsubscribe = appState.subscribe(updateReceiver);
  updateReceiver();

  return function stopGuidanceLocation() {
    unsubscribe();
    stopReceiver();
  };
}
