import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { removeClaims, synchronizeAuthUser } from './access';
import { getUserReference } from './account';
import { attemptDelivery } from './delivery';
import { DELIVERY_KINDS } from './deliveryKinds';
import {
  buildPendingDelivery,
  getDeliveryReference,
  readDelivery,
} from './deliveryRecords';
import { hasPassword, revokeTokens } from './passwordState';

function isPasswordStateWrite({ before, after }) {
  return (
    Boolean(before && after) &&
    before.hasInitialPassword !== after.hasInitialPassword &&
    isEqual(
      omit(before, 'hasInitialPassword'),
      omit(after, 'hasInitialPassword'),
    )
  );
}

/**
 * Creates the delivery for a user without a password, or restarts it on the console's request.
 * Returns true when the user has a delivery.
 */
function enqueueCredentials(deliveryKey, authUser) {
  const userReference = getUserReference(deliveryKey.userId);
  const deliveryReference = getDeliveryReference(deliveryKey);

  return getFirestore().runTransaction(async transaction => {
    const [userSnapshot, deliverySnapshot] = await transaction.getAll(
      userReference,
      deliveryReference,
    );
    const delivery = readDelivery(deliverySnapshot);
    const isRequested = userSnapshot.get('credentialsRequested') === true;
    // The attempt may use an address that has been corrected since. The error retries the event.
    if (isRequested && delivery?.state === 'sending') {
      throw new Error(
        `credentialsRequested waits for the attempt in progress: userId=${deliveryKey.userId}`,
      );
    }
    const isNewUser = !delivery && !hasPassword(authUser);
    const startsDelivery = isNewUser || isRequested;

    if (isRequested) {
      transaction.update(userReference, {
        credentialsRequested: FieldValue.delete(),
      });
    }
    if (startsDelivery) {
      transaction.set(
        deliveryReference,
        buildPendingDelivery({ ...deliveryKey, replacesPassword: isRequested }),
      );
    }
    return startsDelivery || delivery !== null;
  });
}

async function deprovisionAccount(userId) {
  await removeClaims(userId);
  await Promise.all(
    Object.keys(DELIVERY_KINDS).map(kind =>
      getDeliveryReference({ userId, kind }).delete(),
    ),
  );
}

/** `before` and `after` are the data of users/{userId}, undefined where it does not exist. */
export async function handleUserWrite({ userId, before, after }, nowMs) {
  if (isPasswordStateWrite({ before, after })) {
    return;
  }
  const wasDisabled = before?.disabled === true;
  const isDisabled = after?.disabled === true;

  // An unrelated edit must not enable a user whom the operator disabled in Auth.
  const account = await synchronizeAuthUser(userId, {
    copiesDisabled: wasDisabled || isDisabled,
  });
  if (!account) {
    await deprovisionAccount(userId);
    return;
  }
  // The event decides, so that sessions end even when the account is already enabled again.
  if (isDisabled && !wasDisabled && account.authUser) {
    await revokeTokens(userId);
  }

  const deliveryKey = { userId, kind: 'credentials' };
  const hasDelivery = await enqueueCredentials(deliveryKey, account.authUser);
  if (hasDelivery) {
    await attemptDelivery(deliveryKey, nowMs);
  }
}
