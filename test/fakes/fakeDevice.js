import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/fakes/sqlJsDatabase';
import { createFakeFiles } from './fakeFiles';

function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function createFakeKeyValueStore() {
  const entries = new Map();
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async key => entries.delete(key),
    clear: async () => entries.clear(),
  };
}

function createFakeLocation() {
  const watchers = new Set();
  return {
    watchers,
    watchPosition(watcher) {
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
    emitFix: fix =>
      [...watchers].forEach(({ onFix }) =>
        onFix({ accuracyM: 8, headingDeg: null, ...fix }),
      ),
  };
}

/**
 * Every device service, in memory, with real SQLite. `deviceEvents` records what the phone was
 * asked to do. Views are host components named after their service, so tests can fire their props.
 */
export async function createFakeDevice() {
  const deviceEvents = [];
  const createReporter = type => async detail => {
    deviceEvents.push({ type, detail });
  };
  const connection = createObservable(true);
  const foreground = createObservable(true);
  const deniedPermissions = new Set();
  const getPermission = async name =>
    deniedPermissions.has(name) ? 'denied' : 'granted';

  return {
    deviceEvents,
    database: createSqlJsDatabase({ SQL: await initSqlJs() }),
    files: createFakeFiles(),
    secureStorage: createFakeKeyValueStore(),
    settings: createFakeKeyValueStore(),
    network: {
      isConnected: connection.getValue,
      subscribe: connection.subscribe,
      setConnected: connection.setValue,
    },
    appState: {
      isActive: foreground.getValue,
      subscribe: foreground.subscribe,
      setActive: foreground.setValue,
    },
    location: createFakeLocation(),
    permissions: {
      deniedPermissions,
      check: getPermission,
      request(name) {
        deviceEvents.push({ type: 'permissionRequest', detail: name });
        return getPermission(name);
      },
      openSettings: createReporter('systemSettings'),
    },
    foregroundService: {
      isSupported: true,
      start: createReporter('foregroundServiceStart'),
      stop: createReporter('foregroundServiceStop'),
    },
    speech: {
      speak: createReporter('speech'),
      stop: createReporter('speechStop'),
    },
    keepAwake: {
      activate: createReporter('keepAwake'),
      deactivate: createReporter('allowSleep'),
    },
    vibration: { vibrate: createReporter('vibration') },
    sharing: { shareMessage: createReporter('share') },
    linking: {
      openPhoneNumber: createReporter('call'),
      openCoordinates: createReporter('openCoordinates'),
      openEmail: createReporter('email'),
    },
    locale: { getLanguage: () => 'en' },
    splashScreen: { hide: createReporter('splashScreenHidden') },
    views: {
      PhotoCamera: 'PhotoCamera',
      ScannerCamera: 'ScannerCamera',
      SignaturePad: 'SignaturePad',
      DatePicker: 'DatePicker',
      NativeMap: null,
    },
  };
}
