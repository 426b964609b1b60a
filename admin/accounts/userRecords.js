import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import {
  findAuthUser,
  getUserReference,
} from '../../functions/src/accounts/account';
import { getDeliveryReference } from '../../functions/src/accounts/deliveryRecords';

// The limit of one Auth lookup.
const LOOKUP_BATCH_SIZE = 100;

async function fetchInBatches(keys, fetchBatch) {
  const results = [];
  for (const batch of chunk(keys, LOOKUP_BATCH_SIZE)) {
    results.push(...(await fetchBatch(batch)));
  }
  return results;
}

/** Returns the Auth users that exist among `identifiers`, each `{ uid }` or `{ email }`. */
export function fetchAuthUsers(identifiers) {
  return fetchInBatches(
    identifiers,
    async batch => (await getAuth().getUsers(batch)).users,
  );
}

export function fetchSnapshots(references) {
  return fetchInBatches(references, batch => getFirestore().getAll(...batch));
}

/** Returns the Auth user with this e-mail address or id, or throws. */
export async function findUser(emailOrId) {
  const identifier = emailOrId.includes('@')
    ? { email: emailOrId.trim().toLowerCase() }
    : { uid: emailOrId };
  const authUser = await findAuthUser(identifier);
  if (!authUser) {
    throw new Error(`No such user: ${emailOrId}`);
  }
  return authUser;
}

/** Returns the snapshot of the user's record, or throws. */
export async function findUserRecord(emailOrId) {
  const { uid } = await findUser(emailOrId);
  const snapshot = await getUserReference(uid).get();
  if (!snapshot.exists) {
    throw new Error(`No user record; run create-user: user=${emailOrId}`);
  }
  return snapshot;
}

/** Returns the employer's users with the state of their login e-mail, ordered by address. */
export async function listUsers(employerId) {
  const { docs } = await getFirestore()
    .collection('users')
    .where('employerId', '==', employerId)
    .get();
  const [authUsers, deliveries] = await Promise.all([
    fetchAuthUsers(docs.map(({ id }) => ({ uid: id }))),
    fetchSnapshots(
      docs.map(({ id }) =>
        getDeliveryReference({ userId: id, kind: 'credentials' }),
      ),
    ),
  ]);
  const authUsersById = keyBy(authUsers, 'uid');
  const users = docs.map((snapshot, index) => ({
    id: snapshot.id,
    email: authUsersById[snapshot.id]?.email ?? null,
    displayName: snapshot.get('displayName'),
    role: snapshot.get('role'),
    disabled: Boolean(
      snapshot.get('disabled') || authUsersById[snapshot.id]?.disabled,
    ),
    deliveryState: deliveries[index].get('state') ?? 'none',
    failureReason: deliveries[index].get('failureReason') ?? null,
  }));
  return sortBy(users, 'email');
}
