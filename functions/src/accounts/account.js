import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { userSchema } from '../../../src/Domain/documentSchemas';
import { readSnapshot } from '../../../src/Domain/documentSnapshot';

export function getUserReference(userId) {
  return getFirestore().collection('users').doc(userId);
}

/** Returns the Auth user of `{ uid }` or `{ email }`, or null. */
export async function findAuthUser(identifier) {
  const { users } = await getAuth().getUsers([identifier]);
  return users[0] ?? null;
}

function getValidationError(user, authUser) {
  const { error } = userSchema.safeParse(user);
  if (error) {
    const issues = error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    return `Invalid user record: ${issues.join('; ')}`;
  }
  if (!authUser?.email) {
    return `No Auth user with an e-mail address: uid=${user.id}`;
  }
  const claimedEmployerId = authUser.customClaims?.employerId;
  if (claimedEmployerId && claimedEmployerId !== user.employerId) {
    return `employerId cannot change: from=${claimedEmployerId}, to=${user.employerId}`;
  }
  return null;
}

/**
 * Returns `{ user, authUser, validationError }` as they are now, or null without a user record.
 * Events arrive late, repeated and out of order, so their own data is never applied.
 */
export async function fetchAccount(userId) {
  const [snapshot, authUser] = await Promise.all([
    getUserReference(userId).get(),
    findAuthUser({ uid: userId }),
  ]);
  if (!snapshot.exists) {
    return null;
  }
  const user = readSnapshot(snapshot);
  return {
    user,
    authUser,
    validationError: getValidationError(user, authUser),
  };
}
