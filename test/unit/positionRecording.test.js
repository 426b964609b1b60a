import {
  advanceTime,
  changeStatuses,
  emitFix,
  getPointNorth,
  getSentPosition,
  getTrackingStatus,
  listSentFixes,
  ORIGIN,
  startTrackedDay,
} from '../helpers/trackedDriver';

async function parkAtOrigin() {
  const app = await startTrackedDay();
  await emitFix(app);
  return app;
}

async function emitEverySecond(app, { durationS, getFix = () => ORIGIN }) {
  for (let elapsedS = 1; elapsedS <= durationS; elapsedS += 1) {
    await advanceTime(app, 1000);
    await emitFix(app, getFix(elapsedS));
  }
}

function failReceiver(app) {
  app.services.location.watchers.forEach(({ onError }) => onError());
  return advanceTime(app);
}

function listOffsetsS(app) {
  const fixes = listSentFixes(app);
  return fixes.map(({ at }) => (at - fixes[0].at) / 1000);
}

test('records a fix every 30 s while the phone does not move', async () => {
  const app = await parkAtOrigin();

  await emitEverySecond(app, { durationS: 95 });

  expect(listOffsetsS(app)).toEqual([0, 30, 60, 90]);
});

test('records a fix every 100 m while driving', async () => {
  const app = await parkAtOrigin();

  await emitEverySecond(app, {
    durationS: 12,
    getFix: elapsedS => getPointNorth(21 * elapsedS),
  });

  expect(listOffsetsS(app)).toEqual([0, 5, 10]);
});

test('reports a parked phone every 30 s when its receiver goes silent', async () => {
  const app = await parkAtOrigin();

  await advanceTime(app, 95_000);

  expect(listOffsetsS(app)).toEqual([0, 30, 60, 90]);
});

test('stops repeating a fix that is over 5 minutes old', async () => {
  const app = await parkAtOrigin();

  await advanceTime(app, 20 * 60_000);

  expect(listOffsetsS(app).at(-1)).toBe(300);
});

test('updates the latest position with each recorded fix', async () => {
  const app = await parkAtOrigin();
  await advanceTime(app, 10_000);

  await emitFix(app, getPointNorth(150));

  expect(getSentPosition(app)).toMatchObject({
    ...getPointNorth(150),
    trackingState: 'active',
  });
});

test('stores neither speed nor heading', async () => {
  const app = await startTrackedDay();

  await emitFix(app, { ...ORIGIN, headingDeg: 90, speedKmh: 50 });

  expect(Object.keys(listSentFixes(app)[0]).sort()).toEqual([
    'accuracyM',
    'at',
    'driverId',
    'id',
    'lat',
    'lon',
  ]);
});

test.each([
  [
    '10 km away with an accuracy of 2,000 m',
    { ...getPointNorth(10_000), accuracyM: 2000 },
  ],
  ['10 km away a second later', getPointNorth(10_000)],
  [
    'nearby with an accuracy of 500 m',
    { ...getPointNorth(200), accuracyM: 500 },
  ],
])('does not move the position for a fix %s', async (_description, fix) => {
  const app = await parkAtOrigin();
  await advanceTime(app, 1000);

  await emitFix(app, fix);
  await advanceTime(app, 30_000);

  expect(listSentFixes(app)).toMatchObject([ORIGIN, ORIGIN]);
});

test('corrects a wrong first fix once five fixes agree on another position', async () => {
  const app = await parkAtOrigin();

  await emitEverySecond(app, {
    durationS: 5,
    getFix: () => getPointNorth(10_000),
  });

  expect(getSentPosition(app)).toMatchObject(getPointNorth(10_000));
});

test('keeps recording after the clock moves back 2 hours', async () => {
  const app = await parkAtOrigin();
  app.services.clock.setTime(app.services.clock.now() - 2 * 3_600_000);

  await emitEverySecond(app, { durationS: 35 });

  expect(listSentFixes(app)).toHaveLength(3);
});

test('puts the current position on a status event', async () => {
  const app = await parkAtOrigin();

  await changeStatuses(app, app.missions[0], 'arrived');

  expect(app.backend.listDocuments('statusEvents')).toMatchObject([ORIGIN]);
});

test('puts no outdated position on a status event', async () => {
  const app = await parkAtOrigin();
  await advanceTime(app, 6 * 60_000);

  await changeStatuses(app, app.missions[0], 'arrived');

  expect(app.backend.listDocuments('statusEvents')).toMatchObject([
    { lat: null, lon: null },
  ]);
});

test('ignores a short loss of signal', async () => {
  const app = await parkAtOrigin();

  await failReceiver(app);

  expect(getTrackingStatus(app)).toBe('active');
});

test('reports tracking as off when location stays unavailable', async () => {
  const app = await parkAtOrigin();

  await failReceiver(app);
  await advanceTime(app, 30_000);

  expect(getSentPosition(app)).toMatchObject({
    trackingState: 'off',
    lat: null,
  });
});

test('recovers at the first fix after location was unavailable', async () => {
  const app = await startTrackedDay();
  await failReceiver(app);
  expect(getTrackingStatus(app)).toBe('unavailable');

  await emitFix(app);

  expect(getSentPosition(app)).toMatchObject({
    ...ORIGIN,
    trackingState: 'active',
  });
});
