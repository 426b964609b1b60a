import { signOut } from 'firebase/auth';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { REQUEST_TIMEOUT_MS } from '../../src/API/requestTimeout';
import { selectAccessErrorCode } from '../../src/Redux/sessionSlice';
import { selectIsOnline, selectPendingCount } from '../../src/Redux/syncSlice';
import {
  getServerDocument,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';
import {
  isAuthRequest,
  isCommitRequest,
  isUploadRequest,
} from '../helpers/networkProxy';
import { createProxiedFixture } from '../helpers/proxiedFixture';
import { waitUntil } from '../helpers/waitUntil';

const ONE_RECORD_PER_ACTION = { pendingCount: 0, eventCount: 1, fileCount: 1 };

const isWriteRequest = request =>
  isCommitRequest(request) || isUploadRequest(request);

/** A status and a photo, saved while the proxy applies `fault`. */
async function createFaultFixture(fault, isAffected) {
  const fixture = await createProxiedFixture();
  const { phone, proxy, driver, mission } = fixture;
  proxy.setFault(fault, isAffected);
  await phone.changeStatuses(mission, 'arrived');
  await phone.addPhoto(mission);

  async function countRecords() {
    const attachments = await listDriverDocuments('attachments', driver);
    return {
      pendingCount: phone.selectState(selectPendingCount),
      eventCount: (await listDriverDocuments('statusEvents', driver)).length,
      fileCount: attachments.filter(attachment => attachment.remoteKey).length,
    };
  }
  return { ...fixture, countRecords };
}

test('an app that is killed during the first attempt sends each item once after a restart', async () => {
  const { phone, proxy, countRecords } = await createFaultFixture(
    'noAnswer',
    isWriteRequest,
  );
  await waitUntil(() => proxy.countRequests(isUploadRequest) === 1);

  proxy.setFault('none');
  await phone.restartApp();
  await phone.drainItems();
  await proxy.deliverHeldRequests();

  expect(await countRecords()).toEqual(ONE_RECORD_PER_ACTION);
});

test('a lost response followed by an expired session leaves one record per action', async () => {
  const { phone, proxy, services, countRecords } = await createFaultFixture(
    'lostResponse',
    isWriteRequest,
  );
  await phone.drainItems();
  proxy.setFault('none');
  await signOut(services.firebase.auth);
  await phone.retryNow();
  expect(await countRecords()).toEqual({
    ...ONE_RECORD_PER_ACTION,
    pendingCount: 2,
  });

  await phone.getSession().renewSession({ password: TEST_PASSWORD });
  await phone.retryNow();

  expect(await countRecords()).toEqual(ONE_RECORD_PER_ACTION);
});

test('a token that only the server knows to be expired is renewed without a retry', async () => {
  const { phone, proxy, mission } = await createProxiedFixture();
  const authRequestCount = proxy.countRequests(isAuthRequest);
  proxy.setFault(
    'expiredToken',
    () => proxy.countRequests(isAuthRequest) === authRequestCount,
  );

  await phone.changeStatuses(mission, 'arrived');
  await phone.addPhoto(mission);
  await phone.drainItems();

  expect(await phone.listItems()).toEqual([]);
});

test('a timed-out commit that lands late adds no record and moves no status back', async () => {
  const { phone, proxy, clock, driver, mission } = await createProxiedFixture();
  const commitCount = proxy.countRequests(isCommitRequest);
  proxy.setFault('noAnswer', isCommitRequest);
  await phone.changeStatuses(mission, 'arrived');
  await waitUntil(() => proxy.countRequests(isCommitRequest) > commitCount);
  proxy.setFault('none');
  await clock.advanceTime(REQUEST_TIMEOUT_MS);
  expect(await phone.listItems()).toMatchObject([{ errorCode: 'timeout' }]);
  await phone.changeStatuses(mission, 'in_progress');
  await phone.retryNow();

  await proxy.deliverHeldRequests();

  expect(await listDriverDocuments('statusEvents', driver)).toHaveLength(2);
  expect((await getServerDocument('missions', mission.id)).status).toBe(
    'in_progress',
  );
});

describe.each(['unreachable', 'captivePortal'])(
  'Wi-Fi without Internet (%s)',
  fault => {
    test('keeps every item queued and shows the phone as offline', async () => {
      const { phone } = await createFaultFixture(fault);

      await phone.drainItems();
      await waitUntil(() => !phone.selectState(selectIsOnline));

      expect(await phone.listItems()).toMatchObject([
        { retryCount: 1 },
        { retryCount: 1 },
      ]);
    });

    test('keeps all 5 missions on a refresh', async () => {
      const { phone, proxy } = await createProxiedFixture({
        missions: Array(5).fill({}),
      });
      proxy.setFault(fault, ({ url }) => url.includes(':runQuery'));

      await expect(phone.refreshRoute()).rejects.toThrow();

      expect(phone.listMissions()).toHaveLength(5);
    });
  },
);

test('a network that gives no answer keeps every item queued', async () => {
  const { phone, clock } = await createFaultFixture('noAnswer');

  await clock.advanceTime(REQUEST_TIMEOUT_MS);

  expect(await phone.listItems()).toMatchObject([
    { errorCode: 'timeout' },
    { errorCode: 'timeout' },
  ]);
});

test('each upload attempt gets a fresh URL', async () => {
  const { phone, proxy } = await createFaultFixture(
    'captivePortal',
    isUploadRequest,
  );
  await phone.drainItems();

  proxy.setFault('none');
  await phone.retryNow();

  expect(
    proxy.countRequests(({ url }) => url.endsWith('/createUploadUrl')),
  ).toBe(2);
});

test('the health request drains the queue while NetInfo says unreachable', async () => {
  const { phone, network, clock, mission } = await createProxiedFixture();
  network.setConnected(false);
  await phone.changeStatuses(mission, 'arrived');

  await clock.advanceTime(15_000);
  await waitUntil(() => phone.selectState(selectPendingCount) === 0);

  expect((await getServerDocument('missions', mission.id)).status).toBe(
    'arrived',
  );
});

test('a start without a readable token wipes nothing and asks for the password', async () => {
  const { phone, proxy, services } = await createFaultFixture('unreachable');
  await phone.drainItems();
  await signOut(services.firebase.auth);
  proxy.setFault('none');

  await phone.restartApp();
  await phone.retryNow();

  expect(phone.selectState(selectAccessErrorCode)).toBe('sessionExpired');
  expect(phone.listMissions()).toHaveLength(1);
  expect(await phone.listItems()).toHaveLength(2);
});

test('a cold start does not wait for Firebase Auth', async () => {
  const { phone, services } = await createProxiedFixture();
  services.firebase.auth.authStateReady = () => new Promise(() => {});

  await phone.restartApp();

  expect(phone.listMissions()).toHaveLength(1);
});

test('work that was refused while the user was demoted is sent once that is undone', async () => {
  const { phone, driver, mission } = await createProxiedFixture();
  const userReference = connectAdminApp().firestore.doc(`users/${driver.id}`);
  await userReference.update({ role: 'manager' });
  await phone.changeStatuses(mission, 'arrived');
  await phone.drainItems();
  expect(await phone.listItems()).toMatchObject([{ errorCode: 'refused' }]);

  await userReference.update({ role: 'driver' });
  await phone.retryNow();

  expect((await getServerDocument('missions', mission.id)).status).toBe(
    'arrived',
  );
});

test('a latest position that is older than the stored one is dropped, and its fix is kept', async () => {
  const { phone, clock, driver } = await createProxiedFixture();
  const { at } = await phone.recordFix({ at: clock.now() + 60_000 });
  await phone.drainItems();

  await phone.recordFix({ at: at - 1000 });
  await phone.drainItems();

  expect((await getServerDocument('driverPositions', driver.id)).at).toBe(at);
  expect(await listDriverDocuments('positionFixes', driver)).toHaveLength(2);
});

test('a text with a NUL and a lone surrogate is stored', async () => {
  const { phone, driver, mission } = await createProxiedFixture();

  await phone.addExtraItem(mission, 'A\0B\uD83D');
  await phone.drainItems();

  expect(await listDriverDocuments('itemScans', driver)).toMatchObject([
    { label: 'A\0B\uFFFD' },
  ]);
});
