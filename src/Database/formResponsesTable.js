export function buildFormResponseInsert(response) {
  return [
    `INSERT INTO formResponses (
      id, missionId, templateId, templateVersion, revision, fields, "values", submittedAt
    ) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      response.id,
      response.missionId,
      response.templateId,
      response.templateVersion,
      response.revision,
      JSON.stringify(response.fields),
      JSON.stringify(response.values),
      response.submittedAt,
    ],
  ];
}

export async function listFormResponses(database) {
  const rows = await database.query(
    'SELECT * FROM formResponses ORDER BY rowid',
  );
  return rows.map(row => ({
    ...row,
    fields: JSON.parse(row.fields),
    values: JSON.parse(row.values),
  }));
}
