export function buildExpectedItemsReplacement(missionId, expectedItems) {
  return [
    ['DELETE FROM expectedItems WHERE missionId = ?', [missionId]],
    ...expectedItems.map(({ id, code, label, scannedAt, extra }) => [
      `INSERT OR REPLACE INTO expectedItems (id, missionId, code, label, scannedAt, extra)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [id, missionId, code, label, scannedAt, Number(extra)],
    ]),
  ];
}

export async function listExpectedItems(database) {
  const rows = await database.query(
    'SELECT * FROM expectedItems ORDER BY extra, rowid',
  );
  return rows.map(row => ({ ...row, extra: Boolean(row.extra) }));
}
