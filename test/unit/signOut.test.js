import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { selectSession } from '../../src/Redux/sessionSlice';
import { selectPendingCount } from '../../src/Redux/syncSlice';
import { readLocalStores } from '../helpers/localStores';
import {
  advanceTime,
  changeStatuses,
  emitFix,
  getSentPosition,
  restartApp,
  setOnline,
  startTrackedDay,
} from '../helpers/trackedDriver';

const CUSTOMER_NAME = 'Garage Morel';
const TOKEN = 'refresh-token-123';

/** A driver at work, with something in every local store. */
async function startWork() {
  const app = await startTrackedDay({
    missions: [{ customerName: CUSTOMER_NAME }],
  });
  const { files, secureStorage } = app.services;
  await secureStorage.setItem('authUser', TOKEN);
  await emitFix(app);
  await app.controllers.attachments.addPhoto({
    missionId: app.missions[0].id,
    uri: files.createCapture(Buffer.from(CUSTOMER_NAME)),
  });
  files.createCapture(Buffer.from(CUSTOMER_NAME));
  await advanceTime(app);
  return app;
}

/** Delays the next calls of `api[methodName]`. Returns the function that lets them through. */
function delayResponses(api, methodName) {
  const sendRequest = api[methodName];
  let releaseResponses;
  const release = new Promise(resolve => {
    releaseResponses = resolve;
  });
  api[methodName] = (...args) => release.then(() => sendRequest(...args));
  return releaseResponses;
}

async function listTraces(app) {
  const storedText =
    (await readLocalStores(app.services)) +
    JSON.stringify(app.store.getState());
  return [CUSTOMER_NAME, TOKEN, app.user.email].filter(text =>
    storedText.includes(text),
  );
}

const getPhase = app => selectSession(app.store.getState()).phase;

test('leaves no customer name, token or e-mail address in any local store', async () => {
  const app = await startWork();
  expect(await listTraces(app)).toHaveLength(3);

  await app.session.signOut();

  expect(await listTraces(app)).toEqual([]);
});

test('leaves no file and no setting', async () => {
  const app = await startWork();

  await app.session.signOut();
  await advanceTime(app, 120_000);

  expect(app.services.files.contentsByPath.size).toBe(0);
  expect(app.services.settings.entries.size).toBe(0);
});

test('works offline', async () => {
  const app = await startWork();
  setOnline(app, false);
  await changeStatuses(app, app.missions[0], 'arrived');

  await app.session.signOut();

  expect(await listTraces(app)).toEqual([]);
});

test('switches the receiver off and withdraws the latest position', async () => {
  const app = await startWork();

  await app.session.signOut();

  expect(app.services.location.watchers.size).toBe(0);
  expect(getSentPosition(app)).toMatchObject({
    trackingState: 'off',
    lat: null,
  });
});

test('waits at most 3 s for a backend that does not answer', async () => {
  const app = await startWork();
  delayResponses(app.services.recordAPI, 'commitRecords');

  app.session.signOut();
  await advanceTime(app, 3000);

  expect(getPhase(app)).toBe('signedOut');
});

test('works when the phone is too full to store the wipe marker', async () => {
  const app = await startWork();
  app.services.settings.setItem = () => Promise.reject(new Error('ENOSPC'));

  await app.session.signOut();

  expect(await listTraces(app)).toEqual([]);
});

test.each([
  ['database', 'deleteDatabase'],
  ['files', 'deleteAllFiles'],
  ['secureStorage', 'clear'],
])(
  'finishes at the next start a wipe interrupted at %s.%s',
  async (serviceName, methodName) => {
    const app = await startWork();
    jest
      .spyOn(app.services[serviceName], methodName)
      .mockRejectedValueOnce(new Error('Process killed'));
    await app.session.signOut();

    const restartedApp = await restartApp(app);

    expect(getPhase(restartedApp)).toBe('signedOut');
    expect(await listTraces(restartedApp)).toEqual([]);
  },
);

test('stores nothing from a download that ends after the sign-out', async () => {
  const app = await startWork();
  const releaseResponses = delayResponses(
    app.services.missionAPI,
    'fetchMissions',
  );
  const refresh = Promise.allSettled([app.controllers.sync.refreshRoute()]);
  await advanceTime(app);
  await app.session.signOut();

  releaseResponses();
  await refresh;

  expect(await listTraces(app)).toEqual([]);
});

test('signs out of a session renewal that ends after the sign-out', async () => {
  const app = await startWork();
  const releaseResponses = delayResponses(app.services.authAPI, 'signIn');
  const renewal = app.session.renewSession({ password: TEST_PASSWORD });
  await app.session.signOut();
  const signOutOfAuth = jest.spyOn(app.services.authAPI, 'signOut');

  releaseResponses();
  await renewal;

  expect(signOutOfAuth).toHaveBeenCalledTimes(1);
});

describe('the attempt before the warning', () => {
  test('sends an item that was waiting for its retry', async () => {
    const app = await startWork();
    app.backend.setFailure('server');
    await changeStatuses(app, app.missions[0], 'arrived');
    app.backend.setFailure(null);

    await app.session.sendPendingItems();

    expect(selectPendingCount(app.store.getState())).toBe(0);
  });

  test('ends after 10 s without an answer, and keeps the item', async () => {
    const app = await startWork();
    delayResponses(app.services.recordAPI, 'commitRecords');
    await changeStatuses(app, app.missions[0], 'arrived');

    await Promise.all([
      app.session.sendPendingItems(),
      advanceTime(app, 10_000),
    ]);

    expect(selectPendingCount(app.store.getState())).toBe(1);
  });
});
