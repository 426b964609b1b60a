import { AppRegistry, NativeModules } from 'react-native';
import { createForegroundService } from '../../src/Platform/foregroundService';
import { createObservableValue } from '../../src/Platform/observableValue';
import { createPermissions } from '../../src/Platform/permissions';
import { systemClock } from '../../src/Platform/systemClock';

const { RNBackgroundActions: nativeService, RNPermissions } = NativeModules;
const NOTIFICATION = { title: 'Tracking on', description: '3 missions left' };

let foreground;
let service;

const runHeadlessTask = ({ taskName }) =>
  AppRegistry.startHeadlessTask(1, taskName, {});

async function returnToForeground() {
  foreground.setValue(false);
  foreground.setValue(true);
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeService.start.mockImplementation(async options =>
    runHeadlessTask(options),
  );
  foreground = createObservableValue(true);
  service = createForegroundService({
    appState: {
      isActive: foreground.getValue,
      subscribe: foreground.subscribe,
    },
    clock: systemClock,
    permissions: createPermissions(),
  });
});

afterEach(() => service.stop());

test('starts a location service with the notification', async () => {
  await service.start(NOTIFICATION);

  expect(nativeService.start.mock.lastCall[0]).toMatchObject({
    taskTitle: 'Tracking on',
    taskDesc: '3 missions left',
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    foregroundServiceType: ['location'],
  });
});

test('keeps running until it is stopped', async () => {
  await service.start(NOTIFICATION);
  await jest.runAllTimersAsync();
  expect(nativeService.stop).not.toHaveBeenCalled();

  await service.stop();

  expect(nativeService.stop).toHaveBeenCalledTimes(1);
});

test('updates the notification on a second start from the background', async () => {
  await service.start(NOTIFICATION);
  foreground.setValue(false);

  await service.start({ title: 'Sending', description: '2 items left' });

  expect(nativeService.start).toHaveBeenCalledTimes(1);
  expect(nativeService.updateNotification.mock.lastCall[0].taskTitle).toBe(
    'Sending',
  );
});

test('does not start without the location permission', async () => {
  RNPermissions.results['android.permission.ACCESS_FINE_LOCATION'] = 'denied';

  await service.start(NOTIFICATION);

  expect(nativeService.start).not.toHaveBeenCalled();
});

test('defers a start from the background until the foreground', async () => {
  foreground.setValue(false);
  await service.start(NOTIFICATION);
  expect(nativeService.start).not.toHaveBeenCalled();

  await returnToForeground();

  expect(nativeService.start).toHaveBeenCalledTimes(1);
});

test('cancels a deferred start on stop', async () => {
  foreground.setValue(false);
  await service.start(NOTIFICATION);

  await service.stop();
  await returnToForeground();

  expect(nativeService.start).not.toHaveBeenCalled();
});

test('starts again after Android refused the service silently', async () => {
  nativeService.start.mockResolvedValueOnce(null);
  await Promise.all([service.start(NOTIFICATION), jest.runAllTimersAsync()]);

  await returnToForeground();

  expect(nativeService.start).toHaveBeenCalledTimes(2);
});

test('delays a stop until the service has started', async () => {
  nativeService.start.mockResolvedValueOnce(null);
  service.start(NOTIFICATION);
  await jest.advanceTimersByTimeAsync(100);

  const stopping = service.stop();
  await jest.advanceTimersByTimeAsync(100);
  expect(nativeService.stop).not.toHaveBeenCalled();
  runHeadlessTask(nativeService.start.mock.lastCall[0]);
  await stopping;

  expect(nativeService.stop).toHaveBeenCalledTimes(1);
});
