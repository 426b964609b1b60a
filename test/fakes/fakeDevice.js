import initSqlJs from 'sql.js';
import { createFakeOutputServices } from '../../dev/fakes/fakeOutputServices';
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
  const reportEvent = (type, detail) => deviceEvents.push({ type, detail });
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
        reportEvent('permissionRequest', name);
        return getPermission(name);
      },
      openSettings: async () => reportEvent('systemSettings'),
    },
    ...createFakeOutputServices(reportEvent),
    locale: { getLanguage: () => 'en' },
    views: {
      PhotoCamera: 'PhotoCamera',
      ScannerCamera: 'ScannerCamera',
      SignaturePad: 'SignaturePad',
      DatePicker: 'DatePicker',
      NativeMap: null,
    },
  };
}
