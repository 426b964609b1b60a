import { NativeModules } from 'react-native';
import { createPermissions } from '../../src/Platform/permissions';
import { setApiLevel } from './fakes/androidVersion';

const { RNPermissions } = NativeModules;
const permissions = createPermissions();

test.each([
  ['camera', ['CAMERA']],
  ['microphone', ['RECORD_AUDIO']],
  ['location', ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  ['backgroundLocation', ['ACCESS_BACKGROUND_LOCATION']],
  ['notifications', ['POST_NOTIFICATIONS']],
])('requests %s as %j', async (permissionName, expectedNames) => {
  setApiLevel(36);

  expect(await permissions.request(permissionName)).toBe('granted');
  expect(RNPermissions.requestedPermissions).toEqual(
    expectedNames.map(name => `android.permission.${name}`),
  );
});

test('reports an approximate-only location as denied', async () => {
  RNPermissions.results['android.permission.ACCESS_FINE_LOCATION'] = 'denied';

  expect(await permissions.check('location')).toBe('denied');
});

test('includes background location in the location permission before Android 10', async () => {
  setApiLevel(28);
  RNPermissions.results['android.permission.ACCESS_BACKGROUND_LOCATION'] =
    'unavailable';

  expect(await permissions.check('backgroundLocation')).toBe('granted');
});
