import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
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

    const user = parseAccountDocument(
      userSchema,
      await client.fetchDocument('users', userId),
    );
    if (user.disabled) {
      throw new AppError('accountDisabled', 'User record has disabled=true');
    }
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

  async function signIn({ email, password }) {
    await client.sendPublicRequest(() =>
      signInWithEmailAndPassword(auth, email, password),
    );
  }

  return { signIn, signOut: () => signOut(auth), fetchAccount };
}
