import { Timestamp } from 'firebase-admin/firestore';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { attemptDueDeliveries } from '../../functions/src/accounts/delivery';
import { getDeliveryReference } from '../../functions/src/accounts/deliveryRecords';
import { enqueuePasswordReset } from '../../functions/src/accounts/passwordReset';
import { handleUserWrite } from '../../functions/src/accounts/provisioning';
import {
  getUserReference,
  signInWithPassword,
  waitForNextAuthSecond,
} from '../helpers/accountFixtures';
import {
  createHandlerFixture,
  isolateFirestoreProject,
  SMTP_OUTAGE,
} from '../helpers/accountHandlers';
import { createUser } from '../helpers/emulatorFixtures';
import { readPassword, readResetUrl } from '../helpers/mailInbox';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const LOST_ACKNOWLEDGEMENT = {
  stage: 'acknowledgement',
  responseCode: 451,
  message: 'Local error',
};
const UNKNOWN_MAILBOX = {
  stage: 'recipient',
  responseCode: 550,
  message: 'No such mailbox',
};

beforeAll(isolateFirestoreProject);

async function createFailedDelivery(failure) {
  const fixture = await createHandlerFixture();
  fixture.smtpServer.setFailure(failure);
  await fixture.handleCreation();
  fixture.smtpServer.setFailure(null);
  return fixture;
}

describe('after a temporary failure', () => {
  test('the retry sends a working password', async () => {
    const { user, smtpServer, nowMs } = await createFailedDelivery(SMTP_OUTAGE);

    await attemptDueDeliveries(nowMs + MINUTE_MS);

    await expect(
      signInWithPassword(user, readPassword(smtpServer.emails[0])),
    ).resolves.toBeDefined();
  });

  test('nothing is sent before the backoff ends', async () => {
    const { smtpServer, nowMs, handleCreation } =
      await createFailedDelivery(SMTP_OUTAGE);

    await handleCreation();
    await attemptDueDeliveries(nowMs + MINUTE_MS - 1);

    expect(smtpServer.emails).toEqual([]);
  });

  test('the backoff is 1, 5 and 15 minutes, then an hour', async () => {
    const { smtpServer, nowMs, fetchDelivery } =
      await createFailedDelivery(SMTP_OUTAGE);
    smtpServer.setFailure(SMTP_OUTAGE);
    let attemptMs = nowMs;

    for (const expectedDelayMinutes of [1, 5, 15, 60, 60]) {
      attemptMs += expectedDelayMinutes * MINUTE_MS;
      expect((await fetchDelivery()).nextAttemptAt).toBe(attemptMs);
      await attemptDueDeliveries(attemptMs);
    }
  });

  test('the latest of two received e-mails holds the working password', async () => {
    const { user, smtpServer, nowMs } =
      await createFailedDelivery(LOST_ACKNOWLEDGEMENT);

    await attemptDueDeliveries(nowMs + MINUTE_MS);

    await expect(
      signInWithPassword(user, readPassword(smtpServer.emails[1])),
    ).resolves.toBeDefined();
  });

  test('a password that has been used is not replaced', async () => {
    const { user, smtpServer, nowMs, fetchDelivery } =
      await createFailedDelivery(LOST_ACKNOWLEDGEMENT);
    const password = readPassword(smtpServer.emails[0]);
    await waitForNextAuthSecond(user);
    await signInWithPassword(user, password);

    await attemptDueDeliveries(nowMs + MINUTE_MS);

    expect((await fetchDelivery()).state).toBe('cancelled');
    await expect(signInWithPassword(user, password)).resolves.toBeDefined();
  });

  test('a password that the user has chosen is not replaced', async () => {
    const { user, nowMs } = await createFailedDelivery(SMTP_OUTAGE);
    await waitForNextAuthSecond(user);
    await connectAdminApp().auth.updateUser(user.id, {
      password: TEST_PASSWORD,
    });

    await attemptDueDeliveries(nowMs + MINUTE_MS);

    await expect(
      signInWithPassword(user, TEST_PASSWORD),
    ).resolves.toBeDefined();
  });

  test('an attempt that crashed is repeated when its lease ends', async () => {
    const { user, smtpServer, nowMs } = await createFailedDelivery(SMTP_OUTAGE);
    const leaseEndMs = nowMs + 10 * MINUTE_MS;
    await getDeliveryReference({ userId: user.id, kind: 'credentials' }).update(
      {
        state: 'sending',
        passwordSetAt: null,
        nextAttemptAt: Timestamp.fromMillis(leaseEndMs),
      },
    );

    await attemptDueDeliveries(leaseEndMs);

    expect(smtpServer.emails).toHaveLength(1);
  });
});

describe('a rejection', () => {
  test('of the recipient is recorded with its cause and not retried', async () => {
    const { nowMs, fetchDelivery } =
      await createFailedDelivery(UNKNOWN_MAILBOX);

    await attemptDueDeliveries(nowMs + HOUR_MS);

    expect(await fetchDelivery()).toMatchObject({
      state: 'failed',
      failureReason: expect.stringContaining('550 No such mailbox'),
    });
  });

  test('of the SMTP login is retried', async () => {
    const { nowMs, fetchDelivery } = await createFailedDelivery({
      stage: 'login',
      responseCode: 535,
      message: 'Invalid login',
    });

    await attemptDueDeliveries(nowMs + MINUTE_MS);

    expect((await fetchDelivery()).state).toBe('sent');
  });

  test('that quotes the e-mail is stored without the password', async () => {
    const { smtpServer, fetchDelivery } = await createFailedDelivery({
      stage: 'acknowledgement',
      responseCode: 554,
      quotesEmail: true,
    });

    const { failureReason } = await fetchDelivery();

    expect(failureReason).toContain('[redacted]');
    expect(failureReason).not.toContain(readPassword(smtpServer.emails[0]));
  });
});

test('outside the emulator, a server without TLS receives nothing', async () => {
  const { smtpServer, handleCreation, fetchDelivery } =
    await createHandlerFixture();
  delete process.env.FUNCTIONS_EMULATOR;

  await handleCreation();

  expect(smtpServer.emails).toEqual([]);
  expect(await fetchDelivery()).toMatchObject({
    state: 'pending',
    failureReason: expect.stringContaining('STARTTLS'),
  });
});

describe('credentialsRequested', () => {
  test('replaces the password with an e-mailed one', async () => {
    const { user, smtpServer, updateUser } = await createHandlerFixture({
      createUser,
    });

    await updateUser({ credentialsRequested: true });

    await expect(
      signInWithPassword(user, readPassword(smtpServer.emails[0])),
    ).resolves.toBeDefined();
  });

  test('restarts a rejected delivery', async () => {
    const { updateUser, fetchDelivery } =
      await createFailedDelivery(UNKNOWN_MAILBOX);

    await updateUser({ credentialsRequested: true });

    expect(await fetchDelivery()).toMatchObject({
      state: 'sent',
      failureReason: null,
    });
  });

  test('during an attempt is answered when its event is retried', async () => {
    const { user, smtpServer, nowMs, handleCreation } =
      await createHandlerFixture();
    await handleCreation();
    const deliveryReference = getDeliveryReference({
      userId: user.id,
      kind: 'credentials',
    });
    const changes = { credentialsRequested: true };
    const event = {
      userId: user.id,
      before: user,
      after: { ...user, ...changes },
    };
    await deliveryReference.update({ state: 'sending' });
    await getUserReference(user).update(changes);
    await expect(handleUserWrite(event, nowMs)).rejects.toThrow('in progress');
    await deliveryReference.update({ state: 'sent' });

    await handleUserWrite(event, nowMs);

    expect(smtpServer.emails).toHaveLength(2);
  });

  test('sends one e-mail when its event is repeated', async () => {
    const { smtpServer, nowMs, updateUser } = await createHandlerFixture({
      createUser,
    });
    const event = await updateUser({ credentialsRequested: true });

    await handleUserWrite(event, nowMs);

    expect(smtpServer.emails).toHaveLength(1);
  });
});

describe('a password reset', () => {
  test('is retried after an SMTP outage', async () => {
    const { user, smtpServer, nowMs } = await createHandlerFixture({
      createUser,
    });
    await enqueuePasswordReset({ email: user.email }, nowMs);
    smtpServer.setFailure(SMTP_OUTAGE);
    await attemptDueDeliveries(nowMs);
    smtpServer.setFailure(null);

    await attemptDueDeliveries(nowMs + MINUTE_MS);

    expect(readResetUrl(smtpServer.emails[0])).toContain('oobCode=');
  });

  test('is not sent to a disabled user', async () => {
    const { user, smtpServer, nowMs } = await createHandlerFixture({
      createUser,
      user: { disabled: true },
    });
    await enqueuePasswordReset({ email: user.email }, nowMs);

    await attemptDueDeliveries(nowMs);

    expect(smtpServer.emails).toEqual([]);
  });

  test('is accepted again an hour after the limit was reached', async () => {
    const data = { email: 'unknown@example.fr' };
    const nowMs = Date.now();
    await enqueuePasswordReset(data, nowMs);
    await enqueuePasswordReset(data, nowMs);
    await enqueuePasswordReset(data, nowMs);

    await expect(
      enqueuePasswordReset(data, nowMs + HOUR_MS),
    ).resolves.toBeUndefined();
  });
});
