import { createNativeFileSystem } from './nativeFileSystem';
import { createNativeSqlite } from './nativeSqlite';

// Each fake has the name, methods and results of the library's Kotlin, Java or Objective-C module,
// so that the library's own JavaScript runs in the tests.

const EVENT_EMITTER = { addListener() {}, removeListeners() {} };
const mockResult = result => jest.fn(async () => result);

function createKeychain() {
  const entries = new Map();
  return {
    entries,
    setGenericPasswordForOptions: jest.fn(
      async (options, username, password) => {
        entries.set(options.service, { ...options, username, password });
        return { service: options.service };
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => entries.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: async ({ service }) =>
      entries.delete(service),
    getAllGenericPasswordServices: async () => [...entries.keys()],
  };
}

function createAsyncStorage() {
  const values = new Map();
  return {
    getValues: async (_name, keys) =>
      keys.map(key => ({ key, value: values.get(key) ?? null })),
    setValues: async (_name, entries) =>
      entries.forEach(({ key, value }) => values.set(key, value)),
    removeValues: async (_name, keys) =>
      keys.forEach(key => values.delete(key)),
    clearStorage: async () => values.clear(),
  };
}

function createPermissions() {
  const results = {};
  const requestedPermissions = [];
  const getResult = permission => results[permission] ?? 'granted';
  const checkMultiple = async permissions =>
    Object.fromEntries(permissions.map(name => [name, getResult(name)]));
  return {
    results,
    requestedPermissions,
    check: async permission => getResult(permission),
    checkMultiple,
    async request(permission) {
      requestedPermissions.push(permission);
      return getResult(permission);
    },
    requestMultiple(permissions) {
      requestedPermissions.push(...permissions);
      return checkMultiple(permissions);
    },
    checkLocationAccuracy: mockResult('full'),
    openSettings: mockResult(true),
  };
}

function createTextToSpeech() {
  return {
    ...EVENT_EMITTER,
    getInitStatus: mockResult('success'),
    voices: mockResult([{ id: 'fr-local', language: 'fr-FR' }]),
    setDefaultLanguage: mockResult('success'),
    setDefaultVoice: mockResult('success'),
    setDucking: mockResult('success'),
    setIgnoreSilentSwitch: mockResult('success'),
    speak: mockResult('utterance-1'),
    stop: mockResult(true),
  };
}

const createPickerDialog = () => ({
  open: jest.fn(() => new Promise(() => {})),
  dismiss: mockResult(true),
});

export const createNativeModules = () => ({
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNAsyncStorage: createAsyncStorage(),
  RNBackgroundActions: {
    ...EVENT_EMITTER,
    start: mockResult(null),
    stop: mockResult(null),
    updateNotification: mockResult(null),
  },
  RNBootSplash: { getConstants: () => ({}), hide: mockResult(true) },
  RNCDatePicker: createPickerDialog(),
  RNCGeolocation: {
    ...EVENT_EMITTER,
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  RNCMaterialDatePicker: createPickerDialog(),
  RNCMaterialTimePicker: createPickerDialog(),
  RNCNetInfo: {
    ...EVENT_EMITTER,
    configure() {},
    getCurrentState: async () => ({ type: 'cellular', isConnected: true }),
  },
  RNCTimePicker: createPickerDialog(),
  RNCWebViewModule: {},
  RNFSManager: { ...EVENT_EMITTER, ...createNativeFileSystem() },
  RNKeychainManager: createKeychain(),
  RNLocalize: {
    getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB' }]),
  },
  RNMapsAirModule: {},
  RNPermissions: createPermissions(),
  RNShare: { getConstants: () => ({}), open: mockResult({ success: true }) },
  SQLite: createNativeSqlite(),
  TextToSpeech: createTextToSpeech(),
});
