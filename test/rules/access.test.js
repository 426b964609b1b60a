import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { isAllowed, setUpRules } from './rulesFixture';

const { getFirestore, listAllowedUsers, writeAsServer } =
  setUpRules('demo-rules-access');

const EMPLOYER_USERS = ['driver', 'otherDriver', 'manager'];
const OWNER_AND_MANAGER = ['driver', 'manager'];
const READERS_BY_PATH = {
  'employers/valmont': EMPLOYER_USERS,
  'formTemplates/stored': EMPLOYER_USERS,
  'users/driver': OWNER_AND_MANAGER,
  'missions/stored': OWNER_AND_MANAGER,
  'expectedItems/stored': OWNER_AND_MANAGER,
  'statusEvents/stored': OWNER_AND_MANAGER,
  'itemScans/stored': OWNER_AND_MANAGER,
  'formResponses/stored': OWNER_AND_MANAGER,
  'positionFixes/stored': OWNER_AND_MANAGER,
  'attachments/stored': OWNER_AND_MANAGER,
  'driverPositions/driver': OWNER_AND_MANAGER,
  'driverProgress/stored': [],
  'emailDeliveries/driver': [],
};

test.each(Object.entries(READERS_BY_PATH))(
  '%s is read by exactly %j',
  async (documentPath, expectedReaders) => {
    expect(
      await listAllowedUsers(firestore => getDoc(doc(firestore, documentPath))),
    ).toEqual(expectedReaders);
  },
);

test.each(Object.keys(READERS_BY_PATH))(
  'no client deletes %s',
  async documentPath => {
    expect(
      await listAllowedUsers(firestore =>
        deleteDoc(doc(firestore, documentPath)),
      ),
    ).toEqual([]);
  },
);

test.each([
  'employers',
  'users',
  'missions',
  'expectedItems',
  'formTemplates',
  'attachments',
  'driverProgress',
  'emailDeliveries',
  'unlisted',
])('no client creates a document in %s', async collectionName => {
  const data = {
    driverId: 'driver',
    employerId: 'valmont',
    missionId: 'stored',
  };

  expect(
    await listAllowedUsers(firestore =>
      setDoc(doc(firestore, collectionName, 'new'), data),
    ),
  ).toEqual([]);
});

test.each([
  ['users/driver', { role: 'manager' }],
  ['users/driver', { employerId: 'armor' }],
  ['users/driver', { displayName: 'Another name' }],
  ['users/disabledManager', { disabled: false }],
  ['employers/valmont', { plan: 'premium' }],
  ['expectedItems/stored', { scannedAt: new Date() }],
  ['formTemplates/stored', { version: 2 }],
  ['attachments/stored', { remoteKey: 'another/file.jpg' }],
])('no client updates %s with %j', async (documentPath, changes) => {
  expect(
    await listAllowedUsers(firestore =>
      updateDoc(doc(firestore, documentPath), changes),
    ),
  ).toEqual([]);
});

test.each(['users', 'missions', 'driverPositions', 'attachments'])(
  'only a manager lists the %s of the whole employer',
  async collectionName => {
    const listDocuments = firestore =>
      getDocs(
        query(
          collection(firestore, collectionName),
          where('employerId', '==', 'valmont'),
        ),
      );

    expect(await listAllowedUsers(listDocuments)).toEqual(['manager']);
  },
);

test('a disabled user still reads their own record', async () => {
  expect(
    await isAllowed(
      getDoc(doc(getFirestore('disabledManager'), 'users/disabledManager')),
    ),
  ).toBe(true);
});

test('an account without claims does not read even its own record', async () => {
  expect(
    await isAllowed(
      getDoc(doc(getFirestore('withoutClaims'), 'users/withoutClaims')),
    ),
  ).toBe(false);
});

test('a driver loses access as soon as the record is disabled', async () => {
  await writeAsServer('users/driver', { disabled: true });

  expect(
    await isAllowed(getDoc(doc(getFirestore('driver'), 'missions/stored'))),
  ).toBe(false);
});

test('the items of a reassigned mission follow it to the new driver', async () => {
  await writeAsServer('missions/stored', { driverId: 'otherDriver' });

  expect(
    await listAllowedUsers(firestore =>
      getDoc(doc(firestore, 'expectedItems/stored')),
    ),
  ).toEqual(['otherDriver', 'manager']);
});
