import times from 'lodash/times';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { updatePasswordState } from '../../functions/src/accounts/passwordState';
import { handleUserWrite } from '../../functions/src/accounts/provisioning';
import {
  fetchAuthUser,
  getUserReference,
  signInWithPassword,
  waitForNextAuthSecond,
} from '../helpers/accountFixtures';
import {
  createHandlerFixture,
  isolateFirestoreProject,
} from '../helpers/accountHandlers';
import { createUser, getServerDocument } from '../helpers/emulatorFixtures';
import { readPassword } from '../helpers/mailInbox';

beforeAll(isolateFirestoreProject);

describe('a new user', () => {
  test('signs in with the e-mailed password and has both claims', async () => {
    const { user, smtpServer, handleCreation } = await createHandlerFixture();

    await handleCreation();

    const password = readPassword(smtpServer.emails[0]);
    expect(await signInWithPassword(user, password)).toMatchObject({
      role: 'driver',
      employerId: user.employerId,
    });
  });

  test('has the password and the claims before the e-mail is accepted', async () => {
    let claims;
    const { user, handleCreation } = await createHandlerFixture({
      onEmail: async email => {
        claims = await signInWithPassword(user, readPassword(email));
      },
    });

    await handleCreation();

    expect(claims).toMatchObject({ role: 'driver' });
  });

  test('has a password that no document contains', async () => {
    const { user, smtpServer, handleCreation, fetchDelivery } =
      await createHandlerFixture();

    await handleCreation();

    const documents = [
      await fetchDelivery(),
      await getServerDocument('users', user.id),
    ];
    expect(documents).toMatchObject([
      { state: 'sent' },
      { hasInitialPassword: true },
    ]);
    expect(JSON.stringify(documents)).not.toContain(
      readPassword(smtpServer.emails[0]),
    );
  });

  test('keeps the password when the event is repeated', async () => {
    const { user, smtpServer, handleCreation } = await createHandlerFixture();
    await handleCreation();

    await handleCreation();

    expect(smtpServer.emails).toHaveLength(1);
    await expect(
      signInWithPassword(user, readPassword(smtpServer.emails[0])),
    ).resolves.toBeDefined();
  });

  test('gets one working e-mail from concurrent events', async () => {
    const { user, smtpServer, handleCreation } = await createHandlerFixture();

    await Promise.all(times(3, handleCreation));

    expect(smtpServer.emails).toHaveLength(1);
    await expect(
      signInWithPassword(user, readPassword(smtpServer.emails[0])),
    ).resolves.toBeDefined();
  });

  test('is the only recipient when the name contains a header', async () => {
    const { user, smtpServer, handleCreation } = await createHandlerFixture({
      user: { displayName: 'Léa" <a@example.fr>,\r\nBcc: b@example.fr' },
    });

    await handleCreation();

    expect(smtpServer.emails[0].recipients).toEqual([user.email]);
  });
});

describe('a user who came with a password', () => {
  test('gets the claims and no e-mail', async () => {
    const { user, smtpServer, handleCreation } = await createHandlerFixture();
    await connectAdminApp().auth.updateUser(user.id, {
      password: TEST_PASSWORD,
    });

    await handleCreation();

    expect(await signInWithPassword(user, TEST_PASSWORD)).toMatchObject({
      role: 'driver',
    });
    expect(smtpServer.emails).toEqual([]);
  });

  test('keeps it when Auth is restored after the record', async () => {
    const { auth } = connectAdminApp();
    const { user, handleCreation, updateUser } = await createHandlerFixture();
    await auth.deleteUser(user.id);
    await handleCreation();
    await auth.createUser({
      uid: user.id,
      email: user.email,
      password: TEST_PASSWORD,
    });

    await updateUser({ badgeNumber: 'TV-1' });

    await expect(
      signInWithPassword(user, TEST_PASSWORD),
    ).resolves.toBeDefined();
  });
});

describe('an invalid record', () => {
  test('gets no claims, and its delivery names the field', async () => {
    const { user, handleCreation, fetchDelivery } = await createHandlerFixture({
      user: { role: 'admin' },
    });

    await handleCreation();

    expect((await fetchAuthUser(user)).customClaims).toBeUndefined();
    expect(await fetchDelivery()).toMatchObject({
      state: 'blocked',
      failureReason: expect.stringContaining('role'),
    });
  });

  test('is provisioned once it is corrected', async () => {
    const { smtpServer, handleCreation, updateUser } =
      await createHandlerFixture({ user: { role: 'admin' } });
    await handleCreation();

    await updateUser({ role: 'manager' });

    expect(smtpServer.emails).toHaveLength(1);
  });

  test('can still be disabled', async () => {
    const { user, updateUser } = await createHandlerFixture({ createUser });

    await updateUser({ role: 'admin', disabled: true });

    expect((await fetchAuthUser(user)).disabled).toBe(true);
  });
});

describe('a change to the record', () => {
  test('updates the role claim', async () => {
    const { user, updateUser } = await createHandlerFixture({ createUser });

    await updateUser({ role: 'manager' });

    expect((await fetchAuthUser(user)).customClaims.role).toBe('manager');
  });

  test('is not undone by a late event', async () => {
    const { user, nowMs, updateUser } = await createHandlerFixture({
      createUser,
    });
    const promotion = await updateUser({ role: 'manager' });
    await updateUser({ role: 'driver' });

    await handleUserWrite(promotion, nowMs);

    expect((await fetchAuthUser(user)).customClaims.role).toBe('driver');
  });

  test('never moves the claims to another employer', async () => {
    const { user, updateUser } = await createHandlerFixture({ createUser });

    await updateUser({ employerId: 'another-employer' });

    expect((await fetchAuthUser(user)).customClaims.employerId).toBe(
      user.employerId,
    );
  });

  test('does not enable a user who was disabled in Auth', async () => {
    const { user, updateUser } = await createHandlerFixture({ createUser });
    await connectAdminApp().auth.updateUser(user.id, { disabled: true });

    await updateUser({ badgeNumber: 'TV-1' });

    expect((await fetchAuthUser(user)).disabled).toBe(true);
  });
});

describe('a departure', () => {
  test('refuses the sign-in of a disabled user', async () => {
    const { user, updateUser } = await createHandlerFixture({ createUser });

    await updateUser({ disabled: true });

    await expect(signInWithPassword(user, TEST_PASSWORD)).rejects.toMatchObject(
      { code: 'auth/user-disabled' },
    );
  });

  test('revokes the tokens of a disabled user', async () => {
    const { user, updateUser } = await createHandlerFixture({ createUser });
    const fetchRevocationMs = async () =>
      Date.parse((await fetchAuthUser(user)).tokensValidAfterTime);
    const previousRevocationMs = await fetchRevocationMs();
    await waitForNextAuthSecond(user);

    await updateUser({ disabled: true });

    expect(await fetchRevocationMs()).toBeGreaterThan(previousRevocationMs);
  });

  test('does not count the revocation as a password change', async () => {
    const { user, handleCreation, updateUser } = await createHandlerFixture();
    await handleCreation();
    await waitForNextAuthSecond(user);

    await updateUser({ disabled: true });
    await updateUser({ disabled: false });

    expect(await updatePasswordState(user)).toEqual({
      hasInitialPassword: true,
    });
  });

  test('holds the e-mail of a disabled user until they are enabled', async () => {
    const { smtpServer, handleCreation, updateUser } =
      await createHandlerFixture({ user: { disabled: true } });
    await handleCreation();
    expect(smtpServer.emails).toEqual([]);

    await updateUser({ disabled: false });

    expect(smtpServer.emails).toHaveLength(1);
  });

  test('removes the claims and the delivery with the record', async () => {
    const { user, nowMs, handleCreation, fetchDelivery } =
      await createHandlerFixture();
    await handleCreation();
    await getUserReference(user).delete();

    await handleUserWrite({ userId: user.id, before: user }, nowMs);

    expect((await fetchAuthUser(user)).customClaims).toEqual({});
    expect(await fetchDelivery()).toBeNull();
  });
});
