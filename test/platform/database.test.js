import { NativeModules } from 'react-native';
import { migrateDatabase } from '../../src/Database/migrateDatabase';
import { MIGRATIONS } from '../../src/Database/migrations';
import { getErrorCode } from '../../src/Domain/errors';
import { createDatabase } from '../../src/Platform/database';

const { SQLite } = NativeModules;
const buildInsert = (id, text) => [
  'INSERT INTO notes VALUES (?, ?)',
  [id, text],
];
const listNotes = () => database.query('SELECT * FROM notes');

let database;

beforeEach(async () => {
  database = createDatabase();
  await database.executeBatch([
    ['CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)', []],
  ]);
});

afterEach(() => database.deleteDatabase());

async function writeBeyondFreeSpace() {
  await database.query('PRAGMA max_page_count = 3');
  await database.executeBatch([
    buildInsert(1, 'before'),
    buildInsert(2, 'x'.repeat(100_000)),
    buildInsert(3, 'after'),
  ]);
}

test('returns the rows that match the parameters', async () => {
  await database.executeBatch([buildInsert(1, 'first'), buildInsert(2, null)]);

  expect(
    await database.query('SELECT * FROM notes WHERE id > ? LIMIT ?', [1, 5]),
  ).toEqual([{ id: 2, text: null }]);
});

test('applies every migration of the app', async () => {
  await migrateDatabase(database);

  expect(await database.query('SELECT * FROM schemaMigrations')).toHaveLength(
    MIGRATIONS.length,
  );
});

test('writes nothing of a batch in which one statement fails', async () => {
  const batch = database.executeBatch([
    buildInsert(1, 'first'),
    buildInsert(1, 'duplicate'),
  ]);

  await expect(batch).rejects.toThrow('UNIQUE constraint failed');
  expect(await listNotes()).toEqual([]);
});

test('reports storageFull although SQLite has already rolled back', async () => {
  expect(await writeBeyondFreeSpace().catch(getErrorCode)).toBe('storageFull');
});

test('accepts the next batch after a full disk', async () => {
  await expect(writeBeyondFreeSpace()).rejects.toThrow();

  await database.executeBatch([buildInsert(4, 'later')]);

  expect(await listNotes()).toEqual([{ id: 4, text: 'later' }]);
});

test('rejects when the native module refuses a whole batch', async () => {
  SQLite.backgroundExecuteSqlBatch.mockImplementationOnce(
    (_batch, _onSuccess, onError) => onError('database not open'),
  );

  await expect(listNotes()).rejects.toThrow('database not open');
});

test('opens an empty database after a deletion', async () => {
  await database.deleteDatabase();

  expect(await database.query('SELECT * FROM sqlite_master')).toEqual([]);
});

test('deletes a database that does not exist', async () => {
  await database.deleteDatabase();

  await expect(database.deleteDatabase()).resolves.toBeUndefined();
});

test('finishes a write before a deletion that was requested during it', async () => {
  const operations = [
    database.executeBatch([buildInsert(1, 'first')]),
    database.deleteDatabase(),
  ];

  expect(await Promise.allSettled(operations)).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
  ]);
});

test('opens again after a failure to open', async () => {
  await database.deleteDatabase();
  SQLite.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    onError("Can't open database."),
  );
  await expect(database.query('SELECT 1')).rejects.toThrow('Could not open');

  expect(await database.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
