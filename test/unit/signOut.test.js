import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { selectSession } from '../../src/Redux/sessionSlice';
import { selectPendingCount } from '../../src/Redux/syncSlice';
import { createFakeServices } from '../helpers/fakeApp';
import { startPopulatedApp } from '../helpers/populatedApp';
import { listUsedStorage, readLocalStores } from '../helpers/localStores';
import { startApp } from '../helpers/startApp';
import {
  advanceTime,
  changeStatuses,
  emitFix,
  getSentPosition,
  getTrackingPrompt,
  listSentFixes,
  restartApp,
  setOnline,
  startTrackedDay,
} from '../helpers/trackedDriver';

const CUSTOMER_NAME = 'Garage Morel';
const TOKEN = 'refresh-token-123';

/** A tracked driver with a token in the keychain. */
async function startWork() {
  const app = await startTrackedDay({
    missions: [{ customerName: CUSTOMER_NAME }],
  });
  await app.services.secureStorage.setItem('authUser', TOKEN);
  await emitFix(app);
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

describe('of a driver who has used every feature', () => {
  test('empties every table, directory and setting', async () => {
    const app = await startPopulatedApp();

    await app.session.signOut();
    await advanceTime(app, 120_000);

    expect(await listUsedStorage(app.services)).toEqual({
      tableNames: ['schemaMigrations'],
      directoryNames: [],
      settingKeys: [],
    });
  });

  test('resets the Redux state', async () => {
    const app = await startPopulatedApp();

    await app.session.signOut();

    const restartedApp = await restartApp(app);
    expect(app.store.getState()).toEqual(restartedApp.store.getState());
  });
});

describe('followed by a sign-in in the same process', () => {
  async function signInAgain(app) {
    await app.session.signOut();
    setOnline(app, true);
    await app.session.signIn({
      email: app.user.email,
      password: TEST_PASSWORD,
    });
    await advanceTime(app);
    return { ...app, controllers: app.session.getControllers() };
  }

  test('shows the notice again before any fix', async () => {
    const app = await signInAgain(await startWork());

    expect(getTrackingPrompt(app)).toBe('notice');
    expect(app.services.location.watchers.size).toBe(0);
  });

  test('does not send the work that the driver agreed to lose', async () => {
    const app = await startWork();
    setOnline(app, false);
    await changeStatuses(app, app.missions[0], 'arrived');

    await signInAgain(app);

    expect(app.backend.listDocuments('statusEvents')).toEqual([]);
  });

  test('records each fix once', async () => {
    const app = await signInAgain(await startWork());
    const previousFixCount = listSentFixes(app).length;
    await app.controllers.tracking.startTracking();

    await emitFix(app);

    expect(listSentFixes(app)).toHaveLength(previousFixCount + 1);
  });
});

test('a sign-in that fails after storing the day does not return to Sign-in', async () => {
  const { services, user } = await createFakeServices();
  const app = await startApp(services);
  services.permissions.check = () => Promise.reject(new Error('Check failed'));

  await app.session.signIn({ email: user.email, password: TEST_PASSWORD });

  expect(getPhase(app)).toBe('startFailed');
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
