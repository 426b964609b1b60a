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
