export function listMapTiles(database) {
  return database.query('SELECT tileKey, bytes, downloadedAt FROM mapTiles');
}

export function buildMapTileInsert({ tileKey, bytes, downloadedAt }) {
  return [
    'INSERT OR REPLACE INTO mapTiles (tileKey, bytes, downloadedAt) VALUES (?, ?, ?)',
    [tileKey, bytes, downloadedAt],
  ];
}

export function buildMapTileDelete(tileKey) {
  return ['DELETE FROM mapTiles WHERE tileKey = ?', [tileKey]];
}
