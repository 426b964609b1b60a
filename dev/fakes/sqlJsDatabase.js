import pLimit from 'p-limit';

/**
 * The `database` service on sql.js, which is SQLite compiled to WebAssembly. `persistence`, when
 * given, has `read()`, `write(bytes)` and `remove()`, and holds the database between runs.
 */
export function createSqlJsDatabase({ SQL, persistence }) {
  const runSerially = pLimit(1);
  let connection = null;

  async function getConnection() {
    connection ??= new SQL.Database(await persistence?.read());
    return connection;
  }

  async function query(sql, params = []) {
    const rows = [];
    (await getConnection()).each(sql, params, row => rows.push({ ...row }));
    return rows;
  }

  async function executeBatch(statements) {
    const database = await getConnection();
    database.run('BEGIN');
    try {
      statements.forEach(([sql, params]) => database.run(sql, params));
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
    database.run('COMMIT');
    await persistence?.write(database.export());
  }

  async function deleteDatabase() {
    connection?.close();
    connection = null;
    await persistence?.remove();
  }

  return {
    query: (sql, params) => runSerially(query, sql, params),
    executeBatch: statements => runSerially(executeBatch, statements),
    deleteDatabase: () => runSerially(deleteDatabase),
  };
}
