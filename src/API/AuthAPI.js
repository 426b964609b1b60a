import { signInWithEmailAndPassword } from 'firebase/auth';
import { employerSchema, userSchema } from '../Domain/documentSchemas';
import { AppError } from '../Domain/errors';

function parseAccountDocument(schema, document) {
  const result = schema.safeParse(document);
  if (!result.success) {
    throw new AppError(
      'accountIncomplete',
      `Invalid account document: ${result.error.message}`,
    );
  }
  return result.data;
}

export function createAuthAPI(client) {
  const { auth } = client.firebase;
  let signOutCount = 0;

  function fetchClaims({ forceRefresh }) {
    return client.sendRequest(async authUser => {
      const { claims } = await authUser.getIdTokenResult(forceRefresh);
      return claims;
    });
  }

  /** Returns `{ email, user, employer }` for the signed-in user. */
  async function fetchAccount() {
    const {
      sub: userId,
      email,
      role,
      employerId,
    } = await fetchClaims({ forceRefresh: false });
    if (!role || !employerId) {
      throw new AppError(
        'accountIncomplete',
        'ID token lacks the role or employerId claim',
      );
    }

    const userDocument = await client.fetchDocument('users', userId);
    if (
      userDocument?.employerId !== employerId ||
      userDocument.disabled === true
    ) {
      throw new AppError(
        'accountDisabled',
        'User record is deleted, disabled or has another employerId',
      );
    }
    const user = parseAccountDocument(userSchema, userDocument);
    if (user.role !== role) {
      await fetchClaims({ forceRefresh: true });
    }

    const employerDocument = await client.fetchDocument(
      'employers',
      employerId,
    );
    const employer = parseAccountDocument(
      employerSchema,
      employerDocument ?? { id: employerId },
    );
    return { email, user, employer };
  }

  function signIn({ email, password }) {
    const initialSignOutCount = signOutCount;
    return client.sendPublicRequest(async () => {
      await signInWithEmailAndPassword(auth, email, password);
      // The request cannot be cancelled, and a late response puts a token back in the keychain.
      if (signOutCount !== initialSignOutCount) {
        await auth.signOut();
        throw new AppError('sessionClosed', 'Sign-in ended after a sign-out');
      }
    });
  }

  function signOut() {
    signOutCount += 1;
    return auth.signOut();
  }

  return { signIn, signOut, fetchAccount };
}
