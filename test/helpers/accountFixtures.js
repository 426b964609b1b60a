import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { environment } from '../../dev/backend/localEnvironment';
import { connectEmulators } from '../../dev/connectEmulators';
import { buildUser } from '../../dev/seed/builders';
import { saveDocument } from '../../dev/seed/consoleWrites';
import { waitUntil } from './waitUntil';

export function generateEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.fr`;
}

/** Creates a user as a console does: no password and no claims. */
export async function createConsoleUser(employer, overrides) {
  const { email, ...user } = buildUser({ employer, ...overrides });
  await connectAdminApp().auth.createUser({ uid: user.id, email });
  await saveDocument('users', user);
  return { email, ...user };
}

export function getUserReference(user) {
  return connectAdminApp().firestore.collection('users').doc(user.id);
}

export function fetchAuthUser({ email }) {
  return connectAdminApp().auth.getUserByEmail(email);
}

/** Returns the claims of a new session, or rejects with Auth's error. */
export async function signInWithPassword({ email }, password) {
  const { auth } = connectEmulators({ environment, appName: randomUUID() });
  try {
    const { user } = await signInWithEmailAndPassword(auth, email, password);
    return (await user.getIdTokenResult()).claims;
  } finally {
    await deleteApp(auth.app);
  }
}

/** Auth dates password changes and revocations in whole seconds. */
export async function waitForNextAuthSecond(user) {
  const { tokensValidAfterTime } = await fetchAuthUser(user);
  await waitUntil(() => Date.now() >= Date.parse(tokensValidAfterTime) + 1000);
}
