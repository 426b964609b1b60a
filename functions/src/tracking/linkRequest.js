import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { documentIdSchema } from '../../../src/Domain/documentSchemas';
import { isClosedStatus } from '../../../src/Domain/missionStatus';
import { parseArguments, requireActiveUser } from '../common/callableGuards';
import { fetchEmployer } from '../common/employers';
import { PUBLIC_FUNCTIONS_URL } from '../common/parameters';
import { ensureTrackingToken } from './trackingToken';
import { isLinkExpired } from './trackingView';

const argumentsSchema = z.strictObject({ missionId: documentIdSchema });

function findRefusalCode(mission, { driver, timeZone }) {
  if (
    mission?.driverId !== driver.id ||
    mission.employerId !== driver.employerId ||
    mission.deleted
  ) {
    return 'trackingLinkRemoved';
  }
  if (isClosedStatus(mission.status)) {
    return 'trackingLinkClosed';
  }
  return isLinkExpired(mission, { timeZone, nowMs: Date.now() })
    ? 'trackingLinkExpired'
    : null;
}

/** Returns `{ url }` for one of the caller's open missions. */
export async function handleLinkRequest(request) {
  const driver = await requireActiveUser(request, ['driver']);
  const { missionId } = parseArguments(argumentsSchema, request.data);
  const [snapshot, { timeZone }] = await Promise.all([
    getFirestore().collection('missions').doc(missionId).get(),
    fetchEmployer(driver.employerId),
  ]);

  const errorCode = findRefusalCode(snapshot.data(), { driver, timeZone });
  if (errorCode) {
    throw new HttpsError(
      'failed-precondition',
      `Mission has no tracking link: missionId=${missionId}, errorCode=${errorCode}`,
      { errorCode },
    );
  }
  const token = encodeURIComponent(await ensureTrackingToken(snapshot));
  return { url: `${PUBLIC_FUNCTIONS_URL.value()}/trackMission?token=${token}` };
}
