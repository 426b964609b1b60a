import { getFirestore } from 'firebase-admin/firestore';
import union from 'lodash/union';
import { employerSchema } from '../../../src/Domain/documentSchemas';
import { MISSION_RECORD_COLLECTIONS } from '../../../src/Domain/missionDetails';
import { applyRemoval } from './removal';

const DAY_MS = 24 * 60 * 60_000;
const POSITION_COLLECTIONS = ['positionFixes', 'driverPositions'];

// Their TTL policies normally come first. The purge covers a project that has none.
const EXPIRING_COLLECTIONS = ['driverProgress', 'passwordResetRequests'];

// A mistake in another field of the employer must not suspend the purge.
const retentionSchema = employerSchema.pick({
  positionRetentionDays: true,
  proofRetentionDays: true,
});

async function listCollectionEmployerIds(collectionName) {
  const query = getFirestore()
    .collection(collectionName)
    .orderBy('employerId')
    .select('employerId')
    .limit(1);
  const employerIds = [];
  let { docs } = await query.get();
  while (docs.length > 0) {
    employerIds.push(docs[0].get('employerId'));
    ({ docs } = await query.startAfter(employerIds.at(-1)).get());
  }
  return employerIds;
}

/** Reads the ids from the records themselves, because an employer's document is optional. */
export async function listEmployerIds() {
  const collections = [...POSITION_COLLECTIONS, ...MISSION_RECORD_COLLECTIONS];
  const idLists = await Promise.all(collections.map(listCollectionEmployerIds));
  return union(...idLists);
}

// A period such as 999999 days would reach before the earliest Firestore timestamp.
function getCutoffDate(nowMs, retentionDays) {
  return new Date(Math.max(0, nowMs - retentionDays * DAY_MS));
}

async function listEmployerRemovals(employerId, nowMs) {
  const firestore = getFirestore();
  const employer = await firestore
    .collection('employers')
    .doc(employerId)
    .get();
  const { data: periods, error } = retentionSchema.safeParse(
    employer.data() ?? {},
  );
  if (error) {
    throw new Error(
      `Retention period is not a positive integer: field=${error.issues[0].path}`,
    );
  }
  const { positionRetentionDays, proofRetentionDays } = periods;
  const queryExpired = (collectionName, retentionDays) =>
    firestore
      .collection(collectionName)
      .where('employerId', '==', employerId)
      .where('receivedAt', '<', getCutoffDate(nowMs, retentionDays));

  return [
    ...POSITION_COLLECTIONS.map(name => ({
      name,
      query: queryExpired(name, positionRetentionDays),
    })),
    {
      name: 'statusEventCoordinates',
      // A null latitude is outside the range, so events cleared on earlier days are not read again.
      query: queryExpired('statusEvents', positionRetentionDays)
        .where('lat', '>=', -90)
        .orderBy('lat')
        .orderBy('receivedAt'),
      changes: { lat: null, lon: null },
    },
    ...MISSION_RECORD_COLLECTIONS.map(name => ({
      name,
      query: queryExpired(name, proofRetentionDays),
    })),
  ];
}

function listExpiryRemovals(nowMs) {
  return EXPIRING_COLLECTIONS.map(name => ({
    name,
    query: getFirestore()
      .collection(name)
      .where('expiresAt', '<', new Date(nowMs)),
  }));
}

/**
 * Removes what has outlived its retention period at `nowMs`. Returns the `counts` by name and the
 * `failures`, each `{ employerId, message }`: one employer's failure does not hold back the others.
 */
export async function runPurge({ employerIds, nowMs, mediaDirectory }) {
  const counts = {};
  const failures = [];

  async function applyRemovals(removals) {
    for (const removal of removals) {
      const documentCount = await applyRemoval(removal, mediaDirectory);
      counts[removal.name] = (counts[removal.name] ?? 0) + documentCount;
    }
  }

  for (const employerId of employerIds) {
    try {
      await applyRemovals(await listEmployerRemovals(employerId, nowMs));
    } catch (error) {
      failures.push({ employerId, message: error.message });
    }
  }
  await applyRemovals(listExpiryRemovals(nowMs));
  return { counts, failures };
}
