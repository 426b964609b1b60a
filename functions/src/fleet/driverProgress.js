import { createHash } from 'node:crypto';
import { FieldPath, FieldValue, getFirestore } from 'firebase-admin/firestore';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import {
  documentIdSchema,
  missionSchema,
} from '../../../src/Domain/documentSchemas';
import { readSnapshot } from '../../../src/Domain/documentSnapshot';
import {
  isClosedStatus,
  isOngoingStatus,
} from '../../../src/Domain/missionStatus';
import { addDays } from '../../../src/Domain/workDay';

// A `driverProgress` document has one entry for each mission that one driver may have on one date.

const RETENTION_DAYS = 3;

const assignedMissionSchema = missionSchema.extend({
  employerId: documentIdSchema,
});

/**
 * Returns a mission's `entry` and the `documentKeys` of the documents that hold it. A missing,
 * deleted or malformed mission is in none, as it is on no phone.
 */
function getPlacement(missionDocument) {
  const mission = assignedMissionSchema.safeParse(missionDocument).data;
  if (!mission || mission.deleted) {
    return { entry: null, documentKeys: [] };
  }

  const { employerId, driverId, date, status, slotEnd, customerName } = mission;
  // An open mission may still be listed the next day, whose summary reads only its own documents.
  const dates = isClosedStatus(status) ? [date] : [date, addDays(date, 1)];
  return {
    // Firestore returns a string over twice as fast as a map of the same fields.
    entry: JSON.stringify({
      date,
      status,
      slotEnd,
      ...(isOngoingStatus(status) && { customerName }),
    }),
    documentKeys: dates.map(workDate => ({
      employerId,
      driverId,
      date: workDate,
    })),
  };
}

export function listProgressMissions({ driverId, missions }) {
  return Object.values(missions).map(entry => ({
    driverId,
    ...JSON.parse(entry),
  }));
}

/** Sets `fields` and replaces one entry, without reading or changing the other entries. */
function writeEntry(writer, { documentKey, fields, missionId, entry }) {
  const { employerId, driverId, date } = documentKey;
  const documentId = createHash('sha256')
    .update([employerId, driverId, date].join('/'))
    .digest('hex');
  const documentFields = {
    ...fields,
    expiresAt: new Date(addDays(date, RETENTION_DAYS)),
  };
  writer.set(
    getFirestore().collection('driverProgress').doc(documentId),
    { ...documentFields, missions: { [missionId]: entry } },
    {
      mergeFields: [
        ...Object.keys(documentFields),
        new FieldPath('missions', missionId),
      ],
    },
  );
}

/** Adds to `writer`, a transaction or a batch, the writes that turn `previousMission` into `mission`. */
export function writeMissionProgress(writer, { mission, previousMission }) {
  const missionId = mission.id;
  const { entry, documentKeys } = getPlacement(mission);
  const obsoleteKeys = differenceWith(
    getPlacement(previousMission).documentKeys,
    documentKeys,
    isEqual,
  );

  // A removal sets no key field, so that it cannot bring an erased driver's id back.
  for (const documentKey of obsoleteKeys) {
    writeEntry(writer, { documentKey, missionId, entry: FieldValue.delete() });
  }
  for (const documentKey of documentKeys) {
    writeEntry(writer, { documentKey, fields: documentKey, missionId, entry });
  }
}

/**
 * Handles one write to a mission. Events can repeat and arrive in any order, so the entry comes
 * from the mission as it is now, never from `after`. The transaction reads only the mission: the
 * events of a whole route then do not abort each other over their shared document.
 */
export async function applyMissionChange({ before, after }) {
  const previousMission = readSnapshot(before);
  if (
    isEqual(getPlacement(previousMission), getPlacement(readSnapshot(after)))
  ) {
    return;
  }
  await getFirestore().runTransaction(async transaction => {
    const mission = readSnapshot(await transaction.get(after.ref));
    writeMissionProgress(transaction, { mission, previousMission });
  });
}
