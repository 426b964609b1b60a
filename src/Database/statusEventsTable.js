export function buildStatusEventInsert({
  id,
  missionId,
  from,
  to,
  reason,
  at,
  lat,
  lon,
}) {
  return [
    `INSERT INTO statusEvents (id, missionId, "from", "to", reason, at, lat, lon)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, missionId, from, to, reason ?? null, at, lat ?? null, lon ?? null],
  ];
}

export function listStatusEvents(database) {
  return database.query('SELECT * FROM statusEvents ORDER BY rowid');
}
