import range from 'lodash/range';
import times from 'lodash/times';
import { PREFETCH_DELAY_MS } from '../../src/Controllers/Navigation/dayPrefetcher';
import { SIGNAL_TIMEOUT_MS } from '../../src/Controllers/Navigation/guidanceLocation';
import { signInOnFakes } from '../helpers/fakeApp';
import { getPositionAt } from '../helpers/routeBuilders';
import { startApp } from '../helpers/startApp';

// From the depot, the fake route goes 1 km north, then right for 500 m.
const DESTINATION = getPositionAt([500, 1000]);
const SIDE_STREET_OFFSETS_M = [
  [50, 0],
  [70, 0],
  [90, 0],
  [110, 0],
];

async function startGuidance({ controllers, services }, mission) {
  const guidance = controllers.navigation.createGuidance({
    missionId: mission.id,
    lat: mission.lat,
    lon: mission.lon,
  });
  await guidance.loadCache();
  const stopFollowing = guidance.followVehicle();

  /** Reports a fix at each `[eastM, northM]`, `intervalMs` apart. */
  async function driveThrough(offsetsM, { intervalMs = 1000, ...fields } = {}) {
    for (const offsetM of offsetsM) {
      await services.clock.advanceTime(intervalMs);
      services.location.emitFix({
        ...getPositionAt(offsetM),
        at: services.clock.now(),
        ...fields,
      });
      await services.clock.advanceTime(0);
    }
  }

  const listSpeech = () =>
    services.deviceEvents
      .filter(({ type }) => type === 'speech')
      .map(({ detail }) => detail);

  return { guidance, stopFollowing, driveThrough, listSpeech };
}

async function startOnlyMission(options) {
  const app = await signInOnFakes({ missions: [DESTINATION], ...options });
  return { ...app, ...(await startGuidance(app, app.missions[0])) };
}

async function startCachedLegOffline() {
  const app = await signInOnFakes({
    missions: [getPositionAt([0, 0]), DESTINATION],
  });
  await app.services.clock.advanceTime(PREFETCH_DELAY_MS);
  app.backend.setFailure('offline');
  app.services.network.setConnected(false);
  return { ...app, ...(await startGuidance(app, app.missions[1])) };
}

const listLiveLegs = ({ database }) =>
  database.query("SELECT legKey FROM routeLegs WHERE kind = 'live'");

describe('routes', () => {
  test('the first fix requests a route from the vehicle', async () => {
    const { guidance, driveThrough } = await startOnlyMission();

    await driveThrough([[0, 0]]);

    expect(guidance.getState().progress.remainingM).toBeCloseTo(1500, -1);
  });

  test('leaving the route gets a new one from the vehicle', async () => {
    const { guidance, driveThrough } = await startOnlyMission();

    await driveThrough([[0, 0], ...SIDE_STREET_OFFSETS_M]);

    expect(guidance.getState().progress).toMatchObject({
      isOffRoute: false,
      remainingM: expect.closeTo(1390, -1),
    });
  });

  test('a fix 10 km away with an accuracy of 2 km moves neither the vehicle nor the ETA', async () => {
    const { guidance, driveThrough } = await startOnlyMission();
    await driveThrough([[0, 0]]);
    const expectedState = guidance.getState();

    await driveThrough(
      times(6, () => [10_000, 0]),
      { accuracyM: 2000 },
    );

    expect(guidance.getState()).toBe(expectedState);
  });

  test('a failed request is retried after 15 s, and not at each fix', async () => {
    const { services, driveThrough } = await startOnlyMission();
    services.router.setFailureCode('timeout');

    await driveThrough(times(20, () => [0, 0]));

    expect(services.router.requests).toHaveLength(2);
  });

  test('a parked vehicle with no route does not ask again', async () => {
    const { services, driveThrough } = await startOnlyMission();
    services.router.setFailureCode('noRoute');

    await driveThrough(times(40, () => [0, 0]));

    expect(services.router.requests).toHaveLength(1);
  });

  test('a cached leg guides with no network', async () => {
    const { driveThrough, listSpeech } = await startCachedLegOffline();

    await driveThrough([[0, 950]]);

    expect(listSpeech()).toEqual([
      { text: 'Turn right onto Rue Molière.', language: 'en' },
    ]);
  });

  test('offline, guidance resumes when the vehicle rejoins the cached leg', async () => {
    const { guidance, driveThrough } = await startCachedLegOffline();

    await driveThrough([[0, 0], ...SIDE_STREET_OFFSETS_M, [60, 40], [0, 60]]);

    expect(guidance.getState().progress).toMatchObject({
      isOffRoute: false,
      offsetM: expect.closeTo(60, -1),
    });
  });
});

describe('voice', () => {
  test('says each sentence once, with the distance in an alert', async () => {
    const { driveThrough, listSpeech } = await startOnlyMission();

    await driveThrough(range(0, 1000, 20).map(northM => [0, northM]));

    expect(listSpeech().map(({ text }) => text)).toEqual([
      'Drive along Rue Pasteur.',
      'In 350 metres, turn right onto Rue Molière.',
      'Turn right onto Rue Molière.',
    ]);
  });

  test('speaks in the language of the app', async () => {
    const { driveThrough, listSpeech } = await startOnlyMission({
      services: { locale: { getLanguage: () => 'fr' } },
    });

    await driveThrough(
      [
        [0, 0],
        [0, 700],
      ],
      { intervalMs: 14_000 },
    );

    expect(listSpeech().at(-1)).toEqual({
      text: 'Dans 300 mètres, tournez à droite dans Rue Molière.',
      language: 'fr',
    });
  });

  test('stays muted for the next guidance', async () => {
    const app = await startOnlyMission();
    await app.guidance.setMuted(true);
    app.stopFollowing();
    const { driveThrough, listSpeech } = await startGuidance(
      app,
      app.missions[0],
    );

    await driveThrough([[0, 0]]);

    expect(listSpeech()).toEqual([]);
  });
});

describe('location', () => {
  test('the signal is reported lost when fixes stop', async () => {
    const { guidance, services, driveThrough } = await startOnlyMission();
    await driveThrough([[0, 0]]);

    await services.clock.advanceTime(SIGNAL_TIMEOUT_MS);

    expect(guidance.getState().isSignalLost).toBe(true);
  });

  test('with tracking paused, guidance works and stores no position or route', async () => {
    const { controllers, guidance, services, driveThrough } =
      await startOnlyMission();
    await controllers.tracking.startTracking();
    await controllers.tracking.pauseTracking();

    await driveThrough([
      [0, 0],
      [0, 50],
    ]);

    expect(guidance.getState().progress.offsetM).toBeCloseTo(50, -1);
    expect(
      await services.database.query('SELECT id FROM positionFixes'),
    ).toEqual([]);
    expect(await listLiveLegs(services)).toEqual([]);
  });

  test('without tracking, the receiver is off in the background', async () => {
    const { services } = await startOnlyMission();

    services.appState.setActive(false);

    expect(services.location.watchers.size).toBe(0);
  });

  test('with tracking on, guidance continues in the background', async () => {
    const { controllers, guidance, services, driveThrough } =
      await startOnlyMission();
    await controllers.tracking.startTracking();
    await driveThrough([[0, 0]]);

    services.appState.setActive(false);
    await driveThrough([[0, 50]]);

    expect(guidance.getState().progress.offsetM).toBeCloseTo(50, -1);
  });

  test('with tracking on, the last route survives a restart', async () => {
    const { controllers, missions, services, session, driveThrough } =
      await startOnlyMission();
    await controllers.tracking.startTracking();
    await driveThrough([[0, 0]]);
    await session.stop();

    const { guidance } = await startGuidance(
      await startApp(services),
      missions[0],
    );

    expect(guidance.getState().track.lengthM).toBeCloseTo(1500, -1);
  });

  test('the last route is deleted after the arrival', async () => {
    const { controllers, missions, services, driveThrough } =
      await startOnlyMission();
    await controllers.tracking.startTracking();
    await driveThrough([[0, 0]]);

    await controllers.missions.changeStatus({
      missionId: missions[0].id,
      to: 'arrived',
    });
    await services.clock.advanceTime(2 * PREFETCH_DELAY_MS);

    expect(await listLiveLegs(services)).toEqual([]);
  });
});
