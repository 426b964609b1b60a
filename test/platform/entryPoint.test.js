import { screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import {
  loadEntryPoint,
  renderEntryPoint,
  signInWithCannedResponses,
} from './fakes/phoneRuntime';

jest.mock('../../phone.config.json', () => ({
  firebase: { apiKey: 'operator-api-key', projectId: 'operator-project' },
  googleMapsApiKey: '',
}));

let entryPoint;
let diskAtStartUp;

beforeAll(async () => {
  diskAtStartUp = { ...NativeModules.RNFSManager };
  diskAtStartUp.addFile('/tmp/captures/earlier.jpg', 'pixels');
  entryPoint = await loadEntryPoint(() => require('../../index'));
}, 300_000);

test('registers the component that both native projects start', () => {
  expect(entryPoint.appName).toBe('Jalon');
});

test('deletes the captures of an earlier process', () => {
  expect(diskAtStartUp.listFilePaths()).toEqual([]);
});

test('replaces the splash screen with the sign-in screen', async () => {
  await renderEntryPoint(entryPoint);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();
});

test('sends no request before sign-in', async () => {
  await renderEntryPoint(entryPoint);

  expect(fetch).not.toHaveBeenCalled();
});

test('stores the refresh token in the keychain', async () => {
  await signInWithCannedResponses(await renderEntryPoint(entryPoint));

  expect([...NativeModules.RNKeychainManager.entries.values()]).toMatchObject([
    { password: expect.stringContaining('refresh-token') },
  ]);
});

test("calls the functions of the operator's project in europe-west9", async () => {
  const services = await renderEntryPoint(entryPoint);
  await signInWithCannedResponses(services);

  await services.mediaStore.getUrl('remote-key');

  expect(fetch.mock.lastCall[0]).toBe(
    'https://europe-west9-operator-project.cloudfunctions.net/getMediaUrl',
  );
});

test("queries the operator's Firestore with the user's token", async () => {
  const {
    collection,
    getDocs,
    getFirestore,
  } = require('firebase/firestore/lite');
  await signInWithCannedResponses(await renderEntryPoint(entryPoint));

  await getDocs(collection(getFirestore(), 'missions'));

  expect(fetch.mock.lastCall).toMatchObject([
    expect.stringContaining(
      'https://firestore.googleapis.com/v1/projects/operator-project/',
    ),
    { headers: { Authorization: expect.stringMatching(/^Bearer /) } },
  ]);
});

test('has a native map only on iOS when no Google Maps key is set', async () => {
  const { views } = await renderEntryPoint(entryPoint);

  expect(views.NativeMap !== null).toBe(Platform.OS === 'ios');
});

test('has a native map when a Google Maps key is set', () => {
  const {
    createDeviceServices,
  } = require('../../src/Platform/createDeviceServices');

  const { views } = createDeviceServices({ googleMapsApiKey: 'maps-key' });

  expect(views.NativeMap).toBeTruthy();
});
