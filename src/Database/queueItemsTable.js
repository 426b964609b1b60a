import { ERROR_RETRY_COUNT } from '../Domain/retryPolicy';

function parseQueueRow(row) {
  return { ...row, record: JSON.parse(row.record) };
}

export function buildQueueItemInsert({ channel, collection, record, bytes }) {
  return [
    `INSERT INTO queueItems (id, channel, collection, missionId, record, bytes)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      record.id,
      channel,
      collection,
      record.missionId ?? null,
      JSON.stringify(record),
      bytes,
    ],
  ];
}

export function buildQueueItemDelete(itemId) {
  return ['DELETE FROM queueItems WHERE id = ?', [itemId]];
}

export function buildLatestPositionDelete() {
  return ["DELETE FROM queueItems WHERE collection = 'driverPositions'", []];
}

export function buildQueueFailureUpdate(failure) {
  return [
    `UPDATE queueItems
     SET retryCount = ?, lastAttemptAt = ?, nextAttemptAt = ?, errorCode = ?, blocksChannel = ?
     WHERE id = ?`,
    [
      failure.retryCount,
      failure.lastAttemptAt,
      failure.nextAttemptAt,
      failure.errorCode,
      Number(failure.blocksChannel),
      failure.id,
    ],
  ];
}

export function buildBackoffReset() {
  return [
    'UPDATE queueItems SET nextAttemptAt = 0 WHERE nextAttemptAt > 0',
    [],
  ];
}

/** Lists, in insertion order, the items that are due and those that block the channel until they are. */
export async function listChannelHead(
  database,
  { channel, nowMs, maxItemCount },
) {
  const rows = await database.query(
    `SELECT * FROM queueItems
     WHERE channel = ? AND (blocksChannel = 1 OR nextAttemptAt <= ? OR lastAttemptAt > ?)
     ORDER BY queueIndex LIMIT ?`,
    [channel, nowMs, nowMs, maxItemCount],
  );
  return rows.map(parseQueueRow);
}

export async function getLatestPositionItem(database) {
  const [row] = await database.query(
    "SELECT * FROM queueItems WHERE collection = 'driverPositions'",
  );
  return row ? parseQueueRow(row) : null;
}

/** Returns the channel's earliest attempt time after `afterMs`, or null. */
export async function getNextAttemptAt(database, { channel, afterMs }) {
  const [{ attemptAt }] = await database.query(
    'SELECT MIN(nextAttemptAt) AS attemptAt FROM queueItems WHERE channel = ? AND nextAttemptAt > ?',
    [channel, afterMs],
  );
  return attemptAt;
}

/** Lists the queued user actions. Positions are not user actions. */
export async function listActionItems(database) {
  const rows = await database.query(
    "SELECT * FROM queueItems WHERE channel <> 'positions' ORDER BY queueIndex",
  );
  return rows.map(parseQueueRow);
}

export async function listActionItemIds(database) {
  const rows = await database.query(
    "SELECT id FROM queueItems WHERE channel <> 'positions'",
  );
  return rows.map(row => row.id);
}

export async function countActionItems(database) {
  const [counts] = await database.query(
    `SELECT COUNT(*) AS pendingCount, COALESCE(SUM(retryCount >= ?), 0) AS errorCount
     FROM queueItems WHERE channel <> 'positions'`,
    [ERROR_RETRY_COUNT],
  );
  return counts;
}

/** Returns the queued position history as one entry, or null when there is none. */
export async function getPositionHistorySummary(database) {
  const [summary] = await database.query(
    `SELECT COUNT(*) AS fixCount, SUM(bytes) AS bytes, MAX(retryCount) AS retryCount,
       MAX(nextAttemptAt) AS nextAttemptAt, MAX(errorCode) AS errorCode
     FROM queueItems WHERE collection = 'positionFixes'`,
  );
  return summary.fixCount > 0 ? summary : null;
}
