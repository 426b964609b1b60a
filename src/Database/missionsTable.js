export function buildMissionUpsert(mission) {
  return [
    `INSERT OR REPLACE INTO missions (
      id, driverId, date, sequence, customerName, customerPhone, address, lat, lon, slotStart,
      slotEnd, instructions, formTemplateId, signatureRequired, status, statusReason,
      trackingToken, deleted, updatedAt
    ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      mission.id,
      mission.driverId,
      mission.date,
      mission.sequence,
      mission.customerName,
      mission.customerPhone,
      mission.address,
      mission.lat,
      mission.lon,
      mission.slotStart,
      mission.slotEnd,
      mission.instructions,
      mission.formTemplateId,
      Number(mission.signatureRequired),
      mission.status,
      mission.statusReason,
      mission.trackingToken,
      Number(mission.deleted),
      mission.updatedAt,
    ],
  ];
}

export function buildMissionStatusUpdate({ missionId, to, reason }) {
  return [
    'UPDATE missions SET status = ?, statusReason = ? WHERE id = ?',
    [to, reason, missionId],
  ];
}

/** The row stays, so that work captured for a removed mission keeps its context. */
export function buildMissionRemoval(missionId) {
  return ['UPDATE missions SET deleted = 1 WHERE id = ?', [missionId]];
}

export async function listMissions(database) {
  const rows = await database.query('SELECT * FROM missions');
  return rows.map(row => ({
    ...row,
    signatureRequired: Boolean(row.signatureRequired),
    deleted: Boolean(row.deleted),
  }));
}
