import { MISSION_RECORD_COLLECTIONS } from '../Domain/missionDetails';

const DEPENDENT_TABLES = [
  'expectedItems',
  'formTemplates',
  'formDrafts',
  ...MISSION_RECORD_COLLECTIONS,
];

/** Returns the statements that delete a mission's row and every row that belongs to it. */
export function buildMissionDeletion(missionId) {
  return [
    ...DEPENDENT_TABLES.map(tableName => [
      `DELETE FROM ${tableName} WHERE missionId = ?`,
      [missionId],
    ]),
    ['DELETE FROM missions WHERE id = ?', [missionId]],
  ];
}

export async function listQueuedMissionIds(database) {
  const rows = await database.query(
    'SELECT DISTINCT missionId FROM queueItems WHERE missionId IS NOT NULL',
  );
  return rows.map(row => row.missionId);
}
