import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { ATTACHMENT_FORMATS } from '../../../src/Domain/attachmentFormats';
import {
  documentIdSchema,
  withDefault,
} from '../../../src/Domain/documentSchemas';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_SIGNER_NAME_LENGTH,
  MAX_SVG_PATH_LENGTH,
  MAX_VOICE_NOTE_DURATION_S,
} from '../../../src/Domain/limits';
import { parseArguments, requireActiveUser } from '../common/callableGuards';
import { createSignedUrl } from '../common/signedUrls';

// The token is checked after the body has arrived, so it must outlast an upload on a slow link.
const UPLOAD_URL_LIFETIME_S = 30 * 60;

const attachmentSchema = z
  .strictObject({
    id: z.guid(),
    missionId: documentIdSchema,
    kind: z.enum(Object.keys(ATTACHMENT_FORMATS)),
    mime: z.string(),
    bytes: z.int().nonnegative(),
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
    durationS: withDefault(z.int().min(0).max(MAX_VOICE_NOTE_DURATION_S), null),
    signerName: withDefault(z.string().max(MAX_SIGNER_NAME_LENGTH), null),
    svgPath: withDefault(z.string().max(MAX_SVG_PATH_LENGTH), null),
    createdAt: z.number().nonnegative(),
  })
  .refine(
    ({ kind, mime }) => mime === ATTACHMENT_FORMATS[kind].mime,
    'mime does not match kind',
  );

/** Creates the record unless it exists, and returns the stored one. */
function registerAttachment({ id, createdAt, ...fields }, driver) {
  const reference = getFirestore().collection('attachments').doc(id);
  return getFirestore().runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) {
      return snapshot.data();
    }
    const record = {
      ...fields,
      createdAt: Timestamp.fromMillis(createdAt),
      remoteKey: null,
      driverId: driver.id,
      employerId: driver.employerId,
      receivedAt: FieldValue.serverTimestamp(),
    };
    transaction.create(reference, record);
    return record;
  });
}

/** Returns `{ uploadUrl }`, or `{ acknowledgement }` when the same file is already stored. */
export async function issueUploadUrl(request) {
  const driver = await requireActiveUser(request, ['driver']);
  const attachment = parseArguments(attachmentSchema, request.data);
  if (attachment.bytes > MAX_ATTACHMENT_BYTES) {
    throw new HttpsError(
      'invalid-argument',
      `File is over 10 MB: bytes=${attachment.bytes}, maxBytes=${MAX_ATTACHMENT_BYTES}`,
      { errorCode: 'fileTooLarge' },
    );
  }

  const { driverId, sha256, remoteKey } = await registerAttachment(
    attachment,
    driver,
  );
  if (driverId !== driver.id || sha256 !== attachment.sha256) {
    throw new HttpsError(
      'already-exists',
      `Attachment id is in use: id=${attachment.id}`,
    );
  }
  if (remoteKey) {
    return { acknowledgement: { remoteKey, sha256 } };
  }
  const uploadUrl = await createSignedUrl({
    functionName: 'uploadMedia',
    subject: attachment.id,
    lifetimeS: UPLOAD_URL_LIFETIME_S,
  });
  return { uploadUrl };
}
