import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { getUserReference } from './account';
import { getDeliveryReference, readDelivery } from './deliveryRecords';
import { generateInitialPassword } from './initialPassword';

// Auth has no password-change event, but each change moves `tokensValidAfterTime`. The initial
// password is therefore current while that time equals the delivery's `passwordSetAt`.

function getCredentialsReference(userId) {
  return getDeliveryReference({ userId, kind: 'credentials' });
}

function matchesInitialPassword(authUser, delivery) {
  return Date.parse(authUser.tokensValidAfterTime) === delivery?.passwordSetAt;
}

async function checkInitialPassword(userId) {
  const [authUser, snapshot] = await Promise.all([
    getAuth().getUser(userId),
    getCredentialsReference(userId).get(),
  ]);
  return matchesInitialPassword(authUser, readDelivery(snapshot));
}

function savePasswordSetTime({ uid, tokensValidAfterTime }) {
  return getCredentialsReference(uid).update({
    passwordSetAt: Timestamp.fromMillis(Date.parse(tokensValidAfterTime)),
  });
}

// Production redacts `passwordHash`, so the provider list is the only evidence.
export function hasPassword(authUser) {
  return Boolean(
    authUser?.providerData.some(({ providerId }) => providerId === 'password'),
  );
}

/** True when an attempt of `delivery` would replace a password that the user knows. */
export function isPasswordInUse(authUser, delivery) {
  if (!delivery.passwordSetAt) {
    return hasPassword(authUser) && !delivery.replacesPassword;
  }
  const hasSignedIn =
    Date.parse(authUser.metadata.lastSignInTime) > delivery.passwordSetAt;
  return hasSignedIn || !matchesInitialPassword(authUser, delivery);
}

/** Sets a new random password and returns it. */
export async function setInitialPassword(userId) {
  // Written first, so that the retry after a crash may replace a password that was never sent.
  await getCredentialsReference(userId).update({
    replacesPassword: true,
    passwordSetAt: null,
  });
  const password = generateInitialPassword();
  await savePasswordSetTime(await getAuth().updateUser(userId, { password }));
  await getUserReference(userId).update({ hasInitialPassword: true });
  return password;
}

/** A revocation also moves `tokensValidAfterTime`, which must not count as a password change. */
export async function revokeTokens(userId) {
  const hasInitialPassword = await checkInitialPassword(userId);
  await getAuth().revokeRefreshTokens(userId);
  if (hasInitialPassword) {
    await savePasswordSetTime(await getAuth().getUser(userId));
  }
}

/** Clears `hasInitialPassword` once the password has changed, and returns the field's value. */
export async function updatePasswordState(user) {
  const hasInitialPassword = await checkInitialPassword(user.id);
  if (user.hasInitialPassword && !hasInitialPassword) {
    await getUserReference(user.id).update({ hasInitialPassword });
  }
  return { hasInitialPassword };
}
