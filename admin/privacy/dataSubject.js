import { FieldPath, getFirestore } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';
import { findAuthUser } from '../../functions/src/accounts/account';
import { documentIdSchema } from '../../src/Domain/documentSchemas';
import { findUser } from '../accounts/userRecords';

/** Replaces the id of every erased driver, so that their records cannot be told apart. */
export const ERASED_DRIVER_ID = 'erased';

/** Each collection that holds data about a user, and the field that names the user. */
export const USER_ID_FIELDS = {
  users: FieldPath.documentId(),
  missions: 'driverId',
  statusEvents: 'driverId',
  itemScans: 'driverId',
  formResponses: 'driverId',
  attachments: 'driverId',
  positionFixes: 'driverId',
  driverPositions: 'driverId',
  driverProgress: 'driverId',
  emailDeliveries: 'userId',
  passwordResetRequests: 'userId',
};

export async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

/**
 * Returns `{ userId, authUser, queries }`, with a query for each collection of USER_ID_FIELDS. An
 * id also finds the data that remains after its login was deleted; `authUser` is then null.
 */
export async function findDataSubject(emailOrId) {
  if (
    emailOrId === ERASED_DRIVER_ID ||
    !documentIdSchema.safeParse(emailOrId).success
  ) {
    throw new Error(`No such user: ${emailOrId}`);
  }
  const authUser = emailOrId.includes('@')
    ? await findUser(emailOrId)
    : await findAuthUser({ uid: emailOrId });
  const userId = authUser?.uid ?? emailOrId;
  const queries = mapValues(USER_ID_FIELDS, (field, collectionName) =>
    getFirestore().collection(collectionName).where(field, '==', userId),
  );

  if (!authUser) {
    const counts = await Promise.all(
      Object.values(queries).map(countDocuments),
    );
    if (sum(counts) === 0) {
      throw new Error(`No such user: ${emailOrId}`);
    }
  }
  return { userId, authUser, queries };
}
