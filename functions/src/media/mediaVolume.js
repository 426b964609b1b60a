import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { ATTACHMENT_FORMATS } from '../../../src/Domain/attachmentFormats';

/** The operator creates this file once. Without it, the directory is the instance's memory. */
export const VOLUME_MARKER_NAME = '.jalon-media-volume';

export function isVolumeMounted(mediaDirectory) {
  return existsSync(path.join(mediaDirectory, VOLUME_MARKER_NAME));
}

/** The two-character prefix keeps each directory small. */
export function getRemoteKey({ id, kind }) {
  return `${id.slice(0, 2)}/${id}.${ATTACHMENT_FORMATS[kind].extension}`;
}

export async function writeMediaFile(mediaDirectory, remoteKey, content) {
  const filePath = path.join(mediaDirectory, remoteKey);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFileAtomic(filePath, content);
}
