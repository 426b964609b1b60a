export async function openSignOutSheet(phone) {
  await phone.openTab('Settings');
  await phone.pressButton(phone.t('signOut.action'));
}

/** Returns, as one text, the preview's database, files, settings and secure storage. */
export function readBrowserStorage({ page }) {
  // Babel's helper for async functions does not exist in the page, so this uses promises.
  return page.evaluate(() => {
    const getResult = request =>
      new Promise(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const readValues = ({ name }) =>
      getResult(indexedDB.open(name)).then(database => {
        const storeName = database.objectStoreNames[0];
        return getResult(
          database.transaction(storeName).objectStore(storeName).getAll(),
        );
      });
    return indexedDB
      .databases()
      .then(databases => Promise.all(databases.map(readValues)))
      .then(valueLists => new Blob(valueLists.flat()).text())
      .then(text => text + JSON.stringify(localStorage));
  });
}
