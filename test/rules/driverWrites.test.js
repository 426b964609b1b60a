import {
  doc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import {
  MAX_CODE_LENGTH,
  MAX_DOCUMENT_ID_LENGTH,
  MAX_FORM_FIELD_COUNT,
  MAX_ITEM_LABEL_LENGTH,
  MAX_REASON_LENGTH,
} from '../../src/Domain/limits';
import {
  buildRecord,
  isAllowed,
  RECORD_TIME,
  setUpRules,
} from './rulesFixture';

const { getFirestore, listAllowedUsers, writeAsServer } =
  setUpRules('demo-rules-writes');

const EARLIER_TIME = Timestamp.fromMillis(RECORD_TIME.toMillis() - 1000);

function canDriverWrite(documentPath, overrides) {
  const [collectionName] = documentPath.split('/');
  return isAllowed(
    setDoc(
      doc(getFirestore('driver'), documentPath),
      buildRecord(collectionName, overrides),
    ),
  );
}

function updateMission(firestore, changes) {
  return updateDoc(doc(firestore, 'missions/stored'), {
    updatedAt: serverTimestamp(),
    ...changes,
  });
}

describe.each([
  ['statusEvents', 'at'],
  ['itemScans', 'scannedAt'],
  ['formResponses', 'submittedAt'],
  ['positionFixes', 'at'],
])('%s', (collectionName, timeField) => {
  test('is created only by the driver in driverId', async () => {
    const createRecord = firestore =>
      setDoc(
        doc(firestore, collectionName, 'new'),
        buildRecord(collectionName),
      );

    expect(await listAllowedUsers(createRecord)).toEqual(['driver']);
  });

  test('is not created by a manager in their own name', async () => {
    const record = buildRecord(collectionName, { driverId: 'manager' });

    expect(
      await isAllowed(
        setDoc(doc(getFirestore('manager'), collectionName, 'new'), record),
      ),
    ).toBe(false);
  });

  test('is not taken over by another driver', async () => {
    const record = buildRecord(collectionName, { driverId: 'otherDriver' });

    expect(
      await isAllowed(
        setDoc(
          doc(getFirestore('otherDriver'), collectionName, 'stored'),
          record,
        ),
      ),
    ).toBe(false);
  });

  test('is not created by a disabled driver', async () => {
    await writeAsServer('users/driver', { disabled: true });

    expect(await canDriverWrite(`${collectionName}/new`)).toBe(false);
  });

  test('accepts an identical replay', async () => {
    expect(await canDriverWrite(`${collectionName}/stored`)).toBe(true);
  });

  test('refuses a change to a stored record', async () => {
    expect(
      await canDriverWrite(`${collectionName}/stored`, {
        [timeField]: EARLIER_TIME,
      }),
    ).toBe(false);
  });

  test.each([
    ['an unlisted field', { deviceId: 'abc' }],
    ['another employer', { employerId: 'armor' }],
    ['a receivedAt from the phone', { receivedAt: RECORD_TIME }],
    ['a time that is not a timestamp', { [timeField]: 0 }],
  ])('refuses %s', async (_description, overrides) => {
    expect(await canDriverWrite(`${collectionName}/new`, overrides)).toBe(
      false,
    );
  });
});

test('a record is accepted for a mission that no longer exists', async () => {
  expect(
    await canDriverWrite('statusEvents/new', { missionId: 'erased' }),
  ).toBe(true);
});

test.each([
  ['statusEvents', { from: 'planned', to: 'completed' }],
  ['statusEvents', { from: 'arrived', to: 'failed', reason: null }],
  ['statusEvents', { lat: 47.2, lon: null }],
  ['itemScans', { entryMethod: 'guessed' }],
  ['itemScans', { itemId: 'nested/path' }],
  ['itemScans', { itemId: '..' }],
  ['itemScans', { itemId: '__reserved__' }],
  ['formResponses', { revision: 0 }],
  ['positionFixes', { lat: 91 }],
])('%s refuses %j', async (collectionName, overrides) => {
  expect(await canDriverWrite(`${collectionName}/new`, overrides)).toBe(false);
});

test.each([
  [
    'statusEvents',
    MAX_REASON_LENGTH,
    size => ({ from: 'arrived', to: 'failed', reason: 'é'.repeat(size) }),
  ],
  [
    'statusEvents',
    MAX_DOCUMENT_ID_LENGTH,
    size => ({ missionId: 'x'.repeat(size) }),
  ],
  ['itemScans', MAX_CODE_LENGTH, size => ({ code: 'x'.repeat(size) })],
  ['itemScans', MAX_ITEM_LABEL_LENGTH, size => ({ label: 'é'.repeat(size) })],
  [
    'formResponses',
    MAX_FORM_FIELD_COUNT,
    size => ({ fields: Array(size).fill({}) }),
  ],
])(
  '%s has the same limit of %i as the app',
  async (collectionName, limit, buildOverrides) => {
    expect(
      await canDriverWrite(`${collectionName}/atLimit`, buildOverrides(limit)),
    ).toBe(true);
    expect(
      await canDriverWrite(
        `${collectionName}/overLimit`,
        buildOverrides(limit + 1),
      ),
    ).toBe(false);
  },
);

describe('missions', () => {
  test('only the assigned driver moves the status forward', async () => {
    expect(
      await listAllowedUsers(firestore =>
        updateMission(firestore, { status: 'in_progress' }),
      ),
    ).toEqual(['driver']);
  });

  test.each([
    ['several steps in one commit', { status: 'completed' }],
    ['a failure with its reason', { status: 'failed', statusReason: 'Absent' }],
    ['a replay of the current status', { status: 'arrived' }],
  ])('accepts %s', async (_description, changes) => {
    expect(
      await isAllowed(updateMission(getFirestore('driver'), changes)),
    ).toBe(true);
  });

  test.each([
    ['a step back', { status: 'planned' }],
    ['an unknown status', { status: 'cancelled' }],
    ['a failure without a reason', { status: 'failed' }],
    ['a change to another field', { address: 'Elsewhere' }],
    ['a reassignment', { driverId: 'otherDriver' }],
    [
      'an updatedAt from the phone',
      { status: 'in_progress', updatedAt: RECORD_TIME },
    ],
  ])('refuses %s', async (_description, changes) => {
    expect(
      await isAllowed(updateMission(getFirestore('driver'), changes)),
    ).toBe(false);
  });

  test.each([
    [{ deleted: true }, { status: 'in_progress' }],
    [
      { status: 'failed', statusReason: 'Absent' },
      { status: 'completed', statusReason: null },
    ],
    [
      { status: 'failed', statusReason: 'Absent' },
      { statusReason: 'Rewritten' },
    ],
  ])('a mission with %j refuses %j', async (storedFields, changes) => {
    await writeAsServer('missions/stored', storedFields);

    expect(
      await isAllowed(updateMission(getFirestore('driver'), changes)),
    ).toBe(false);
  });
});

describe('driverPositions', () => {
  test('is written only by its driver', async () => {
    const writePosition = firestore =>
      setDoc(
        doc(firestore, 'driverPositions/driver'),
        buildRecord('driverPositions'),
      );

    expect(await listAllowedUsers(writePosition)).toEqual(['driver']);
  });

  test('is not written under the id of another driver', async () => {
    expect(await canDriverWrite('driverPositions/otherDriver')).toBe(false);
  });

  test('accepts a tracking state without coordinates', async () => {
    const pausedState = {
      trackingState: 'paused',
      lat: null,
      lon: null,
      accuracyM: null,
    };

    expect(await canDriverWrite('driverPositions/driver', pausedState)).toBe(
      true,
    );
  });

  test.each(['paused', 'off', 'finished'])(
    'refuses coordinates while trackingState is %s',
    async trackingState => {
      expect(
        await canDriverWrite('driverPositions/driver', { trackingState }),
      ).toBe(false);
    },
  );

  test('refuses a speed', async () => {
    expect(
      await canDriverWrite('driverPositions/driver', { speedKmh: 50 }),
    ).toBe(false);
  });

  test('refuses an older position', async () => {
    expect(
      await canDriverWrite('driverPositions/driver', { at: EARLIER_TIME }),
    ).toBe(false);
  });

  test('accepts an older position once the stored one was received over 5 minutes ago', async () => {
    await writeAsServer('driverPositions/driver', {
      receivedAt: Timestamp.fromMillis(Date.now() - 6 * 60_000),
    });

    expect(
      await canDriverWrite('driverPositions/driver', { at: EARLIER_TIME }),
    ).toBe(true);
  });
});
