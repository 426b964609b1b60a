/** Each mission holds its own copy, so that a newer template version does not alter it. */
export function buildFormTemplateUpsert(
  missionId,
  { id, name, version, fields },
) {
  return [
    'INSERT OR REPLACE INTO formTemplates (missionId, id, name, version, fields) VALUES (?, ?, ?, ?, ?)',
    [missionId, id, name, version, JSON.stringify(fields)],
  ];
}

/** Lists the copies that their missions still reference. */
export async function listFormTemplates(database) {
  const rows = await database.query(
    `SELECT formTemplates.* FROM formTemplates
     JOIN missions ON missions.id = formTemplates.missionId
       AND missions.formTemplateId = formTemplates.id`,
  );
  return rows.map(row => ({ ...row, fields: JSON.parse(row.fields) }));
}
