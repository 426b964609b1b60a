export function buildItemScanInsert(scan) {
  return [
    `INSERT INTO itemScans (id, missionId, itemId, code, label, extra, entryMethod, scannedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      scan.id,
      scan.missionId,
      scan.itemId,
      scan.code,
      scan.label,
      Number(scan.extra),
      scan.entryMethod,
      scan.scannedAt,
    ],
  ];
}

export async function listItemScans(database) {
  const rows = await database.query('SELECT * FROM itemScans ORDER BY rowid');
  return rows.map(row => ({ ...row, extra: Boolean(row.extra) }));
}
