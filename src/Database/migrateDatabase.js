import { AppError } from '../Domain/errors';
import { MIGRATIONS } from './migrations';

/** Applies each missing migration in its own transaction. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  await database.executeBatch([
    [
      'CREATE TABLE IF NOT EXISTS schemaMigrations (version INTEGER PRIMARY KEY)',
      [],
    ],
  ]);
  const [{ storedVersion }] = await database.query(
    'SELECT COALESCE(MAX(version), 0) AS storedVersion FROM schemaMigrations',
  );
  if (storedVersion > migrations.length) {
    throw new AppError(
      'appOutdated',
      `Database is newer than the app: storedVersion=${storedVersion}, supportedVersion=${migrations.length}`,
    );
  }

  for (
    let version = storedVersion + 1;
    version <= migrations.length;
    version += 1
  ) {
    await database.executeBatch([
      ...migrations[version - 1].map(sql => [sql, []]),
      ['INSERT INTO schemaMigrations (version) VALUES (?)', [version]],
    ]);
  }
}
