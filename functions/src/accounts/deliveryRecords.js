import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { readSnapshot } from '../../../src/Domain/documentSnapshot';

export function getDeliveryCollection() {
  return getFirestore().collection('emailDeliveries');
}

/** A user has at most one delivery of each `kind`: 'credentials' or 'passwordReset'. */
export function getDeliveryReference({ userId, kind }) {
  return getDeliveryCollection().doc(`${userId}-${kind}`);
}

export function readDelivery(snapshot) {
  return snapshot.exists ? readSnapshot(snapshot) : null;
}

/** Returns a delivery that is due at once. */
export function buildPendingDelivery(fields) {
  return {
    state: 'pending',
    attemptCount: 0,
    nextAttemptAt: Timestamp.fromMillis(0),
    sentAt: null,
    failureReason: null,
    ...fields,
  };
}
