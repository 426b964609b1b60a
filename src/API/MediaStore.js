import attempt from 'lodash/attempt';
import pick from 'lodash/pick';
import pLimit from 'p-limit';
import { AppError } from '../Domain/errors';
import { runWithTimeout } from './requestTimeout';

export const CONCURRENT_TRANSFER_COUNT = 4;

const UPLOAD_IDLE_TIMEOUT_MS = 30_000;
const SERVER_FIELDS = [
  'id',
  'missionId',
  'kind',
  'mime',
  'bytes',
  'sha256',
  'durationS',
  'signerName',
  'svgPath',
  'createdAt',
];

function getUploadErrorCode(httpStatus) {
  const isTemporary = httpStatus >= 500 || [408, 429].includes(httpStatus);
  return isTemporary ? 'server' : 'refused';
}

export function createMediaStore({ client, files, clock }) {
  const limitTransfers = pLimit(CONCURRENT_TRANSFER_COUNT);

  async function sendFile({ localUri, mime }, uploadUrl, parentSignal) {
    if (!(await files.hasFile(localUri))) {
      throw new AppError(
        'fileMissing',
        `Attachment file does not exist: localUri=${localUri}`,
      );
    }
    const { status, body } = await runWithTimeout(
      ({ signal, restartTimeout }) =>
        files.uploadFile({
          url: uploadUrl,
          path: localUri,
          mime,
          signal,
          onProgress: restartTimeout,
        }),
      { clock, timeoutMs: UPLOAD_IDLE_TIMEOUT_MS, parentSignal },
    );
    if (status !== 200) {
      throw new AppError(
        getUploadErrorCode(status),
        `Upload failed: status=${status}`,
      );
    }
    return attempt(JSON.parse, body);
  }

  /** Resolves with the remote key, and only on an acknowledgement that repeats the file's SHA-256. */
  async function upload(attachment, { signal } = {}) {
    const ticket = await client.callFunction(
      'createUploadUrl',
      pick(attachment, SERVER_FIELDS),
    );
    const acknowledgement =
      ticket.acknowledgement ??
      (await limitTransfers(sendFile, attachment, ticket.uploadUrl, signal));
    if (acknowledgement?.sha256 !== attachment.sha256) {
      throw new AppError(
        'server',
        `Upload was not acknowledged: attachmentId=${attachment.id}`,
      );
    }
    return acknowledgement.remoteKey;
  }

  /** Returns a download URL that expires after a few minutes. */
  async function getUrl(remoteKey) {
    const { url } = await client.callFunction('getMediaUrl', { remoteKey });
    return url;
  }

  return { upload, getUrl };
}
