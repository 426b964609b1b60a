import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { parseArguments, requireActiveUser } from '../common/callableGuards';
import { MEDIA_DIRECTORY } from '../common/parameters';
import { createSignedUrl, readSignedSubject } from '../common/signedUrls';

const DOWNLOAD_URL_LIFETIME_S = 5 * 60;
const DOWNLOAD_HEADERS = {
  'Cache-Control': 'private, no-store',
  'Content-Security-Policy': "default-src 'none'",
  'X-Content-Type-Options': 'nosniff',
};

const argumentsSchema = z.strictObject({
  remoteKey: z.string().min(1).max(100),
});

export async function issueDownloadUrl(request) {
  const user = await requireActiveUser(request);
  const { remoteKey } = parseArguments(argumentsSchema, request.data);
  const { docs } = await getFirestore()
    .collection('attachments')
    .where('remoteKey', '==', remoteKey)
    .limit(1)
    .get();

  const attachment = docs[0]?.data();
  const canRead =
    attachment?.employerId === user.employerId &&
    (user.role === 'manager' || attachment.driverId === user.id);
  if (!canRead) {
    throw new HttpsError(
      'permission-denied',
      'File does not exist or belongs to another user',
    );
  }
  const url = await createSignedUrl({
    functionName: 'downloadMedia',
    subject: remoteKey,
    lifetimeS: DOWNLOAD_URL_LIFETIME_S,
  });
  return { url };
}

export async function handleDownload(request, response) {
  const remoteKey = await readSignedSubject(request, 'downloadMedia');
  if (!remoteKey) {
    response
      .status(403)
      .json({ error: 'Download token is invalid or expired' });
    return;
  }
  // sendFile answers range requests, which iOS needs to play audio.
  const sendOptions = {
    root: MEDIA_DIRECTORY.value(),
    headers: DOWNLOAD_HEADERS,
  };
  response.sendFile(remoteKey, sendOptions, error => {
    if (error && !response.headersSent) {
      response.status(404).json({ error: 'File is not on the media volume' });
    }
  });
}
