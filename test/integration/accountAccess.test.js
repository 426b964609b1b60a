import { createUserWithEmailAndPassword } from 'firebase/auth';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import {
  selectAccessErrorCode,
  selectAccount,
} from '../../src/Redux/sessionSlice';
import {
  createConsoleUser,
  fetchAuthUser,
  generateEmailAddress,
  getUserReference,
  signInWithPassword,
  waitForNextAuthSecond,
} from '../helpers/accountFixtures';
import {
  createEmulatorServices,
  signInOnEmulators,
} from '../helpers/emulatorApp';
import {
  createDriverDay,
  createEmployer,
  createUser,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';
import { submitResetLink, waitForEmail } from '../helpers/mailInbox';
import { startApp } from '../helpers/startApp';
import { waitUntil } from '../helpers/waitUntil';

const NEW_PASSWORD = 'quatre mots de passe';

async function requestResetEmail(user, options) {
  const { accountAPI } = await createEmulatorServices();
  await accountAPI.requestPasswordReset(user.email);
  return waitForEmail(user.email, options);
}

test("refuses a sign-up through Auth's public API", async () => {
  const { firebase } = await createEmulatorServices();

  await expect(
    createUserWithEmailAndPassword(
      firebase.auth,
      generateEmailAddress(),
      NEW_PASSWORD,
    ),
  ).rejects.toThrow('Accounts are created by the employer');
});

test('refuses the sign-in of an account without a role', async () => {
  const email = generateEmailAddress();
  await connectAdminApp().auth.createUser({ email, password: TEST_PASSWORD });

  await expect(signInOnEmulators({ email })).rejects.toMatchObject({
    code: 'accountIncomplete',
  });
});

test('a refused sign-in leaves no Auth user on the phone', async () => {
  const email = generateEmailAddress();
  await connectAdminApp().auth.createUser({ email, password: TEST_PASSWORD });
  const { session, services } = await startApp(await createEmulatorServices());

  await Promise.allSettled([
    session.signIn({ email, password: TEST_PASSWORD }),
  ]);

  expect(services.firebase.auth.currentUser).toBeNull();
});

test('a sign-in response that arrives after a sign-out leaves no Auth user on the phone', async () => {
  const { email } = await createUser(await createEmployer());
  const { authAPI, firebase } = await createEmulatorServices();

  await Promise.allSettled([
    authAPI.signIn({ email, password: TEST_PASSWORD }),
    authAPI.signOut(),
  ]);

  expect(firebase.auth.currentUser).toBeNull();
});

test.each([
  ['deleted', reference => reference.delete()],
  [
    'moved to another employer',
    reference => reference.update({ employerId: 'another-employer' }),
  ],
])(
  'a signed-in phone reports accountDisabled once its record is %s',
  async (_description, writeRecord) => {
    const driver = await createUser(await createEmployer());
    const { controllers, store } = await signInOnEmulators(driver);
    await writeRecord(getUserReference(driver));

    await Promise.allSettled([controllers.sync.refreshRoute()]);

    expect(selectAccessErrorCode(store.getState())).toBe('accountDisabled');
  },
);

test('a signed-in phone follows a role change', async () => {
  const driver = await createUser(await createEmployer());
  const { controllers, store } = await signInOnEmulators(driver);
  await getUserReference(driver).update({ role: 'manager' });
  await waitUntil(
    async () => (await fetchAuthUser(driver)).customClaims.role === 'manager',
  );

  await controllers.sync.refreshRoute();

  expect(selectAccount(store.getState()).user.role).toBe('manager');
});

describe('a forgotten password', () => {
  test('is replaced through the e-mailed link', async () => {
    const user = await createUser(await createEmployer());

    await submitResetLink(await requestResetEmail(user), NEW_PASSWORD);

    await expect(signInWithPassword(user, NEW_PASSWORD)).resolves.toBeDefined();
  });

  test('keeps working while the link is unused', async () => {
    const user = await createUser(await createEmployer());

    await requestResetEmail(user);

    await expect(
      signInWithPassword(user, TEST_PASSWORD),
    ).resolves.toBeDefined();
  });

  test.each([
    ['a known', async () => (await createUser(await createEmployer())).email],
    ['an unknown', generateEmailAddress],
  ])(
    '%s address gets three acceptances, then the rate limit',
    async (_description, getEmail) => {
      const email = await getEmail();
      const { accountAPI } = await createEmulatorServices();
      await accountAPI.requestPasswordReset(email);
      await accountAPI.requestPasswordReset(email);
      await accountAPI.requestPasswordReset(email);

      await expect(
        accountAPI.requestPasswordReset(email.toUpperCase()),
      ).rejects.toMatchObject({ code: 'tooManyResetRequests' });
    },
  );

  test('ends the invitation to choose a password once it is replaced', async () => {
    const user = await createConsoleUser(await createEmployer());
    await waitForEmail(user.email);
    await waitForNextAuthSecond(user);
    await submitResetLink(
      await requestResetEmail(user, { emailIndex: 1 }),
      NEW_PASSWORD,
    );
    const { session, store } = await startApp(await createEmulatorServices());

    await session.signIn({ email: user.email, password: NEW_PASSWORD });

    await waitUntil(
      () => !selectAccount(store.getState()).user.hasInitialPassword,
    );
    expect((await getUserReference(user).get()).get('hasInitialPassword')).toBe(
      false,
    );
  });
});

describe('a driver who is disabled while signed in', () => {
  async function setDisabled(driver, disabled) {
    await getUserReference(driver).update({ disabled });
    await waitUntil(
      async () => (await fetchAuthUser(driver)).disabled === disabled,
    );
  }

  async function signInThenDisable() {
    const day = await createDriverDay();
    const app = await signInOnEmulators(day.driver);
    await setDisabled(day.driver, true);
    await Promise.allSettled([app.controllers.sync.refreshRoute()]);
    return { ...day, ...app };
  }

  test('is told so at the next refresh', async () => {
    const { store } = await signInThenDisable();

    expect(selectAccessErrorCode(store.getState())).toBe('accountDisabled');
  });

  test('uploads unsent work once enabled again', async () => {
    const { driver, missions, controllers, session } =
      await signInThenDisable();
    await controllers.missions.changeStatus({
      missionId: missions[0].id,
      to: 'arrived',
    });
    await setDisabled(driver, false);

    await session.renewSession({ password: TEST_PASSWORD });
    await controllers.sync.retryNow();

    expect(await listDriverDocuments('statusEvents', driver)).toMatchObject([
      { to: 'arrived' },
    ]);
  });
});
