import { clear, createStore, del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../fakes/sqlJsDatabase';
import { PHONE_NAME } from '../previewControls';

const databaseStore = createStore(`${PHONE_NAME}-database`, 'entries');
const settingsStore = createStore(`${PHONE_NAME}-settings`, 'entries');

export async function createFakeDatabase() {
  return createSqlJsDatabase({
    SQL: await initSqlJs({ locateFile: fileName => `/${fileName}` }),
    persistence: {
      read: () => get('jalon.db', databaseStore),
      write: bytes => set('jalon.db', bytes, databaseStore),
      remove: () => clear(databaseStore),
    },
  });
}

export const fakeSettings = {
  getItem: async key => (await get(key, settingsStore)) ?? null,
  setItem: (key, value) => set(key, value, settingsStore),
  removeItem: key => del(key, settingsStore),
  clear: () => clear(settingsStore),
};

/** In a browser, Firebase Auth keeps its token in localStorage, under a key that ends with the app name. */
export const fakeSecureStorage = {
  async clear() {
    Object.keys(localStorage)
      .filter(key => key.startsWith('firebase:') && key.endsWith(PHONE_NAME))
      .forEach(key => localStorage.removeItem(key));
  },
};
