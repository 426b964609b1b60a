import { ERROR_RETRY_COUNT, isItemRefused } from '../Domain/retryPolicy';

async function queryItems(database, clauses, params) {
  const rows = await database.query(
    `SELECT * FROM queueItems ${clauses}`,
    params,
  );
  return rows.map(row => ({ ...row, record: JSON.parse(row.record) }));
}

export function buildQueueItemInsert({ channel, collection, record, bytes }) {
  return [
    `INSERT INTO queueItems (id, channel, collection, missionId, record, bytes, blocksChannel)
     VALUES (?, ?, ?, ?, ?, ?, 1)`,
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

/** `queueIndex` is never reused, so a late acknowledgement cannot delete a newer item. */
export function buildQueueItemDelete({ queueIndex }) {
  return ['DELETE FROM queueItems WHERE queueIndex = ?', [queueIndex]];
}

export function buildLatestPositionDelete() {
  return ["DELETE FROM queueItems WHERE collection = 'driverPositions'", []];
}

export function buildQueueFailureUpdate(item) {
  return [
    `UPDATE queueItems SET retryCount = ?, nextAttemptAt = ?, errorCode = ?, blocksChannel = ?
     WHERE queueIndex = ?`,
    [
      item.retryCount,
      item.nextAttemptAt,
      item.errorCode,
      Number(!isItemRefused(item)),
      item.queueIndex,
    ],
  ];
}

export function buildBackoffEnd({ queueIndex }) {
  return [
    'UPDATE queueItems SET nextAttemptAt = 0 WHERE queueIndex = ?',
    [queueIndex],
  ];
}

export function buildBackoffReset() {
  return [
    'UPDATE queueItems SET nextAttemptAt = 0 WHERE nextAttemptAt > 0',
    [],
  ];
}

/** Lists a channel's oldest items that were never refused, including those in backoff. */
export function listChannelHead(database, { channel, maxItemCount }) {
  return queryItems(
    database,
    'WHERE channel = ? AND blocksChannel = 1 ORDER BY queueIndex LIMIT ?',
    [channel, maxItemCount],
  );
}

/** Lists a channel's oldest items that are not in backoff, including refused ones. */
export function listDueItems(database, { channel, maxItemCount }) {
  return queryItems(
    database,
    'WHERE channel = ? AND nextAttemptAt = 0 ORDER BY queueIndex LIMIT ?',
    [channel, maxItemCount],
  );
}

export async function getOldestItem(database, collection) {
  const [item] = await queryItems(
    database,
    'WHERE collection = ? ORDER BY queueIndex LIMIT 1',
    [collection],
  );
  return item ?? null;
}

/** Lists the queued user actions. Positions are not user actions. */
export function listActionItems(database) {
  return queryItems(
    database,
    "WHERE channel <> 'positions' ORDER BY queueIndex",
    [],
  );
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

/** Returns the queued position history as one item, with the state of its oldest fix, or null. */
export async function getPositionHistoryItem(database) {
  const oldestItem = await getOldestItem(database, 'positionFixes');
  const [{ fixCount, bytes }] = await database.query(
    `SELECT COUNT(*) AS fixCount, SUM(bytes) AS bytes
     FROM queueItems WHERE collection = 'positionFixes'`,
  );
  return oldestItem && fixCount > 0
    ? { ...oldestItem, bytes, record: { fixCount } }
    : null;
}
