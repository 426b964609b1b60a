import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { userSchema } from '../../../src/Domain/documentSchemas';
import { readSnapshot } from '../../../src/Domain/documentSnapshot';

/** Returns the caller's user record. Like the rules, it trusts the claims only while the record agrees. */
export async function requireActiveUser(
  request,
  allowedRoles = ['driver', 'manager'],
) {
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'Request has no ID token');
  }
  const { uid, token } = request.auth;
  const snapshot = await getFirestore().collection('users').doc(uid).get();
  const user = userSchema.safeParse(readSnapshot(snapshot)).data;

  const isActive =
    user &&
    !user.disabled &&
    user.role === token.role &&
    user.employerId === token.employerId;
  if (!isActive || !allowedRoles.includes(user.role)) {
    throw new HttpsError(
      'permission-denied',
      `Caller is not an active ${allowedRoles.join(' or ')}`,
    );
  }
  return user;
}

export function parseArguments(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  }
  return result.data;
}
