import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createLocation } from '../../src/Platform/location';
import { systemClock } from '../../src/Platform/systemClock';
import { onTeardown } from '../helpers/teardown';

const { RNCGeolocation: receiver } = NativeModules;
const NOW_MS = Date.parse('2027-03-01T08:00:00Z');
const IS_ANDROID = Platform.OS === 'android';

let location;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  location = createLocation({ clock: systemClock });
});

function startWatcher() {
  const listeners = { onFix: jest.fn(), onError: jest.fn() };
  const stopWatching = location.watchPosition(listeners);
  onTeardown(stopWatching);
  return { ...listeners, stopWatching };
}

function emitPosition({ timestamp = NOW_MS, ...coords } = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    timestamp,
    coords: {
      latitude: 45.76,
      longitude: 4.83,
      accuracy: 6,
      heading: 90,
      speed: 10,
      ...coords,
    },
  });
}

const emitError = () =>
  DeviceEventEmitter.emit('geolocationError', {
    code: 2,
    message: 'No location provider available.',
  });

test('enables background updates and shows no permission prompt', () => {
  expect(receiver.setConfiguration).toHaveBeenCalledWith({
    enableBackgroundLocationUpdates: true,
    skipPermissionRequests: true,
    locationProvider: 'android',
  });
});

test('starts one unfiltered native watch for two watchers', () => {
  startWatcher();
  startWatcher();

  expect(receiver.startObserving.mock.calls).toEqual([
    [{ enableHighAccuracy: true, distanceFilter: 0 }],
  ]);
});

test('reports a fix without its speed', () => {
  const { onFix } = startWatcher();

  emitPosition();

  expect(onFix).toHaveBeenCalledWith({
    lat: 45.76,
    lon: 4.83,
    accuracyM: 6,
    headingDeg: 90,
    at: NOW_MS,
  });
});

test.each([
  { heading: -1, speed: 10 },
  { heading: 0, speed: 0 },
])('has no heading for heading=$heading, speed=$speed', coords => {
  const { onFix } = startWatcher();

  emitPosition(coords);

  expect(onFix.mock.lastCall[0].headingDeg).toBeNull();
});

test('drops a position with a negative accuracy', () => {
  const { onFix } = startWatcher();

  emitPosition({ accuracy: -1 });

  expect(onFix).not.toHaveBeenCalled();
});

test('reads an old timestamp as a cached position on iOS and a wrong clock on Android', () => {
  const { onFix } = startWatcher();

  emitPosition({ timestamp: NOW_MS - 7_200_000 });

  expect(onFix.mock.calls).toMatchObject(IS_ANDROID ? [[{ at: NOW_MS }]] : []);
});

test('keeps reporting to a watcher after another one stops twice', () => {
  const { stopWatching } = startWatcher();
  const { onFix } = startWatcher();

  stopWatching();
  stopWatching();
  emitPosition();

  expect(onFix).toHaveBeenCalledTimes(1);
});

test('turns the receiver off with the last watcher', () => {
  startWatcher().stopWatching();

  expect(receiver.stopObserving).toHaveBeenCalledTimes(1);
});

test('reports a native error', () => {
  const { onError } = startWatcher();

  emitError();

  expect(onError).toHaveBeenCalledWith(
    new Error('Location watch failed: code=2'),
  );
});

test('restarts the watch after an error on Android only', () => {
  startWatcher();

  emitError();
  jest.advanceTimersByTime(10_000);

  expect(receiver.startObserving).toHaveBeenCalledTimes(IS_ANDROID ? 2 : 1);
});

test('does not restart a watch that was stopped after an error', () => {
  const { stopWatching } = startWatcher();
  emitError();

  stopWatching();
  jest.advanceTimersByTime(10_000);

  expect(receiver.startObserving).toHaveBeenCalledTimes(1);
});
