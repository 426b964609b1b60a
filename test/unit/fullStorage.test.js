import { getErrorCode } from '../../src/Domain/errors';
import { createOfflineFixture } from '../helpers/queueFixture';
import { createSyncFixture } from '../helpers/syncFixture';

/** Makes SQLite fail as on a full disk, in the middle of the transaction. */
function failQueueWrites({ database }, operation) {
  const createTrigger = `CREATE TRIGGER diskFull BEFORE ${operation} ON queueItems
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`;
  return database.executeBatch([[createTrigger, []]]);
}

function restoreQueueWrites({ database }) {
  return database.executeBatch([['DROP TRIGGER diskFull', []]]);
}

describe('saving an action', () => {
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
});

describe('once storage is freed', () => {
  test.each([
    ['foreground', true],
    ['background', false],
  ])(
    'an acknowledged record leaves the queue in the %s',
    async (_name, isActive) => {
      const { phone, services, backend, clock, mission } =
        await createSyncFixture();
      await failQueueWrites(services, 'DELETE');
      await phone.addExtraItem(mission);
      services.appState.setActive(isActive);
      await clock.advanceTime(0);
      expect(await phone.listItems()).toMatchObject([{ retryCount: 0 }]);

      await restoreQueueWrites(services);
      await clock.advanceTime(60_000);

      expect(await phone.listItems()).toEqual([]);
      expect(backend.listDocuments('itemScans')).toHaveLength(1);
    },
  );

  test.each([
    ['its timer', ({ clock }) => clock.advanceTime(5000)],
    ['a restart', ({ phone }) => phone.restartApp()],
  ])(
    'a record is sent although %s could not end its backoff',
    async (_name, endBackoff) => {
      const { phone, services, faults, clock, mission } =
        await createSyncFixture();
      faults.setFault('http500', ({ name }) => name === 'commitRecords');
      await phone.addExtraItem(mission);
      await phone.drainItems();
      faults.setFault('none');
      await failQueueWrites(services, 'UPDATE');
      await endBackoff({ phone, clock });
      await clock.advanceTime(0);

      await restoreQueueWrites(services);
      await clock.advanceTime(60_000);

      expect(await phone.listItems()).toEqual([]);
    },
  );
});
