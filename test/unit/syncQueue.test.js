import { SLOW_MODE_DELAY_MS } from '../../dev/fakes/fakeMediaStore';
import {
  REQUEST_TIMEOUT_MS,
  runWithTimeout,
} from '../../src/API/requestTimeout';
import { getErrorCode } from '../../src/Domain/errors';
import { selectPendingCount } from '../../src/Redux/syncSlice';
import { NOTE_TEMPLATE } from '../helpers/driverPhone';
import { createSyncFixture } from '../helpers/syncFixture';

async function createOfflineFixture(options) {
  const fixture = await createSyncFixture(options);
  fixture.network.setConnected(false);
  return fixture;
}

function listCommits(faults) {
  return faults
    .listRequests('commitRecords')
    .map(({ args }) => args[0].entries);
}

async function repeatAction(count, performAction) {
  const results = [];
  for (let index = 0; index < count; index += 1) {
    results.push(await performAction(index));
  }
  return results;
}

/** Makes SQLite fail as on a full disk, in the middle of the transaction. */
function failQueueWrites({ database }, operation) {
  const createTrigger = `CREATE TRIGGER diskFull BEFORE ${operation} ON queueItems
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`;
  return database.executeBatch([[createTrigger, []]]);
}

function throttleCommits({ recordAPI, clock }, { msPerRecord }) {
  const { commitRecords } = recordAPI;
  const commitSlowly = async commit => {
    await new Promise(resolve =>
      clock.setTimeout(resolve, msPerRecord * commit.entries.length),
    );
    return commitRecords(commit);
  };
  recordAPI.commitRecords = commit =>
    runWithTimeout(() => commitSlowly(commit), {
      clock,
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
}

describe('saving an action', () => {
  test('does not wait for a backend that gives no answer', async () => {
    const { phone, faults, mission } = await createSyncFixture();
    faults.setFault('noAnswer');

    await phone.changeStatuses(mission, 'arrived', 'in_progress');

    expect(phone.getMission(mission).status).toBe('in_progress');
  });

  test('stores neither the record nor the status when its queue item cannot be written', async () => {
    const { phone, services, mission } = await createOfflineFixture();
    await failQueueWrites(services, 'INSERT');

    await expect(phone.changeStatuses(mission, 'arrived')).rejects.toThrow();
    await phone.restartApp();

    expect(phone.getMission(mission).status).toBe('planned');
    expect(phone.getDetails(mission).statusEvents).toEqual([]);
  });

  test('reports full storage and stores no row when the photo file cannot be written', async () => {
    const { phone, services, mission } = await createOfflineFixture();
    services.files.importFile = () => Promise.reject(new Error('ENOSPC'));
    await phone.restartApp();

    const errorCode = await phone.addPhoto(mission).catch(getErrorCode);

    expect(errorCode).toBe('storageFull');
    expect(await services.database.query('SELECT id FROM attachments')).toEqual(
      [],
    );
  });

  test('keeps only the temporary capture when the photo row cannot be written', async () => {
    const { phone, services, mission } = await createOfflineFixture();
    await failQueueWrites(services, 'INSERT');

    const errorCode = await phone.addPhoto(mission).catch(getErrorCode);

    expect(errorCode).toBe('storageFull');
    expect([...services.files.contentsByPath.keys()]).toEqual([
      expect.stringMatching('^file:///cache/'),
    ]);
  });

  test('stores a path that does not depend on the documents directory', async () => {
    const { phone, mission } = await createOfflineFixture();

    const { id } = await phone.addPhoto(mission);
    await phone.restartApp();

    const expectedPath = { localUri: `media/${id}.jpg` };
    expect(await phone.listItems()).toMatchObject([{ record: expectedPath }]);
    expect(phone.getDetails(mission).attachments).toMatchObject([expectedPath]);
  });
});

describe('the pending count', () => {
  test('is one per user action, also after a restart', async () => {
    const { phone, mission } = await createOfflineFixture({
      formTemplate: NOTE_TEMPLATE,
    });
    await phone.changeStatuses(mission, 'arrived');
    await phone.addExtraItem(mission);
    await phone.submitForm(mission);
    await phone.addPhoto(mission);
    await phone.addSignature(mission);
    expect(phone.selectState(selectPendingCount)).toBe(5);

    await phone.restartApp();

    expect(phone.selectState(selectPendingCount)).toBe(5);
  });

  test('leaves out positions, which are one entry', async () => {
    const { phone } = await createOfflineFixture();

    await repeatAction(3, () => phone.recordFix());

    expect(phone.selectState(selectPendingCount)).toBe(0);
    expect(await phone.loadQueueContents()).toMatchObject({
      items: [],
      positionHistoryItem: { record: { fixCount: 3 } },
    });
  });
});

describe('the records channel', () => {
  test('sends a backlog in insertion order, in a few commits', async () => {
    const { phone, faults, network, mission } = await createOfflineFixture();
    const scans = await repeatAction(350, () => phone.addExtraItem(mission));

    network.setConnected(true);
    await phone.drainItems();

    const commits = listCommits(faults);
    expect(commits).toHaveLength(2);
    expect(commits.flat().map(entry => entry.id)).toEqual(
      scans.map(scan => scan.id),
    );
  });

  test('holds a later record behind one that is in backoff', async () => {
    const { phone, faults, backend, mission } = await createSyncFixture();
    faults.setFault('http500', ({ name }) => name === 'commitRecords');
    await phone.addExtraItem(mission);
    await phone.drainItems();
    faults.setFault('none');

    await phone.addExtraItem(mission);
    await phone.drainItems();

    expect(backend.listDocuments('itemScans')).toEqual([]);
  });

  test('drains over a link that is too slow for a full batch', async () => {
    const { phone, services, network, clock, mission } =
      await createOfflineFixture();
    await repeatAction(200, () => phone.addExtraItem(mission));
    throttleCommits(services, { msPerRecord: 1000 });

    network.setConnected(true);
    await clock.advanceTime(300_000);

    expect(phone.selectState(selectPendingCount)).toBe(0);
  });

  test('returns to large batches after a series of timeouts', async () => {
    const { phone, faults, clock, mission } = await createSyncFixture();
    faults.setFault('noAnswer');
    await repeatAction(200, () => phone.addExtraItem(mission));
    await clock.advanceTime(300_000);
    faults.requests.length = 0;

    faults.setFault('none');
    await phone.retryNow();

    expect(listCommits(faults).flat()).toHaveLength(200);
    expect(listCommits(faults).length).toBeLessThan(10);
  });

  test('sends an acknowledged record again when it could not leave the queue', async () => {
    const { phone, services, backend, clock, mission } =
      await createSyncFixture();
    await failQueueWrites(services, 'DELETE');
    await phone.addExtraItem(mission);
    await clock.advanceTime(0);
    expect(await phone.listItems()).toMatchObject([{ retryCount: 0 }]);

    await services.database.executeBatch([['DROP TRIGGER diskFull', []]]);
    await clock.advanceTime(60_000);

    expect(await phone.listItems()).toEqual([]);
    expect(backend.listDocuments('itemScans')).toHaveLength(1);
  });
});

describe('the media channel', () => {
  test('starts with the 8 oldest files', async () => {
    const { phone, faults, mediaStore, clock, mission } =
      await createSyncFixture();
    mediaStore.setFailureMode('slow');

    const photos = await repeatAction(10, () => phone.addPhoto(mission));
    await clock.advanceTime(0);

    const uploadIds = faults
      .listRequests('upload')
      .map(({ args }) => args[0].id);
    expect(uploadIds).toEqual(photos.slice(0, 8).map(photo => photo.id));
  });

  test('uploads each file of a backlog once', async () => {
    const { phone, faults, network, mission } = await createOfflineFixture();
    await repeatAction(20, () => phone.addPhoto(mission));

    network.setConnected(true);
    await Promise.all([phone.drainItems(), phone.retryNow()]);

    expect(faults.listRequests('upload')).toHaveLength(20);
  });

  test('never delays a status behind slow photos', async () => {
    const { phone, backend, mediaStore, clock, mission } =
      await createSyncFixture();
    mediaStore.setFailureMode('slow');
    await repeatAction(5, () => phone.addPhoto(mission));

    await phone.changeStatuses(mission, 'arrived');
    await clock.advanceTime(0);

    expect(backend.getDocument('missions', mission.id).status).toBe('arrived');
    expect(phone.selectState(selectPendingCount)).toBe(5);
  });

  test('stores the remote key of an acknowledged file', async () => {
    const { phone, mediaStore, clock, mission } = await createSyncFixture();
    mediaStore.setFailureMode('slow');
    const { id } = await phone.addPhoto(mission);

    await clock.advanceTime(SLOW_MODE_DELAY_MS);
    await phone.restartApp();

    expect(phone.getDetails(mission).attachments).toMatchObject([
      { synced: true, remoteKey: `${id}.jpg` },
    ]);
  });

  test.each([
    ['http500', 'server'],
    ['unreachable', 'offline'],
  ])(
    'keeps the queue item when the upload fails with %s',
    async (mode, errorCode) => {
      const { phone, mediaStore, mission } = await createSyncFixture();
      mediaStore.setFailureMode(mode);

      await phone.addPhoto(mission);
      await phone.drainItems();

      expect(await phone.listItems()).toMatchObject([
        { retryCount: 1, errorCode },
      ]);
    },
  );

  test('uploads the other files when one is missing from the phone', async () => {
    const { phone, services, network, mission } = await createOfflineFixture();
    const [{ id, localUri }] = await repeatAction(6, () =>
      phone.addPhoto(mission),
    );
    await services.files.deleteFile(localUri);

    network.setConnected(true);
    await phone.drainItems();

    expect(await phone.listItems()).toMatchObject([
      { id, errorCode: 'fileMissing' },
    ]);
  });
});

describe('the positions channel', () => {
  test('sends the newest of 960 fixes first, and no other as the latest position', async () => {
    const { phone, faults, backend, network } = await createOfflineFixture();
    await repeatAction(960, index => phone.recordFix({ at: index }));

    network.setConnected(true);
    await phone.drainItems();

    const [firstEntry, ...laterEntries] = listCommits(faults).flat();
    expect(firstEntry).toMatchObject({
      collection: 'driverPositions',
      record: { at: 959 },
    });
    expect(laterEntries.map(entry => entry.collection)).toEqual(
      Array(960).fill('positionFixes'),
    );
    expect(backend.listDocuments('positionFixes')).toHaveLength(960);
  });

  test('keeps a latest position that replaced the one in flight', async () => {
    const { phone, backend, user } = await createSyncFixture();

    await repeatAction(20, index => phone.recordFix({ at: index }));
    await phone.drainItems();

    expect(backend.getDocument('driverPositions', user.id).at).toBe(19);
  });
});
