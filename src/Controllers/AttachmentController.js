import uuid from 'react-native-uuid';
import { hasAttachment } from '../Database/attachmentsTable';
import { ATTACHMENT_FORMATS } from '../Domain/attachmentFormats';
import { AppError } from '../Domain/errors';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_PHOTO_COUNT,
  MAX_SIGNER_NAME_LENGTH,
  MAX_SVG_PATH_LENGTH,
  MAX_VOICE_NOTE_DURATION_S,
} from '../Domain/limits';
import { listAttachmentsOfKind } from '../Domain/missionDetails';
import { selectMissionDetails } from '../Redux/missionsSlice';
import { assertMissionOpen } from './missionGuards';
import { getPhotoLimit } from './photoLimit';
import { recordVoice } from './voiceRecording';

function assertWithinLimit({ errorCode, name, value, maxValue }) {
  if (value > maxValue) {
    throw new AppError(
      errorCode,
      `Attachment limit exceeded: ${name}=${value}, maxValue=${maxValue}`,
    );
  }
}

export function createAttachmentController(scope, { sync }) {
  const { clock, database, files, mediaStore } = scope.services;

  // A save can fail after its transaction has committed, so only the table can tell.
  async function deleteUnreferencedFile({ id, localUri }) {
    if (!(await hasAttachment(database, id))) {
      await files.deleteFile(localUri);
    }
  }

  /**
   * `storeFile(path)` puts the file in its final location, which happens before its row exists.
   * `assertAllowed` runs first, and again under the write lock.
   */
  async function addAttachment({ storeFile, assertAllowed, ...fields }) {
    assertAllowed();
    const id = uuid.v4();
    const { mime, extension } = ATTACHMENT_FORMATS[fields.kind];
    const localUri = `media/${id}.${extension}`;
    try {
      const { bytes, sha256 } = await storeFile(localUri);
      assertWithinLimit({
        errorCode: 'fileTooLarge',
        name: 'bytes',
        value: bytes,
        maxValue: MAX_ATTACHMENT_BYTES,
      });
      return await sync.queue.enqueueRecord('attachments', () => {
        assertAllowed();
        const createdAt = clock.now();
        return { ...fields, id, localUri, mime, bytes, sha256, createdAt };
      });
    } catch (error) {
      await scope.runInBackground(() =>
        deleteUnreferencedFile({ id, localUri }),
      );
      throw error;
    }
  }

  function discardCapture(uri) {
    scope.runInBackground(() => files.deleteTemporaryFile(uri));
  }

  /** The temporary capture outlives a failed save, so that the driver can try again. */
  async function addCapture({ uri, ...fields }) {
    const storeFile = path => files.importFile(uri, path);
    const attachment = await addAttachment({ ...fields, storeFile });
    discardCapture(uri);
    return attachment;
  }

  /** `fieldKey` is the form field that the photo is taken for, if any. */
  async function addPhoto({ missionId, uri, fieldKey }) {
    const photoLimit = await getPhotoLimit(scope, { missionId, fieldKey });
    function assertAllowed() {
      const details = selectMissionDetails(scope.getState(), missionId);
      const photoCount = listAttachmentsOfKind(details, 'photo').length + 1;
      assertWithinLimit({
        errorCode:
          photoCount > MAX_PHOTO_COUNT ? 'photoLimitReached' : 'photosReserved',
        name: 'photoCount',
        value: photoCount,
        maxValue: photoLimit,
      });
    }
    return addCapture({ missionId, kind: 'photo', uri, assertAllowed });
  }

  function addVoiceNote({ missionId, uri, durationS }) {
    const assertAllowed = () =>
      assertWithinLimit({
        errorCode: 'recordingFailed',
        name: 'durationS',
        value: durationS,
        maxValue: MAX_VOICE_NOTE_DURATION_S,
      });
    return addCapture({
      missionId,
      kind: 'voice',
      uri,
      durationS,
      assertAllowed,
    });
  }

  function addSignature({ missionId, pngBase64, svgPath, signerName }) {
    function assertAllowed() {
      assertMissionOpen(scope.getState(), missionId);
      assertWithinLimit({
        errorCode: 'textTooLong',
        name: 'signerNameLength',
        value: signerName.length,
        maxValue: MAX_SIGNER_NAME_LENGTH,
      });
      assertWithinLimit({
        errorCode: 'signatureTooLarge',
        name: 'svgPathLength',
        value: svgPath.length,
        maxValue: MAX_SVG_PATH_LENGTH,
      });
    }
    return addAttachment({
      missionId,
      kind: 'signature',
      svgPath,
      signerName,
      storeFile: path => files.writeBase64(path, pngBase64),
      assertAllowed,
    });
  }

  /** Returns the file on this phone or else a new download URL, which expires after a few minutes. */
  async function fetchMediaUri({ localUri, remoteKey }) {
    return localUri ? files.getUri(localUri) : mediaStore.getUrl(remoteKey);
  }

  return {
    addPhoto,
    addVoiceNote,
    addSignature,
    discardCapture,
    fetchMediaUri,
    getPhotoLimit: photoTarget => getPhotoLimit(scope, photoTarget),
    recordVoice: options => recordVoice(scope.services, options),
  };
}
