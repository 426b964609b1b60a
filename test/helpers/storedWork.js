import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { MEDIA_DIRECTORY } from '../../dev/backend/localEnvironment';
import { saveDocument } from '../../dev/seed/consoleWrites';
import {
  saveAttachment,
  saveDriverPosition,
  saveMissionRecord,
} from '../../dev/seed/driverWrites';
import { listDriverDocuments } from './emulatorFixtures';

export const POSITION = { lat: 45.76, lon: 4.84 };

const WORK_COLLECTIONS = [
  'positionFixes',
  'driverPositions',
  'statusEvents',
  'itemScans',
  'formResponses',
  'attachments',
];

/** Stores one of each thing that a phone sends for `mission`. Returns the attachments. */
export async function storeWork(
  mission,
  { receivedAt = new Date(), at = receivedAt } = {},
) {
  const { driverId, employerId } = mission;
  const driver = { id: driverId, employerId };
  await Promise.all([
    saveDocument('positionFixes', {
      id: randomUUID(),
      driverId,
      employerId,
      ...POSITION,
      at,
      receivedAt,
    }),
    saveDriverPosition(driver, { ...POSITION, at: receivedAt }),
    saveMissionRecord('statusEvents', mission, {
      from: 'planned',
      to: 'arrived',
      ...POSITION,
      at,
      receivedAt,
    }),
    saveMissionRecord('itemScans', mission, {
      itemId: randomUUID(),
      code: 'A1',
      extra: false,
      scannedAt: at,
      receivedAt,
    }),
    saveMissionRecord('formResponses', mission, {
      values: { note: 'Done' },
      submittedAt: at,
      receivedAt,
    }),
    ...['photo', 'voice'].map(kind =>
      saveAttachment(mission, {
        kind,
        content: Buffer.from(kind),
        createdAt: at,
        receivedAt,
      }),
    ),
  ]);
  const attachments = await listDriverDocuments('attachments', driver);
  return attachments.filter(({ missionId }) => missionId === mission.id);
}

/** Returns the driver's document count in each collection of `storeWork` that has any. */
export async function countStoredWork(driver) {
  const entries = await Promise.all(
    WORK_COLLECTIONS.map(async name => [
      name,
      (await listDriverDocuments(name, driver)).length,
    ]),
  );
  return Object.fromEntries(entries.filter(([, count]) => count > 0));
}

/** Returns the sorted kinds of the `attachments` whose file is on the media volume. */
export function listStoredFileKinds(attachments) {
  return attachments
    .filter(({ remoteKey }) =>
      existsSync(path.join(MEDIA_DIRECTORY, remoteKey)),
    )
    .map(({ kind }) => kind)
    .sort();
}
