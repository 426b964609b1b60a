import { createHash } from 'node:crypto';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { emailSchema } from '../../../src/Domain/credentials';
import { readSnapshot } from '../../../src/Domain/documentSnapshot';
import { parseArguments } from '../common/callableGuards';
import { findAuthUser } from './account';
import { buildPendingDelivery, getDeliveryReference } from './deliveryRecords';

const MAX_REQUEST_COUNT = 3;
const RATE_LIMIT_WINDOW_MS = 3_600_000;

const argumentsSchema = z.strictObject({ email: emailSchema });

function getCounterReference(email) {
  const emailHash = createHash('sha256').update(email).digest('hex');
  return getFirestore().collection('passwordResetRequests').doc(emailHash);
}

function readCounter(snapshot, nowMs) {
  const counter = readSnapshot(snapshot);
  return counter.expiresAt > nowMs
    ? counter
    : { requestCount: 0, expiresAt: nowMs + RATE_LIMIT_WINDOW_MS };
}

/**
 * Counts the request and queues the e-mail, which a trigger sends. Known and unknown addresses
 * take the same round trips, so neither the response nor an SMTP delay reveals an account.
 */
export async function enqueuePasswordReset(data, nowMs) {
  const { email } = parseArguments(argumentsSchema, data);
  const userId = (await findAuthUser({ email }))?.uid ?? null;
  const counterReference = getCounterReference(email);

  await getFirestore().runTransaction(async transaction => {
    const { requestCount, expiresAt } = readCounter(
      await transaction.get(counterReference),
      nowMs,
    );
    if (requestCount >= MAX_REQUEST_COUNT) {
      throw new HttpsError(
        'resource-exhausted',
        `Too many reset requests for this address: maxRequestCount=${MAX_REQUEST_COUNT}`,
        { errorCode: 'tooManyResetRequests' },
      );
    }
    transaction.set(counterReference, {
      userId,
      requestCount: requestCount + 1,
      expiresAt: Timestamp.fromMillis(expiresAt),
    });
    if (userId) {
      const deliveryKey = { userId, kind: 'passwordReset' };
      transaction.set(
        getDeliveryReference(deliveryKey),
        buildPendingDelivery(deliveryKey),
      );
    }
  });
}
