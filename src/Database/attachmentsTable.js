/**
 * `localUri` is relative to the app's file directory, which moves on iOS updates. It is null for
 * an attachment that was captured on another phone.
 */
export function buildAttachmentInsert(attachment) {
  return [
    `INSERT INTO attachments (
      id, missionId, kind, localUri, remoteKey, mime, bytes, sha256, durationS, signerName,
      svgPath, createdAt
    ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      attachment.id,
      attachment.missionId,
      attachment.kind,
      attachment.localUri ?? null,
      attachment.remoteKey ?? null,
      attachment.mime,
      attachment.bytes,
      attachment.sha256,
      attachment.durationS ?? null,
      attachment.signerName ?? null,
      attachment.svgPath ?? null,
      attachment.createdAt,
    ],
  ];
}

export function buildRemoteKeyUpdate(attachmentId, remoteKey) {
  return [
    'UPDATE attachments SET remoteKey = ? WHERE id = ?',
    [remoteKey, attachmentId],
  ];
}

export function listAttachments(database) {
  return database.query('SELECT * FROM attachments ORDER BY rowid');
}

export async function hasAttachment(database, attachmentId) {
  const rows = await database.query('SELECT id FROM attachments WHERE id = ?', [
    attachmentId,
  ]);
  return rows.length > 0;
}
