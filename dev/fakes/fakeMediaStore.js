import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ATTACHMENT_FORMATS } from '../../src/Domain/attachmentFormats';
import { AppError } from '../../src/Domain/errors';
import { MAX_ATTACHMENT_BYTES } from '../../src/Domain/limits';

export const SLOW_MODE_DELAY_MS = 10_000;

const ERROR_CODES_BY_MODE = {
  none: null,
  slow: null,
  unreachable: 'offline',
  http500: 'server',
};

function computeSha256(content) {
  return createHash('sha256').update(content).digest('hex');
}

/**
 * A MediaStore that keeps its files in `directory`. `readLocalFile(localUri)` returns the content
 * of a file on the phone, or undefined. Disk access is synchronous, so that a manual clock alone
 * decides when a request ends.
 */
export function createFakeMediaStore({ directory, readLocalFile, clock }) {
  let failureMode = 'none';
  mkdirSync(directory, { recursive: true });

  function readStoredFile(remoteKey) {
    const filePath = path.join(directory, path.basename(remoteKey));
    return existsSync(filePath) ? readFileSync(filePath) : null;
  }

  async function simulateRequest() {
    const errorCode = ERROR_CODES_BY_MODE[failureMode];
    if (errorCode) {
      throw new AppError(
        errorCode,
        `Fake MediaStore failure: mode=${failureMode}`,
      );
    }
    if (failureMode === 'slow') {
      await new Promise(resolve =>
        clock.setTimeout(resolve, SLOW_MODE_DELAY_MS),
      );
    }
  }

  async function upload({ id, kind, localUri, bytes, sha256 }) {
    await simulateRequest();
    if (bytes > MAX_ATTACHMENT_BYTES) {
      throw new AppError('fileTooLarge', `File is too large: bytes=${bytes}`);
    }
    const remoteKey = `${id}.${ATTACHMENT_FORMATS[kind].extension}`;
    const content = readStoredFile(remoteKey) ?? readLocalFile(localUri);
    if (!content) {
      throw new AppError(
        'fileMissing',
        `File does not exist: localUri=${localUri}`,
      );
    }
    if (computeSha256(content) !== sha256) {
      throw new AppError('refused', `SHA-256 mismatch: expected=${sha256}`);
    }
    writeFileSync(path.join(directory, remoteKey), content);
    return remoteKey;
  }

  /** Returns a data URL, which `fetch` and an image can both read without a server. */
  async function getUrl(remoteKey) {
    await simulateRequest();
    const content = readStoredFile(remoteKey);
    if (!content) {
      throw new AppError(
        'refused',
        `File does not exist: remoteKey=${remoteKey}`,
      );
    }
    return `data:application/octet-stream;base64,${content.toString('base64')}`;
  }

  /** `mode` is 'none', 'slow', 'unreachable' or 'http500'. */
  function setFailureMode(mode) {
    if (!(mode in ERROR_CODES_BY_MODE)) {
      throw new Error(`Unknown failure mode: mode=${mode}`);
    }
    failureMode = mode;
  }

  return { upload, getUrl, setFailureMode };
}
