import { hasMissionChanged, mergeMission } from '../../src/Domain/missionMerge';

const MISSION = {
  address: '1 rue Pasteur',
  status: 'planned',
  statusReason: null,
  deleted: false,
  updatedAt: 10,
};

function mergeVersions(localFields, remoteFields) {
  return mergeMission(
    { ...MISSION, ...localFields },
    { ...MISSION, ...remoteFields },
  );
}

test('the fields with the later updatedAt win', () => {
  const remoteFields = { address: '2 rue Neuve' };

  expect(mergeVersions({}, { ...remoteFields, updatedAt: 11 }).address).toBe(
    '2 rue Neuve',
  );
  expect(mergeVersions({}, { ...remoteFields, updatedAt: 9 }).address).toBe(
    '1 rue Pasteur',
  );
});

test('a later version does not move the status back', () => {
  const localFields = { status: 'failed', statusReason: 'No access' };

  expect(mergeVersions(localFields, { updatedAt: 11 })).toMatchObject(
    localFields,
  );
});

test('an earlier version still moves the status forward', () => {
  expect(mergeVersions({}, { status: 'arrived', updatedAt: 9 }).status).toBe(
    'arrived',
  );
});

test("the server's status wins between two closed ones", () => {
  const remoteFields = { status: 'failed', statusReason: 'Cancelled' };

  expect(mergeVersions({ status: 'completed' }, remoteFields)).toMatchObject(
    remoteFields,
  );
});

test('a deletion wins whatever its updatedAt', () => {
  expect(mergeVersions({}, { deleted: true, updatedAt: 9 }).deleted).toBe(true);
});

test("the server's copy of the driver's scans is not a change of plan", () => {
  const item = {
    id: 'item',
    code: 'JL-1',
    label: 'Parcel',
    scannedAt: null,
    extra: false,
  };
  const scannedItems = [
    { ...item, scannedAt: 5 },
    { ...item, id: 'extra', extra: true },
  ];

  const hasChanged = hasMissionChanged(
    { mission: MISSION, expectedItems: [item] },
    { mission: { ...MISSION, updatedAt: 11 }, expectedItems: scannedItems },
  );

  expect(hasChanged).toBe(false);
});
