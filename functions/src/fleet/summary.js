import { getFirestore } from 'firebase-admin/firestore';
import { userSchema } from '../../../src/Domain/documentSchemas';
import { readSnapshot } from '../../../src/Domain/documentSnapshot';
import { buildFleetSummary } from '../../../src/Domain/fleetSummary';
import { getWorkDate } from '../../../src/Domain/workDay';
import { requireActiveUser } from '../common/callableGuards';
import { fetchEmployer } from '../common/employers';
import { listProgressMissions } from './driverProgress';

const driverSchema = userSchema.pick({
  id: true,
  displayName: true,
  disabled: true,
});

async function fetchDocuments(query) {
  return (await query.get()).docs.map(readSnapshot);
}

/** Reads the employer and three documents per driver, however many missions there are. */
export async function computeFleetSummary(employerId, nowMs) {
  const { timeZone } = await fetchEmployer(employerId);
  const queryCollection = collectionName =>
    getFirestore()
      .collection(collectionName)
      .where('employerId', '==', employerId);

  const [users, progressDocuments, positions] = await Promise.all([
    fetchDocuments(
      queryCollection('users')
        .where('role', '==', 'driver')
        .select('displayName', 'disabled'),
    ),
    fetchDocuments(
      queryCollection('driverProgress')
        .where('date', '==', getWorkDate(nowMs, timeZone))
        .select('driverId', 'missions'),
    ),
    fetchDocuments(queryCollection('driverPositions')),
  ]);

  return buildFleetSummary({
    drivers: users.flatMap(user => driverSchema.safeParse(user).data ?? []),
    missions: progressDocuments.flatMap(listProgressMissions),
    positions,
    timeZone,
    nowMs,
  });
}

export async function handleSummaryRequest(request) {
  const manager = await requireActiveUser(request, ['manager']);
  return computeFleetSummary(manager.employerId, Date.now());
}
