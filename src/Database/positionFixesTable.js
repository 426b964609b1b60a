export function buildPositionFixInsert({ id, at }) {
  return ['INSERT INTO positionFixes (id, at) VALUES (?, ?)', [id, at]];
}

export function buildPositionFixesDelete(beforeMs) {
  return ['DELETE FROM positionFixes WHERE at < ?', [beforeMs]];
}

export async function countPositionFixes(database, sinceMs) {
  const [{ fixCount }] = await database.query(
    'SELECT COUNT(*) AS fixCount FROM positionFixes WHERE at >= ?',
    [sinceMs],
  );
  return fixCount;
}

export async function hasQueuedPosition(database) {
  const rows = await database.query(
    "SELECT 1 FROM queueItems WHERE channel = 'positions' LIMIT 1",
  );
  return rows.length > 0;
}
