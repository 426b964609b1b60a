import { getFirestore } from 'firebase-admin/firestore';
import {
  documentIdSchema,
  missionSchema,
  userSchema,
} from '../../../src/Domain/documentSchemas';
import { readSnapshot } from '../../../src/Domain/documentSnapshot';
import { isMissionListed } from '../../../src/Domain/missionListing';
import { isClosedStatus } from '../../../src/Domain/missionStatus';
import { createPositionFilter } from '../../../src/Domain/positionFilter';
import { addDays } from '../../../src/Domain/workDay';
import { getVehicle } from '../routing/vehicle';
import { isTrackingToken } from './trackingToken';

const employerMissionSchema = missionSchema.extend({
  employerId: documentIdSchema,
});

/** Leaves out malformed and deleted missions, as the driver's list does. */
async function fetchMissions(query) {
  const { docs } = await query.get();
  return docs
    .map(
      snapshot => employerMissionSchema.safeParse(readSnapshot(snapshot)).data,
    )
    .filter(mission => mission && !mission.deleted);
}

/** Returns null unless `token` names exactly one mission. */
export async function findMissionByToken(token) {
  if (!isTrackingToken(token)) {
    return null;
  }
  const missions = await fetchMissions(
    getFirestore()
      .collection('missions')
      .where('trackingToken', '==', token)
      .limit(2),
  );
  return missions.length === 1 ? missions[0] : null;
}

/** Returns the position of the mission's driver, or null unless it is shared, accurate and recent. */
export async function fetchRecentPosition({ driverId, employerId }, nowMs) {
  const position = readSnapshot(
    await getFirestore().collection('driverPositions').doc(driverId).get(),
  );
  const { lat, lon, accuracyM, trackingState } = position;
  if (
    position.employerId !== employerId ||
    trackingState !== 'active' ||
    typeof lat !== 'number'
  ) {
    return null;
  }
  const positionFilter = createPositionFilter();
  // `at` comes from the phone's clock, which may be ahead.
  positionFilter.acceptFix({
    lat,
    lon,
    accuracyM,
    at: Math.min(position.at, position.receivedAt),
  });
  return positionFilter.getCurrentFix(nowMs);
}

/** Returns the vehicle of the mission's driver, and the missions that are still open on their list. */
export async function fetchOpenRoute({ mission, workDate, nowMs }) {
  const firestore = getFirestore();
  const [userSnapshot, missions] = await Promise.all([
    firestore.collection('users').doc(mission.driverId).get(),
    fetchMissions(
      firestore
        .collection('missions')
        .where('employerId', '==', mission.employerId)
        .where('driverId', '==', mission.driverId)
        .where('date', 'in', [addDays(workDate, -1), workDate]),
    ),
  ]);
  return {
    vehicle: getVehicle(userSchema.parse(readSnapshot(userSnapshot))),
    openMissions: missions.filter(
      other =>
        isMissionListed(other, { workDate, nowMs }) &&
        !isClosedStatus(other.status),
    ),
  };
}
