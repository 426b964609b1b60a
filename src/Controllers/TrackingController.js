import { isClosedStatus } from '../Domain/missionStatus';
import { isShiftExpired } from '../Domain/trackingPolicy';
import { getWorkDate } from '../Domain/workDay';
import { selectMission, selectMissionsById } from '../Redux/missionsSlice';
import { selectSession } from '../Redux/sessionSlice';
import {
  selectLastMissionAction,
  trackingPromptChanged,
} from '../Redux/trackingSlice';
import { startBackgroundExecution } from './Tracking/backgroundExecution';
import { createTracker } from './Tracking/tracker';
import { createTrackingSettings } from './Tracking/trackingSettings';

const STATUS_CHECK_INTERVAL_MS = 30_000;

/** The driver's control over tracking: the notice, the start of the day and breaks. */
export function createTrackingController(scope, { sync }) {
  const { appState, foregroundService, permissions } = scope.services;
  const trackingSettings = createTrackingSettings(scope.services);
  const tracker = createTracker(scope, { queue: sync.queue, trackingSettings });
  let promptedMissionId = null;

  const setPrompt = prompt => scope.dispatch(trackingPromptChanged(prompt));

  async function saveSettings(changes) {
    const storageWrite = trackingSettings.updateValues(changes);
    tracker.updateStatus();
    await storageWrite;
  }

  // Each system asks for background location only once foreground location is granted.
  async function requestPermissions() {
    const isGranted =
      (await permissions.request('location')) === 'granted' &&
      (await permissions.request('backgroundLocation')) === 'granted';
    if (isGranted && foregroundService.isSupported) {
      await permissions.request('notifications');
    }
    await tracker.checkPermission();
  }

  /** Returns the date of a night shift that is still running, otherwise today's. */
  function getShiftDate() {
    const workContext = tracker.getWorkContext();
    const firstMission = workContext.openMissions.find(
      mission => !isShiftExpired(mission.date, workContext),
    );
    return (
      firstMission?.date ?? getWorkDate(workContext.nowMs, workContext.timeZone)
    );
  }

  /** Starts or resumes the shift. The driver has read the notice. */
  async function startTracking() {
    setPrompt(null);
    await requestPermissions();
    await saveSettings({
      hasAcceptedNotice: true,
      shift: { workDate: getShiftDate(), phase: 'working' },
    });
  }

  async function startDay() {
    if (tracker.updateStatus() !== 'notStarted') {
      return;
    }
    if (trackingSettings.getValues().hasAcceptedNotice) {
      await startTracking();
    } else {
      setPrompt('notice');
    }
  }

  async function pauseTracking() {
    const { shift } = trackingSettings.getValues();
    if (shift?.phase === 'working') {
      promptedMissionId = null;
      await saveSettings({ shift: { ...shift, phase: 'paused' } });
    }
  }

  // A driver who declines is not asked again at each scan of the same mission.
  function promptOncePerMission(prompt, missionId) {
    if (missionId !== promptedMissionId) {
      promptedMissionId = missionId;
      setPrompt(prompt);
    }
  }

  // No permission is requested here: a system prompt must not cover a camera or the signature pad.
  async function handleMissionAction({ collection, missionId }) {
    const status = tracker.updateStatus();
    const mission = selectMission(scope.getState(), missionId);
    // A photo or a voice note can be added to a closed mission from home.
    const isLateAddition =
      collection === 'attachments' && isClosedStatus(mission.status);
    if (status === 'disabled' || status === 'idle' || isLateAddition) {
      return;
    }
    const { hasAcceptedNotice, shift } = trackingSettings.getValues();

    if (!hasAcceptedNotice) {
      promptOncePerMission('notice', missionId);
    } else if (status === 'paused') {
      promptOncePerMission('resume', missionId);
    } else if (!shift || mission.date >= shift.workDate) {
      await saveSettings({
        shift: { workDate: mission.date, phase: 'working' },
      });
    }
  }

  // The driver may be back from the system settings.
  async function refreshPermission() {
    await tracker.checkPermission();
    tracker.updateStatus();
  }

  /** Runs before the first screen, so that Today never shows a status that is about to change. */
  async function restoreState() {
    await Promise.all([
      trackingSettings.loadValues(),
      tracker.checkPermission(),
    ]);
  }

  function start() {
    if (foregroundService.isSupported) {
      startBackgroundExecution(scope);
    }
    scope.watchState(selectSession, tracker.updateStatus);
    scope.watchState(selectMissionsById, tracker.updateStatus);
    scope.watchState(selectLastMissionAction, handleMissionAction);
    scope.onClose(
      appState.subscribe(() => scope.runInBackground(refreshPermission)),
    );
    scope.repeatTask(STATUS_CHECK_INTERVAL_MS, tracker.updateStatus);
    tracker.updateStatus();
  }

  /** Stops the receiver at once, then tries to take the driver off the managers' map. */
  async function stopForSignOut() {
    if (await tracker.stopTracking()) {
      await sync.queue.drainItems();
    }
  }

  return {
    restoreState,
    start,
    startDay,
    startTracking,
    pauseTracking,
    dismissPrompt: () => setPrompt(null),
    getRecordablePosition: tracker.getRecordablePosition,
    stopForSignOut,
  };
}
