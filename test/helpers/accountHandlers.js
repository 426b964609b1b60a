import { randomUUID } from 'node:crypto';
import { connectAdminApp } from '../../dev/backend/adminApp';
import {
  FUNCTION_PARAMETERS,
  FUNCTION_SECRETS,
} from '../../dev/backend/functionSettings';
import { handleUserWrite } from '../../functions/src/accounts/provisioning';
import { createConsoleUser, getUserReference } from './accountFixtures';
import { createEmployer, getServerDocument } from './emulatorFixtures';
import { startSmtpServer } from './smtpServer';
import { onTeardown } from './teardown';

export const SMTP_OUTAGE = {
  stage: 'connection',
  responseCode: 421,
  message: 'Service not available',
};

/** Gives the test file its own Firestore project, in which no trigger fires. Auth stays shared. */
export function isolateFirestoreProject() {
  connectAdminApp().firestore.settings({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
  });
}

/** Creates a user and an SMTP server, for a test that calls the account handlers itself. */
export async function createHandlerFixture({
  user: userFields,
  createUser = createConsoleUser,
  onEmail,
} = {}) {
  const { firestore } = connectAdminApp();
  onTeardown(() =>
    firestore.recursiveDelete(firestore.collection('emailDeliveries')),
  );
  const smtpServer = await startSmtpServer({ onEmail });
  Object.assign(process.env, FUNCTION_PARAMETERS, FUNCTION_SECRETS, {
    FUNCTIONS_EMULATOR: 'true',
    SMTP_PORT: String(smtpServer.port),
  });
  const user = await createUser(await createEmployer(), userFields);
  const nowMs = Date.now();

  async function updateUser(changes) {
    const before = await getServerDocument('users', user.id);
    await getUserReference(user).update(changes);
    const event = { userId: user.id, before, after: { ...before, ...changes } };
    await handleUserWrite(event, nowMs);
    return event;
  }

  return {
    user,
    smtpServer,
    nowMs,
    handleCreation: () =>
      handleUserWrite({ userId: user.id, after: user }, nowMs),
    /** Writes `changes`, then handles and returns the event. */
    updateUser,
    fetchDelivery: () =>
      getServerDocument('emailDeliveries', `${user.id}-credentials`),
  };
}
