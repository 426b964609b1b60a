import pLimit from 'p-limit';
import SQLite from 'react-native-sqlite-storage';

const DATABASE_NAME = 'jalon.db';

// On iOS, the default location is excluded from backups. The library mutates this object.
const getOpenOptions = () => ({ name: DATABASE_NAME, location: 'default' });

/**
 * Calls the library's callback API. Its promise API resolves `openDatabase` even when opening
 * fails, and both report failures as strings or plain objects.
 */
function callDriver(startOperation) {
  return new Promise((resolve, reject) =>
    startOperation(resolve, failure =>
      reject(new Error(`SQLite failed: ${failure?.message ?? failure}`)),
    ),
  );
}

export function createDatabase() {
  // The library refuses to close during a statement, and holds one sent after closing for ever.
  const runSerially = pLimit(1);
  let openConnection = null;

  async function getConnection() {
    openConnection ??= await callDriver((onSuccess, onFailure) =>
      SQLite.openDatabase(getOpenOptions(), onSuccess, onFailure),
    );
    return openConnection;
  }

  async function query(sql, params = []) {
    const connection = await getConnection();
    const result = await callDriver((onSuccess, onFailure) =>
      connection.executeSql(sql, params, onSuccess, onFailure),
    );
    return result.rows.raw();
  }

  async function executeBatch(statements) {
    const connection = await getConnection();
    await callDriver((onSuccess, onFailure) =>
      connection.sqlBatch(statements, onSuccess, onFailure),
    );
  }

  async function deleteDatabase() {
    // Opening creates the file: Android reports a missing file and a failed deletion alike.
    const connection = await getConnection();
    openConnection = null;
    await callDriver((onSuccess, onFailure) =>
      connection.close(onSuccess, onFailure),
    );
    await callDriver((onSuccess, onFailure) =>
      SQLite.deleteDatabase(getOpenOptions(), onSuccess, onFailure),
    );
  }

  return {
    query: (sql, params) => runSerially(query, sql, params),
    executeBatch: statements => runSerially(executeBatch, statements),
    deleteDatabase: () => runSerially(deleteDatabase),
  };
}
