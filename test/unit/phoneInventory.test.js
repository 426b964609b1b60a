import { migrateDatabase } from '../../src/Database/migrateDatabase';
import { createFakeDevice } from '../fakes/fakeDevice';
import { readInventory } from '../helpers/dataInventory';
import { listTableNames, listUsedStorage } from '../helpers/localStores';
import { startPopulatedApp } from '../helpers/populatedApp';

const listInventoryNames = heading =>
  Object.keys(readInventory(heading)).sort();

test('lists exactly the tables and columns of the phone’s database', async () => {
  const { database } = await createFakeDevice();
  await migrateDatabase(database);

  const columnsByTable = {};
  for (const tableName of await listTableNames(database)) {
    const columns = await database.query(`PRAGMA table_info(${tableName})`);
    columnsByTable[tableName] = columns.map(column => column.name).sort();
  }

  expect(readInventory('Phone database')).toEqual(columnsByTable);
});

// A driver at work never has `otherNames`: they are a manager's, or exist only during a sign-out.
test.each([
  ['Phone database', 'tableNames', ['fleetSummary']],
  ['Phone settings', 'settingKeys', ['isWipePending']],
  ['Phone files', 'directoryNames', []],
])(
  '"%s" lists exactly the %s that a driver fills',
  async (heading, storageName, otherNames) => {
    const { services } = await startPopulatedApp();

    const usedNames = (await listUsedStorage(services))[storageName];

    expect(listInventoryNames(heading)).toEqual(
      [...usedNames, ...otherNames].sort(),
    );
  },
);
