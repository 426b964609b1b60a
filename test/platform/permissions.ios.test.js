import { NativeModules } from 'react-native';
import { createPermissions } from '../../src/Platform/permissions';

const { RNPermissions } = NativeModules;
const permissions = createPermissions();

test.each([
  ['camera', ['CAMERA']],
  ['microphone', ['MICROPHONE']],
  ['location', ['LOCATION_WHEN_IN_USE']],
  ['backgroundLocation', ['LOCATION_ALWAYS']],
  ['notifications', []],
])('requests %s as %j', async (permissionName, expectedNames) => {
  expect(await permissions.request(permissionName)).toBe('granted');
  expect(RNPermissions.requestedPermissions).toEqual(
    expectedNames.map(name => `ios.permission.${name}`),
  );
});

test.each(['denied', 'blocked', 'unavailable'])(
  'reports the result %s as denied',
  async result => {
    RNPermissions.results['ios.permission.CAMERA'] = result;

    expect(await permissions.check('camera')).toBe('denied');
  },
);

test('reports an approximate-only location as denied', async () => {
  RNPermissions.checkLocationAccuracy.mockResolvedValue('reduced');

  expect(await permissions.check('location')).toBe('denied');
});

test('shows no prompt for a check', async () => {
  await permissions.check('camera');

  expect(RNPermissions.requestedPermissions).toEqual([]);
});

test("opens the app's page of the system settings", async () => {
  await permissions.openSettings();

  expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
});
