export function buildFormDraftUpsert({ missionId, templateId, inputs }) {
  return [
    'INSERT OR REPLACE INTO formDrafts (missionId, templateId, "values") VALUES (?, ?, ?)',
    [missionId, templateId, JSON.stringify(inputs)],
  ];
}

export function buildFormDraftDelete(missionId) {
  return ['DELETE FROM formDrafts WHERE missionId = ?', [missionId]];
}

/** Returns the draft's inputs by field key, or null when the mission has none for this template. */
export async function getFormDraftInputs(database, { missionId, templateId }) {
  const [row] = await database.query(
    'SELECT "values" FROM formDrafts WHERE missionId = ? AND templateId = ?',
    [missionId, templateId],
  );
  return row ? JSON.parse(row.values) : null;
}
