import { createHash, randomUUID } from 'node:crypto';
import {
  getRemoteKey,
  writeMediaFile,
} from '../../functions/src/media/mediaVolume';
import { ATTACHMENT_FORMATS } from '../../src/Domain/attachmentFormats';
import { MEDIA_DIRECTORY } from '../backend/localEnvironment';
import { saveDocument } from './consoleWrites';

// What a driver's phone leaves on the backend, written without a phone. Times are Date objects.

export function saveMissionRecord(collectionName, mission, fields) {
  return saveDocument(collectionName, {
    id: randomUUID(),
    missionId: mission.id,
    driverId: mission.driverId,
    employerId: mission.employerId,
    receivedAt: new Date(),
    ...fields,
  });
}

/** Puts `content` on the media volume and records it as uploaded. */
export async function saveAttachment(mission, { kind, content, ...fields }) {
  const id = randomUUID();
  const remoteKey = getRemoteKey({ id, kind });
  await writeMediaFile(MEDIA_DIRECTORY, remoteKey, content);
  await saveMissionRecord('attachments', mission, {
    id,
    kind,
    remoteKey,
    mime: ATTACHMENT_FORMATS[kind].mime,
    bytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
    durationS: null,
    signerName: null,
    svgPath: null,
    createdAt: new Date(),
    ...fields,
  });
}

export function saveDriverPosition(
  driver,
  { trackingState = 'active', lat, lon, at = new Date() },
) {
  const isActive = trackingState === 'active';
  return saveDocument('driverPositions', {
    id: driver.id,
    driverId: driver.id,
    employerId: driver.employerId,
    trackingState,
    lat: isActive ? lat : null,
    lon: isActive ? lon : null,
    accuracyM: isActive ? 8 : null,
    at,
    receivedAt: at,
  });
}
