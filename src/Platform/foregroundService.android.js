import pLimit from 'p-limit';
import BackgroundService from 'react-native-background-actions';
import { lightColors } from '../Themes/colors';

const START_TIMEOUT_MS = 5_000;
const SERVICE_OPTIONS = {
  taskName: 'JalonWork',
  taskIcon: { name: 'ic_notification', type: 'drawable' },
  color: lightColors.primary,
  foregroundServiceType: ['location'],
};

/** Keeps location updates and JavaScript timers running while the app is in the background. */
export function createForegroundService({ appState, clock, permissions }) {
  const runSerially = pLimit(1);
  /** The texts of the notification, or null when the service must not run. */
  let expectedNotification = null;

  /**
   * Resolves true once the task runs, which is the only sign that Android accepted the service.
   * Stopping it any earlier crashes the app.
   */
  function startTask(notification) {
    return new Promise(resolve => {
      const timerId = clock.setTimeout(() => resolve(false), START_TIMEOUT_MS);
      const reportResult = hasStarted => {
        clock.clearTimeout(timerId);
        resolve(hasStarted);
      };
      const runUntilStopped = () => new Promise(() => reportResult(true));
      BackgroundService.start(runUntilStopped, {
        ...SERVICE_OPTIONS,
        ...notification,
      }).catch(() => reportResult(false));
    });
  }

  async function startService(notification) {
    // Android 14 crashes a location service that lacks the permission, and refuses one that
    // starts from the background.
    const canStart =
      (await permissions.check('location')) === 'granted' &&
      appState.isActive();
    if (canStart && !(await startTask(notification))) {
      await BackgroundService.stop();
    }
  }

  async function applyExpectedState() {
    if (!expectedNotification) {
      await BackgroundService.stop();
    } else if (BackgroundService.isRunning()) {
      await BackgroundService.updateNotification(expectedNotification);
    } else {
      await startService(expectedNotification);
    }
  }

  function setNotification(notification) {
    expectedNotification = notification;
    return runSerially(applyExpectedState);
  }

  appState.subscribe(isActive => {
    if (isActive && expectedNotification) {
      runSerially(applyExpectedState);
    }
  });

  return {
    isSupported: true,
    start: ({ title, description }) =>
      setNotification({ taskTitle: title, taskDesc: description }),
    stop: () => setNotification(null),
  };
}
