import { migrateDatabase } from '../../src/Database/migrateDatabase';
import { selectSession } from '../../src/Redux/sessionSlice';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createSyncFixture } from '../helpers/syncFixture';

const CREATE_NOTES = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('first')",
];
const ADD_AUTHOR = ['ALTER TABLE notes ADD COLUMN author TEXT'];

test('applies only the missing migrations and keeps the rows', async () => {
  const { database } = await createFakeDevice();
  await migrateDatabase(database, [CREATE_NOTES]);

  await migrateDatabase(database, [CREATE_NOTES, ADD_AUTHOR]);

  expect(await database.query('SELECT * FROM notes')).toEqual([
    { text: 'first', author: null },
  ]);
});

test('rolls a failed migration back, so that the next start can apply it', async () => {
  const { database } = await createFakeDevice();
  const failingMigration = [...ADD_AUTHOR, 'INVALID SQL'];
  await expect(
    migrateDatabase(database, [CREATE_NOTES, failingMigration]),
  ).rejects.toThrow();

  await migrateDatabase(database, [CREATE_NOTES, ADD_AUTHOR]);

  expect(await database.query('SELECT author FROM notes')).toEqual([
    { author: null },
  ]);
});

test('an app that is older than its database asks for an update and keeps the queue', async () => {
  const { phone, services, network, mission } = await createSyncFixture();
  network.setConnected(false);
  await phone.addPhoto(mission);
  await services.database.executeBatch([
    ['INSERT INTO schemaMigrations VALUES (1000)', []],
  ]);

  await phone.restartApp();

  expect(phone.selectState(selectSession).startErrorCode).toBe('appOutdated');
  expect(await phone.listItems()).toHaveLength(1);
});
