import { getAuth } from 'firebase-admin/auth';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import pLimit from 'p-limit';
import { getUserReference } from '../../functions/src/accounts/account';
import { hasPassword } from '../../functions/src/accounts/passwordState';
import { fetchAuthUsers, fetchSnapshots } from './userRecords';

const CREATION_CONCURRENCY = 8;

function findConflict({ user, authUser, record, isIdInUse }) {
  if (record && record.employerId !== user.employerId) {
    return {
      fieldName: 'email',
      value: user.email,
      message: 'this account belongs to another employer',
    };
  }
  // Reusing a former user's login would give the role to whoever knows its password, without an e-mail.
  if (!record && hasPassword(authUser)) {
    return {
      fieldName: 'email',
      value: user.email,
      message:
        'this address has a login without a user record; run erase-user first',
    };
  }
  if (user.id && authUser && authUser.uid !== user.id) {
    return {
      fieldName: 'id',
      value: user.id,
      message: `this address already has the id ${authUser.uid}`,
    };
  }
  if (isIdInUse && !authUser) {
    return {
      fieldName: 'id',
      value: user.id,
      message: 'this id belongs to another address',
    };
  }
  return null;
}

/** Compares `users` with the backend. Returns `{ user, authUser, exists, conflict }` for each. */
export async function planUserCreations(users) {
  const givenIds = users.map(({ id }) => id).filter(Boolean);
  const authUsers = await fetchAuthUsers([
    ...users.map(({ email }) => ({ email })),
    ...givenIds.map(uid => ({ uid })),
  ]);
  const snapshots = await fetchSnapshots(
    authUsers.map(({ uid }) => getUserReference(uid)),
  );
  const authUsersByEmail = keyBy(authUsers, 'email');
  const recordsById = new Map(
    snapshots.map(snapshot => [snapshot.id, snapshot.data()]),
  );

  return users.map(user => {
    const authUser = authUsersByEmail[user.email];
    const record = recordsById.get(authUser?.uid);
    const conflict = findConflict({
      user,
      authUser,
      record,
      isIdInUse: recordsById.has(user.id),
    });
    return { user, authUser, exists: Boolean(record), conflict };
  });
}

/**
 * Creates the Auth user, without a name or a password, then the record that starts provisioning.
 * An Auth user left by an interrupted run is reused. Returns the id.
 */
export async function createUser({ user, authUser }) {
  const { uid } =
    authUser ??
    (await getAuth().createUser({ uid: user.id, email: user.email }));
  await getUserReference(uid).create(omit(user, 'id', 'email'));
  return uid;
}

/** Stops at the first failure, once the creations in progress have ended. */
export async function createUsers(plans, onProgress) {
  let createdCount = 0;
  let failure = null;

  await pLimit(CREATION_CONCURRENCY).map(plans, async plan => {
    if (failure) {
      return;
    }
    try {
      await createUser(plan);
      createdCount += 1;
      onProgress(createdCount);
    } catch (error) {
      failure ??= { email: plan.user.email, error };
    }
  });

  if (failure) {
    throw new Error(
      `Import interrupted; run it again to continue: createdCount=${createdCount}, email=${failure.email}, cause=${failure.error.message}`,
    );
  }
}
