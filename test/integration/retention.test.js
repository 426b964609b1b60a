import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { MEDIA_DIRECTORY } from '../../dev/backend/localEnvironment';
import { saveDocument } from '../../dev/seed/consoleWrites';
import { listEmployerIds, runPurge } from '../../functions/src/retention/purge';
import {
  createEmployer,
  getServerDocument,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';
import {
  countStoredWork,
  listStoredFileKinds,
  POSITION,
  storeWork,
} from '../helpers/storedWork';

// Years before any other test's data, which therefore never expires here.
const NOW_MS = Date.parse('2015-06-01T02:00Z');
const PROOF_COUNTS = {
  statusEvents: 1,
  itemScans: 1,
  formResponses: 1,
  attachments: 2,
};
const ALL_COUNTS = { ...PROOF_COUNTS, positionFixes: 1, driverPositions: 1 };

const getPastDate = ageDays => new Date(NOW_MS - ageDays * 86_400_000);

/** Without `employer` fields, the employer has no document and gets the default periods. */
async function storeAgedWork({ ageDays, at, employer }) {
  const employerId = employer
    ? (await createEmployer(employer)).id
    : randomUUID();
  const driver = { id: randomUUID(), employerId };
  const mission = { id: randomUUID(), driverId: driver.id, employerId };
  const attachments = await storeWork(mission, {
    receivedAt: getPastDate(ageDays),
    at,
  });
  return { driver, attachments };
}

function purgeEmployersOf(drivers, mediaDirectory = MEDIA_DIRECTORY) {
  const employerIds = drivers.map(driver => driver.employerId);
  return runPurge({ employerIds, nowMs: NOW_MS, mediaDirectory });
}

test('keeps positions for 60 days', async () => {
  const { driver } = await storeAgedWork({ ageDays: 60 });

  await purgeEmployersOf([driver]);

  expect(await countStoredWork(driver)).toEqual(ALL_COUNTS);
  expect(await listDriverDocuments('statusEvents', driver)).toMatchObject([
    POSITION,
  ]);
});

test('deletes the position history and the latest position after 60 days', async () => {
  const { driver } = await storeAgedWork({ ageDays: 61 });

  await purgeEmployersOf([driver]);

  expect(await countStoredWork(driver)).toEqual(PROOF_COUNTS);
});

test('clears the coordinates of a status event after 60 days', async () => {
  const { driver } = await storeAgedWork({ ageDays: 61 });

  await purgeEmployersOf([driver]);

  expect(await listDriverDocuments('statusEvents', driver)).toMatchObject([
    { to: 'arrived', lat: null, lon: null },
  ]);
});

test('does not clear the same status event on every run', async () => {
  const { driver } = await storeAgedWork({ ageDays: 61 });
  await purgeEmployersOf([driver]);

  const { counts } = await purgeEmployersOf([driver]);

  expect(counts.statusEventCoordinates).toBe(0);
});

test('keeps proofs and their files for a year', async () => {
  const { driver, attachments } = await storeAgedWork({ ageDays: 365 });

  await purgeEmployersOf([driver]);

  expect(await countStoredWork(driver)).toEqual(PROOF_COUNTS);
  expect(listStoredFileKinds(attachments)).toEqual(['photo', 'voice']);
});

test('deletes proofs and their files after a year', async () => {
  const { driver, attachments } = await storeAgedWork({ ageDays: 366 });

  await purgeEmployersOf([driver]);

  expect(await countStoredWork(driver)).toEqual({});
  expect(listStoredFileKinds(attachments)).toEqual([]);
});

test('deletes positions when the proof period is 999999 days', async () => {
  const { driver } = await storeAgedWork({
    ageDays: 61,
    employer: { proofRetentionDays: 999_999 },
  });

  await purgeEmployersOf([driver]);

  expect(await countStoredWork(driver)).toEqual(PROOF_COUNTS);
});

test('applies each employer’s own periods', async () => {
  const strict = await storeAgedWork({
    ageDays: 31,
    employer: { positionRetentionDays: 7, proofRetentionDays: 30 },
  });
  const standard = await storeAgedWork({ ageDays: 31 });

  await purgeEmployersOf([strict.driver, standard.driver]);

  expect(await countStoredWork(strict.driver)).toEqual({});
  expect(await countStoredWork(standard.driver)).toEqual(ALL_COUNTS);
});

test.each([
  [
    'keeps new records from a phone whose clock is years behind',
    1,
    3000,
    ALL_COUNTS,
  ],
  [
    'deletes old records from a phone whose clock is years ahead',
    400,
    -3000,
    {},
  ],
])('%s', async (_title, ageDays, phoneAgeDays, expectedCounts) => {
  const { driver } = await storeAgedWork({
    ageDays,
    at: getPastDate(phoneAgeDays),
  });

  await purgeEmployersOf([driver]);

  expect(await countStoredWork(driver)).toEqual(expectedCounts);
});

test.each([
  ['positionFixes', 'positionFixes'],
  ['statusEvents', 'statusEventCoordinates'],
])(
  'pages through more %s than one page holds',
  async (collectionName, countName) => {
    const { firestore } = connectAdminApp();
    const record = {
      employerId: randomUUID(),
      ...POSITION,
      receivedAt: getPastDate(61),
    };
    const batch = firestore.batch();
    times(350, () =>
      batch.create(firestore.collection(collectionName).doc(), record),
    );
    await batch.commit();

    const { counts } = await purgeEmployersOf([record]);

    expect(counts[countName]).toBe(350);
  },
);

test('resumes a run that stopped because the media volume was missing', async () => {
  const { driver, attachments } = await storeAgedWork({ ageDays: 366 });
  const { failures } = await purgeEmployersOf(
    [driver],
    `${MEDIA_DIRECTORY}-unmounted`,
  );
  expect(failures).toHaveLength(1);
  expect(await countStoredWork(driver)).toEqual({ attachments: 2 });

  await purgeEmployersOf([driver]);

  expect(await countStoredWork(driver)).toEqual({});
  expect(listStoredFileKinds(attachments)).toEqual([]);
});

test('reports an employer with an invalid period, and purges the others', async () => {
  const invalid = await storeAgedWork({
    ageDays: 366,
    employer: { proofRetentionDays: 0 },
  });
  const valid = await storeAgedWork({ ageDays: 366 });

  const { failures } = await purgeEmployersOf([invalid.driver, valid.driver]);

  expect(failures).toMatchObject([{ employerId: invalid.driver.employerId }]);
  expect(await countStoredWork(invalid.driver)).toEqual(ALL_COUNTS);
  expect(await countStoredWork(valid.driver)).toEqual({});
});

test.each(['driverProgress', 'passwordResetRequests'])(
  'deletes an expired document of %s',
  async collectionName => {
    const id = randomUUID();
    await saveDocument(collectionName, { id, expiresAt: getPastDate(1) });

    await purgeEmployersOf([]);

    expect(await getServerDocument(collectionName, id)).toBeNull();
  },
);

test('finds an employer that has records and no document', async () => {
  const { driver } = await storeAgedWork({ ageDays: 1 });

  expect(await listEmployerIds()).toContain(driver.employerId);
});
