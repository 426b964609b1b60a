import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { fetchEmployer } from '../common/employers';
import { fetchAccount } from './account';
import { DELIVERY_KINDS } from './deliveryKinds';
import {
  getDeliveryCollection,
  getDeliveryReference,
  readDelivery,
} from './deliveryRecords';
import { isPermanentRejection, sendEmail } from './smtp';

export const DELIVERY_TIMEOUT_S = 300;

// The lease outlasts the function, so two attempts never overlap.
const LEASE_DURATION_MS = 2 * DELIVERY_TIMEOUT_S * 1000;
const INITIAL_RETRY_DELAYS_MS = [60_000, 300_000, 900_000];
const MAX_RETRY_DELAY_MS = 3_600_000;
const RETRY_BATCH_SIZE = 200;
const RETRY_CONCURRENCY = 5;

function buildUnscheduledState(state, failureReason = null) {
  return { state, failureReason, nextAttemptAt: null };
}

function getStateBeforeAttempt(
  delivery,
  { user, authUser, validationError },
  nowMs,
) {
  if (validationError || user.disabled) {
    return buildUnscheduledState(
      'blocked',
      validationError ?? 'The account is disabled',
    );
  }
  if (DELIVERY_KINDS[delivery.kind].isObsolete(authUser, delivery)) {
    return buildUnscheduledState(
      'cancelled',
      'The user already has a working password',
    );
  }
  return {
    state: 'sending',
    attemptCount: delivery.attemptCount + 1,
    nextAttemptAt: Timestamp.fromMillis(nowMs + LEASE_DURATION_MS),
  };
}

function getStateAfterFailure(error, { attemptCount, nowMs }) {
  if (isPermanentRejection(error)) {
    return buildUnscheduledState(
      'failed',
      `The mail server rejected the e-mail: ${error.message}`,
    );
  }
  const delayMs =
    INITIAL_RETRY_DELAYS_MS[attemptCount - 1] ?? MAX_RETRY_DELAY_MS;
  return {
    state: 'pending',
    failureReason: `The last attempt failed: ${error.message}`,
    nextAttemptAt: Timestamp.fromMillis(nowMs + delayMs),
  };
}

function isDeliveryDue({ state, nextAttemptAt }, nowMs) {
  return (
    state === 'blocked' || (nextAttemptAt !== null && nextAttemptAt <= nowMs)
  );
}

/** Returns `{ attemptCount }` to the one caller that may send, and null to every other. */
function acquireLease(reference, account, nowMs) {
  return getFirestore().runTransaction(async transaction => {
    const delivery = readDelivery(await transaction.get(reference));
    if (!delivery || !isDeliveryDue(delivery, nowMs)) {
      return null;
    }
    const changes = getStateBeforeAttempt(delivery, account, nowMs);
    transaction.update(reference, changes);
    return changes.state === 'sending'
      ? { attemptCount: changes.attemptCount }
      : null;
  });
}

async function sendAccountEmail(kind, { user, authUser }) {
  const employer = await fetchEmployer(user.employerId);
  const { message, secret } = await DELIVERY_KINDS[kind].createEmail({
    email: authUser.email,
    user,
    employer,
  });
  try {
    await sendEmail(message);
  } catch (error) {
    // The error is stored, and a content filter's reply can quote the message.
    error.message = error.message.replaceAll(secret, '[redacted]');
    throw error;
  }
}

/** Makes one attempt if the delivery exists and is due, and records the outcome. */
export async function attemptDelivery({ userId, kind }, nowMs) {
  const reference = getDeliveryReference({ userId, kind });
  const account = await fetchAccount(userId);
  if (!account) {
    await reference.delete();
    return;
  }
  const lease = await acquireLease(reference, account, nowMs);
  if (!lease) {
    return;
  }
  try {
    await sendAccountEmail(kind, account);
  } catch (error) {
    await reference.update(getStateAfterFailure(error, { ...lease, nowMs }));
    return;
  }
  await reference.update({
    ...buildUnscheduledState('sent'),
    sentAt: Timestamp.fromMillis(nowMs),
  });
}

/** Attempts the deliveries whose backoff or lease has ended, oldest first. */
export async function attemptDueDeliveries(nowMs) {
  const { docs } = await getDeliveryCollection()
    .where('nextAttemptAt', '<=', Timestamp.fromMillis(nowMs))
    .orderBy('nextAttemptAt')
    .limit(RETRY_BATCH_SIZE)
    .get();
  await pLimit(RETRY_CONCURRENCY).map(docs, snapshot =>
    attemptDelivery(snapshot.data(), nowMs),
  );
}
