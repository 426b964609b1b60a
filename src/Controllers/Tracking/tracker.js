import uuid from 'react-native-uuid';
import { isClosedStatus } from '../../Domain/missionStatus';
import {
  advanceShift,
  getTrackingStatus,
  isReceiverNeeded,
  REPORTED_TRACKING_STATES,
} from '../../Domain/trackingPolicy';
import { selectListedMissions } from '../../Redux/missionsSlice';
import { selectAccessErrorCode, selectAccount } from '../../Redux/sessionSlice';
import { trackingStatusChanged } from '../../Redux/trackingSlice';
import { startPositionWatch } from './positionWatch';

const NO_POSITION = { lat: null, lon: null, accuracyM: null };

/** Applies the tracking policy. Every recorded position comes from here, after a fresh status check. */
export function createTracker(scope, { queue, trackingSettings }) {
  const { clock, permissions } = scope.services;
  let appliedStatus = null;
  let positionWatch = null;
  let hasPermission = false;
  let isSigningOut = false;

  function getWorkContext() {
    const nowMs = clock.now();
    const missions = selectListedMissions(scope.getState(), nowMs);
    return {
      nowMs,
      timeZone: selectAccount(scope.getState()).employer.timeZone,
      openMissions: missions.filter(({ status }) => !isClosedStatus(status)),
    };
  }

  // Auth drops a disabled user silently at start-up, so an expired session may be a disabled account.
  function isTrackable() {
    return (
      !isSigningOut &&
      selectAccount(scope.getState()).user.role === 'driver' &&
      selectAccessErrorCode(scope.getState()) === null
    );
  }

  async function checkPermission() {
    const results = await Promise.all([
      permissions.check('location'),
      permissions.check('backgroundLocation'),
    ]);
    hasPermission = results.every(result => result === 'granted');
  }

  async function reportState(trackingState) {
    const { hasAcceptedNotice, reportedState } = trackingSettings.getValues();
    if (hasAcceptedNotice && trackingState !== reportedState) {
      const report = { ...NO_POSITION, at: clock.now(), trackingState };
      await Promise.all([
        trackingSettings.updateValues({ reportedState: trackingState }),
        queue.enqueuePosition({ driverPosition: { ...report, id: uuid.v4() } }),
      ]);
    }
  }

  async function recordPosition(fix) {
    if (updateStatus() === 'active') {
      await queue.enqueuePosition({
        driverPosition: { ...fix, id: uuid.v4(), trackingState: 'active' },
        positionFix: { ...fix, id: uuid.v4() },
      });
    }
  }

  function switchReceiver(isOn) {
    if (isOn) {
      positionWatch ??= startPositionWatch(scope.services, {
        onPositionDue: fix => scope.runInBackground(() => recordPosition(fix)),
        onAvailabilityChange: () => scope.runInBackground(updateStatus),
      });
    } else {
      positionWatch?.stopWatch();
      positionWatch = null;
    }
  }

  /** Works out the status from the current time and state, acts on a change, and returns it. */
  function updateStatus() {
    const workContext = getWorkContext();
    const shift = advanceShift(trackingSettings.getValues().shift, workContext);
    scope.runInBackground(() => trackingSettings.updateValues({ shift }));

    const status = getTrackingStatus({
      isTrackable: isTrackable(),
      hasOpenMission: workContext.openMissions.length > 0,
      shift,
      hasPermission,
      isLocationAvailable: positionWatch?.isAvailable() ?? true,
    });
    if (status !== appliedStatus) {
      appliedStatus = status;
      scope.runInBackground(() =>
        reportState(REPORTED_TRACKING_STATES[status]),
      );
      switchReceiver(isReceiverNeeded(status));
      scope.dispatch(trackingStatusChanged(status));
    }
    return status;
  }

  function getRecordablePosition() {
    return updateStatus() === 'active' ? positionWatch.getCurrentFix() : null;
  }

  /** Stops for the rest of the session. Resolves to true when it queued a change of state. */
  async function stopTracking() {
    isSigningOut = true;
    const { reportedState } = trackingSettings.getValues();
    const isShownAtWork = ['active', 'paused'].includes(reportedState);
    switchReceiver(false);
    appliedStatus = 'disabled';
    if (isShownAtWork) {
      await reportState('off');
    }
    return isShownAtWork;
  }

  scope.onClose(() => switchReceiver(false));
  return {
    getWorkContext,
    checkPermission,
    updateStatus,
    getRecordablePosition,
    stopTracking,
  };
}
