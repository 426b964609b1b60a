import { Platform } from 'react-native';
import initSqlJs from 'sql.js';

// It outlasts a test, as does the library's own record of open databases.
let databaseFile = null;

// Android's rawQuery binds every parameter as a string, and null as an empty one.
function getBoundParams({ sql, params }) {
  const isRawQuery =
    Platform.OS === 'android' && !/^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql);
  return isRawQuery ? params.map(value => String(value ?? '')) : params;
}

/** The native module of react-native-sqlite-storage, as patched, on sql.js. */
export function createNativeSqlite() {
  function executeStatement(statement) {
    try {
      const rows = [];
      databaseFile.each(statement.sql, getBoundParams(statement), row =>
        rows.push({ ...row }),
      );
      return { type: 'success', result: { rows } };
    } catch ({ message }) {
      return { type: 'error', result: { message } };
    }
  }

  function executeBatch({ executes }, onSuccess) {
    const outcomes = [];
    for (const statement of executes) {
      const lastOutcome = outcomes.at(-1);
      outcomes.push(
        lastOutcome?.type === 'error'
          ? lastOutcome
          : executeStatement(statement),
      );
    }
    setImmediate(onSuccess, outcomes);
  }

  return {
    open: jest.fn(async (_options, onSuccess) => {
      const SQL = await initSqlJs();
      databaseFile ??= new SQL.Database();
      onSuccess('Database opened');
    }),
    backgroundExecuteSqlBatch: jest.fn(executeBatch),
    close: (_options, onSuccess) => onSuccess('DB closed'),
    delete(_options, onSuccess, onError) {
      if (databaseFile) {
        databaseFile = null;
        onSuccess('DB deleted');
      } else {
        onError("couldn't delete database");
      }
    },
  };
}
