import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { USER_ID_FIELDS } from '../../admin/privacy/dataSubject';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { MEDIA_DIRECTORY } from '../../dev/backend/localEnvironment';
import { saveDocument } from '../../dev/seed/consoleWrites';
import { findAuthUser } from '../../functions/src/accounts/account';
import { runAdminCommand } from '../helpers/adminCommand';
import {
  createDriverDay,
  getServerDocument,
} from '../helpers/emulatorFixtures';
import {
  countStoredWork,
  listStoredFileKinds,
  POSITION,
  storeWork,
} from '../helpers/storedWork';
import { createTemporaryFile } from '../helpers/temporaryFile';
import { waitUntil } from '../helpers/waitUntil';

async function createWorkedDay() {
  const day = await createDriverDay({
    missions: [
      { status: 'completed', items: [{ code: 'A1', label: 'Box' }] },
      { status: 'completed' },
    ],
  });
  return { ...day, attachments: await storeWork(day.missions[0]) };
}

/** Returns the collections in which a document names `user`. */
async function listUserCollectionNames(user) {
  const { firestore } = connectAdminApp();
  const names = await Promise.all(
    Object.entries(USER_ID_FIELDS).map(async ([name, field]) => {
      const { empty } = await firestore
        .collection(name)
        .where(field, '==', user.id)
        .get();
      return empty ? [] : [name];
    }),
  );
  return names.flat();
}

/** Completes `createWorkedDay`, so that every collection of USER_ID_FIELDS names `driver`. */
async function storeServerRecords(driver) {
  await saveDocument('passwordResetRequests', {
    id: randomUUID(),
    userId: driver.id,
  });
  await saveDocument('emailDeliveries', {
    id: randomUUID(),
    userId: driver.id,
  });
  await waitUntil(
    async () =>
      (await listUserCollectionNames(driver)).length ===
      Object.keys(USER_ID_FIELDS).length,
  );
}

function runPrivacyCommand(args, options) {
  return runAdminCommand(args, { variables: { MEDIA_DIRECTORY }, ...options });
}

describe('export-user', () => {
  async function exportUser(user) {
    const siblingPath = await createTemporaryFile('placeholder', '');
    const directory = path.join(path.dirname(siblingPath), 'export');
    await runPrivacyCommand([
      'export-user',
      user.email,
      '--output-directory',
      directory,
    ]);
    const readText = fileName =>
      readFileSync(path.join(directory, fileName), 'utf8');
    return {
      directory,
      readText,
      readJson: name => JSON.parse(readText(`${name}.json`)),
    };
  }

  test('writes the user’s own records and media', async () => {
    const { driver } = await createWorkedDay();
    await createWorkedDay();

    const { directory, readJson, readText } = await exportUser(driver);

    expect(readJson('login')).toMatchObject({ email: driver.email });
    expect(readJson('users')).toMatchObject([
      { displayName: driver.displayName },
    ]);
    expect(readJson('positionFixes')).toMatchObject([
      { ...POSITION, at: expect.stringMatching(/^\d{4}-.+Z$/) },
    ]);
    const fileNames = readdirSync(path.join(directory, 'media'));
    expect(fileNames.map(name => readText(`media/${name}`)).sort()).toEqual([
      'photo',
      'voice',
    ]);
  });

  test('writes every collection that names the user', async () => {
    const { driver } = await createWorkedDay();
    await storeServerRecords(driver);

    const { readJson } = await exportUser(driver);

    expect(
      Object.keys(USER_ID_FIELDS).filter(name => readJson(name).length === 0),
    ).toEqual([]);
  });

  test('writes no credential', async () => {
    const { driver, missions } = await createWorkedDay();

    const { readText } = await exportUser(driver);

    expect(readText('login.json')).not.toMatch(/password/i);
    expect(readText('missions.json')).not.toContain(missions[0].trackingToken);
  });
});

describe('erase-user', () => {
  test('removes the account and every document that names the user', async () => {
    const { driver } = await createWorkedDay();
    await storeServerRecords(driver);

    const { stdout } = await runPrivacyCommand(['erase-user', driver.email], {
      input: 'yes\n',
    });

    expect(stdout).toContain('Deleted: positionFixes (1)');
    expect(await listUserCollectionNames(driver)).toEqual([]);
    expect(await findAuthUser({ uid: driver.id })).toBeNull();
  });

  test('keeps the delivery proofs, without the driver’s id, position or voice', async () => {
    const { driver, missions, attachments } = await createWorkedDay();

    await runPrivacyCommand(['erase-user', driver.id, '--yes']);

    const { docs } = await connectAdminApp()
      .firestore.collection('statusEvents')
      .where('missionId', '==', missions[0].id)
      .get();
    expect(docs[0].data()).toMatchObject({
      driverId: 'erased',
      to: 'arrived',
      lat: null,
      lon: null,
    });
    expect(await getServerDocument('missions', missions[0].id)).toMatchObject({
      driverId: 'erased',
    });
    expect(listStoredFileKinds(attachments)).toEqual(['photo']);
  });

  test('erases by id what remains after the login was deleted', async () => {
    const { driver } = await createWorkedDay();
    await connectAdminApp().auth.deleteUser(driver.id);

    await runPrivacyCommand(['erase-user', driver.id, '--yes']);

    expect(await countStoredWork(driver)).toEqual({});
  });

  test.each([
    ['without confirmation', [], 'Not confirmed'],
    [
      'without the media volume',
      ['--yes', '--media-directory', `${MEDIA_DIRECTORY}-unmounted`],
      'not mounted',
    ],
  ])('changes nothing %s', async (_description, args, expectedMessage) => {
    const { driver } = await createWorkedDay();

    const result = await runPrivacyCommand(['erase-user', driver.id, ...args]);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
    expect(await countStoredWork(driver)).toMatchObject({
      positionFixes: 1,
      attachments: 2,
    });
  });
});

describe('erase-mission', () => {
  test('removes one mission with its records and files, and no other', async () => {
    const { driver, missions, attachments } = await createWorkedDay();
    const otherAttachments = await storeWork(missions[1]);

    await runPrivacyCommand(['erase-mission', missions[0].id], {
      input: 'yes\n',
    });

    expect(await getServerDocument('missions', missions[0].id)).toBeNull();
    expect(
      await getServerDocument('expectedItems', missions[0].items[0].id),
    ).toBeNull();
    expect(await countStoredWork(driver)).toMatchObject({
      statusEvents: 1,
      itemScans: 1,
      formResponses: 1,
      attachments: 2,
    });
    expect(listStoredFileKinds(attachments)).toEqual([]);
    expect(listStoredFileKinds(otherAttachments)).toEqual(['photo', 'voice']);
  });

  test('changes nothing when the answer is no', async () => {
    const { missions } = await createWorkedDay();

    const { stdout } = await runPrivacyCommand(
      ['erase-mission', missions[0].id],
      { input: 'no\n' },
    );

    expect(stdout).toContain('To delete: attachments (2)');
    expect(await getServerDocument('missions', missions[0].id)).not.toBeNull();
  });

  test('rejects an unknown id', async () => {
    const { stderr } = await runPrivacyCommand([
      'erase-mission',
      'unknown-id',
      '--yes',
    ]);

    expect(stderr).toContain('No such mission: unknown-id');
  });
});
