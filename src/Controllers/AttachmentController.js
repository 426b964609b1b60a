import uuid from 'react-native-uuid';
import { ATTACHMENT_FORMATS } from '../Domain/attachmentFormats';
import { AppError } from '../Domain/errors';
import { MAX_ATTACHMENT_BYTES } from '../Domain/limits';

export function createAttachmentController(scope, { sync }) {
  const { clock, files } = scope.services;

  /** `storeFile(path)` puts the file in its final location, which happens before its row exists. */
  async function addAttachment({ storeFile, ...fields }) {
    const id = uuid.v4();
    const { mime, extension } = ATTACHMENT_FORMATS[fields.kind];
    const localUri = `media/${id}.${extension}`;
    try {
      const { bytes, sha256 } = await storeFile(localUri);
      if (bytes > MAX_ATTACHMENT_BYTES) {
        throw new AppError(
          'fileTooLarge',
          `Attachment is too large: bytes=${bytes}`,
        );
      }
      return await sync.queue.enqueueRecord('attachments', () => ({
        ...fields,
        id,
        localUri,
        mime,
        bytes,
        sha256,
        createdAt: clock.now(),
      }));
    } catch (error) {
      await files.deleteFile(localUri);
      throw error;
    }
  }

  /** The temporary capture outlives a failed save, so that the driver can try again. */
  async function addCapture({ uri, ...fields }) {
    const storeFile = path => files.importFile(uri, path);
    const attachment = await addAttachment({ ...fields, storeFile });
    scope.runInBackground(() => files.deleteTemporaryFile(uri));
    return attachment;
  }

  function addPhoto({ missionId, uri }) {
    return addCapture({ missionId, kind: 'photo', uri });
  }

  function addVoiceNote({ missionId, uri, durationS }) {
    return addCapture({ missionId, kind: 'voice', uri, durationS });
  }

  function addSignature({ missionId, pngBase64, svgPath, signerName }) {
    const storeFile = path => files.writeBase64(path, pngBase64);
    return addAttachment({
      missionId,
      kind: 'signature',
      svgPath,
      signerName,
      storeFile,
    });
  }

  return { addPhoto, addVoiceNote, addSignature };
}
