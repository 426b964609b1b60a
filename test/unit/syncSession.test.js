import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import {
  selectAccessErrorCode,
  selectAccount,
  selectSession,
} from '../../src/Redux/sessionSlice';
import { selectIsOnline } from '../../src/Redux/syncSlice';
import { createSyncFixture } from '../helpers/syncFixture';

/** One photo is queued, and the backend has answered with `fault`. */
async function createLostAccessFixture(fault) {
  const fixture = await createSyncFixture();
  fixture.faults.setFault(fault);
  await fixture.phone.addPhoto(fixture.mission);
  await fixture.clock.advanceTime(0);
  return fixture;
}

test('an expired session asks for the password and adds no retries', async () => {
  const { phone, clock } = await createLostAccessFixture('sessionExpired');

  await clock.advanceTime(600_000);

  expect(phone.selectState(selectAccessErrorCode)).toBe('sessionExpired');
  expect(await phone.listItems()).toMatchObject([{ retryCount: 0 }]);
});

test('the driver goes on working with an expired session, also after a restart', async () => {
  const { phone, mission } = await createLostAccessFixture('sessionExpired');

  await phone.restartApp();
  await phone.changeStatuses(mission, 'arrived');

  expect(await phone.listItems()).toHaveLength(2);
});

test('the password sends the work that waited', async () => {
  const { phone, faults, clock } =
    await createLostAccessFixture('sessionExpired');
  faults.setFault('none');

  await phone.getSession().renewSession({ password: TEST_PASSWORD });
  await clock.advanceTime(0);

  expect(await phone.listItems()).toEqual([]);
});

test('an account that is enabled again resumes at the next route check', async () => {
  const { phone, faults, clock, mission } = await createSyncFixture();
  await phone.refreshRoute();
  faults.setFault('accountDisabled');
  await phone.addPhoto(mission);
  await clock.advanceTime(0);

  faults.setFault('none');
  await clock.advanceTime(60_000);

  expect(await phone.listItems()).toEqual([]);
});

test('a new account with the same address does not send the unsent work', async () => {
  const { phone, faults, services, clock, user } =
    await createLostAccessFixture('sessionExpired');
  const account = phone.selectState(selectAccount);
  faults.setFault('none');
  faults.requests.length = 0;
  services.authAPI.fetchAccount = async () => ({
    ...account,
    user: { ...account.user, id: 'another-user' },
  });

  await Promise.allSettled([
    phone.getSession().renewSession({ password: TEST_PASSWORD }),
  ]);
  await clock.advanceTime(60_000);

  expect(faults.listRequests('upload')).toEqual([]);
  expect(phone.selectState(selectAccount).user.id).toBe(user.id);
});

test('a cold start lists the day before the backend answers', async () => {
  const { phone, faults } = await createSyncFixture({ missions: [{}, {}] });
  faults.setFault('noAnswer');

  await phone.restartApp();

  expect(phone.selectState(selectSession).phase).toBe('signedIn');
  expect(phone.listMissions()).toHaveLength(2);
});

test('a response that arrives after sign-out stores nothing', async () => {
  const { phone, services, mediaStore, clock, mission } =
    await createSyncFixture();
  mediaStore.setFailureMode('slow');
  await phone.addPhoto(mission);
  const refresh = Promise.allSettled([phone.refreshRoute()]);

  await phone.getSession().signOut();
  await refresh;
  await clock.advanceTime(60_000);

  const storedIds = await services.database.query(
    'SELECT id FROM missions UNION SELECT id FROM queueItems UNION SELECT id FROM account',
  );
  expect(storedIds).toEqual([]);
});

test('sign-in ignores the case and the spaces of the e-mail address', async () => {
  const { phone } = await createSyncFixture({
    signsIn: false,
    user: { email: 'lea@example.fr' },
  });

  await phone.signIn({ email: 'Lea@Example.fr ' });

  expect(phone.selectState(selectSession).phase).toBe('signedIn');
});

test('sign-in never trims the password', async () => {
  const { phone, user } = await createSyncFixture({ signsIn: false });

  const signIn = phone
    .getSession()
    .signIn({ email: user.email, password: `${TEST_PASSWORD} ` });

  await expect(signIn).rejects.toMatchObject({ code: 'wrongCredentials' });
});

describe("a manager's session", () => {
  test('refreshes the account and downloads no route', async () => {
    const { faults, clock } = await createSyncFixture({
      user: { role: 'manager' },
    });

    await clock.advanceTime(60_000);

    expect(faults.requests.map(request => request.name)).toEqual([
      'fetchAccount',
    ]);
  });

  test('follows the network state', async () => {
    const { phone, network } = await createSyncFixture({
      user: { role: 'manager' },
    });

    network.setConnected(false);

    expect(phone.selectState(selectIsOnline)).toBe(false);
  });
});
