import { createHash } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { MAX_ATTACHMENT_BYTES } from '../../../src/Domain/limits';
import { MEDIA_DIRECTORY } from '../common/parameters';
import { readSignedSubject } from '../common/signedUrls';
import { getRemoteKey, isVolumeMounted, writeMediaFile } from './mediaVolume';

/** Returns `{ status, error }` when the body is not the declared file, otherwise null. */
function findContentMismatch(
  { content, contentType },
  { bytes, mime, sha256 },
) {
  if (content.length > MAX_ATTACHMENT_BYTES) {
    return {
      status: 413,
      error: `File is over 10 MB: bytes=${content.length}`,
    };
  }
  if (contentType !== mime) {
    return { status: 415, error: `Content-Type mismatch: expected=${mime}` };
  }
  if (content.length !== bytes) {
    return {
      status: 400,
      error: `Size mismatch: expected=${bytes}, actual=${content.length}`,
    };
  }
  if (createHash('sha256').update(content).digest('hex') !== sha256) {
    return { status: 400, error: `SHA-256 mismatch: expected=${sha256}` };
  }
  return null;
}

export async function handleUpload(request, response) {
  if (request.method !== 'PUT') {
    response
      .status(405)
      .set('Allow', 'PUT')
      .json({ error: 'Method must be PUT' });
    return;
  }
  const attachmentId = await readSignedSubject(request, 'uploadMedia');
  if (!attachmentId) {
    response.status(403).json({ error: 'Upload token is invalid or expired' });
    return;
  }
  if (!isVolumeMounted(MEDIA_DIRECTORY.value())) {
    response.status(503).json({ error: 'Media volume is not mounted' });
    return;
  }

  const snapshot = await getFirestore()
    .collection('attachments')
    .doc(attachmentId)
    .get();
  if (!snapshot.exists) {
    response
      .status(404)
      .json({ error: `Attachment does not exist: id=${attachmentId}` });
    return;
  }
  const attachment = snapshot.data();
  const content = request.rawBody ?? Buffer.alloc(0);
  const contentType = request.get('Content-Type');
  const mismatch = findContentMismatch({ content, contentType }, attachment);
  if (mismatch) {
    response.status(mismatch.status).json({ error: mismatch.error });
    return;
  }

  const remoteKey = getRemoteKey({ id: attachmentId, kind: attachment.kind });
  await writeMediaFile(MEDIA_DIRECTORY.value(), remoteKey, content);
  await snapshot.ref.update({ remoteKey });
  response.json({ remoteKey, sha256: attachment.sha256 });
}
