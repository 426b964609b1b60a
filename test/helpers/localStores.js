import uniq from 'lodash/uniq';

export async function listTableNames(database) {
  const rows = await database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  return rows.map(row => row.name);
}

/** Returns, as one text, everything that the fake phone stores. */
export async function readLocalStores({
  database,
  files,
  secureStorage,
  settings,
}) {
  const tableNames = await listTableNames(database);
  return JSON.stringify({
    tables: await Promise.all(
      tableNames.map(name => database.query(`SELECT * FROM ${name}`)),
    ),
    files: [...files.contentsByPath].map(String),
    settings: [...settings.entries],
    keychain: [...secureStorage.entries],
  });
}

/** Returns the sorted names of the tables with a row, the directories with a file, and the settings. */
export async function listUsedStorage({ database, files, settings }) {
  const tableNames = [];
  for (const tableName of await listTableNames(database)) {
    const rows = await database.query(`SELECT 1 FROM ${tableName} LIMIT 1`);
    if (rows.length > 0) {
      tableNames.push(tableName);
    }
  }
  const directoryNames = [...files.contentsByPath.keys()].map(path =>
    path.startsWith('file:') ? 'captures' : path.split('/')[0],
  );
  return {
    tableNames: tableNames.sort(),
    directoryNames: uniq(directoryNames).sort(),
    settingKeys: [...settings.entries.keys()].sort(),
  };
}
