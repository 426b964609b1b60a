import { FieldPath, getFirestore } from 'firebase-admin/firestore';
import sum from 'lodash/sum';
import { documentIdSchema } from '../../src/Domain/documentSchemas';
import { MISSION_RECORD_COLLECTIONS } from '../../src/Domain/missionDetails';
import { applyRemovals, confirmRemovals, countRemovals } from './erasure';

// The mission goes first, which takes it off the phones, the tracking page and `driverProgress`.
function listMissionRemovals(missionId) {
  const buildDeletion = (name, field) => ({
    name,
    query: getFirestore().collection(name).where(field, '==', missionId),
  });
  return [
    buildDeletion('missions', FieldPath.documentId()),
    ...['expectedItems', ...MISSION_RECORD_COLLECTIONS].map(name =>
      buildDeletion(name, 'missionId'),
    ),
  ];
}

/** Also erases the proofs of a mission whose own document is already deleted. */
export async function runEraseMission(missionId, options) {
  if (!documentIdSchema.safeParse(missionId).success) {
    throw new Error(`Invalid mission id: ${missionId}`);
  }
  const removals = listMissionRemovals(missionId);
  if (sum(await countRemovals(removals)) === 0) {
    throw new Error(`No such mission: ${missionId}`);
  }

  const mission = await getFirestore().doc(`missions/${missionId}`).get();
  const description = mission.exists
    ? `${mission.get('customerName')}, ${mission.get('date')}`
    : 'already deleted';
  console.log(`Mission ${missionId} (${description})`);
  await confirmRemovals(removals, options);
  await applyRemovals(removals, options);
}
