import { selectResource, SUMMARY_KEY } from '../../src/Redux/fleetSlice';
import { createFakeFleet } from '../fakes/fakeFleet';
import { createManualClock } from '../fakes/manualClock';
import { signInOnFakes } from '../helpers/fakeApp';
import { startApp } from '../helpers/startApp';

const getSummary = ({ store }) => selectResource(store.getState(), SUMMARY_KEY);
const listStoredRows = ({ services }) =>
  services.database.query('SELECT * FROM fleetSummary');

async function signInWithSummary() {
  const clock = createManualClock();
  const fleet = createFakeFleet({
    clock,
    drivers: [
      { missions: [{ status: 'arrived' }], position: { lat: 47.2345 } },
    ],
  });
  const app = await signInOnFakes({
    user: { role: 'manager' },
    services: { clock, fleetAPI: fleet.fleetAPI },
  });
  await app.controllers.fleet.refreshSummary();
  return { app, fleet, clock };
}

test('keeps the last figures and their time when a refresh fails', async () => {
  const { app, fleet, clock } = await signInWithSummary();
  const { data, receivedAt } = getSummary(app);
  fleet.errorCode = 'timeout';

  await clock.advanceTime(30_000);
  await app.controllers.fleet.refreshSummary();

  expect(getSummary(app)).toEqual({ data, receivedAt, errorCode: 'timeout' });
});

test('restores the last figures after a restart', async () => {
  const { app, clock } = await signInWithSummary();
  const { data, receivedAt } = getSummary(app);
  await app.session.stop();

  const restartedApp = await startApp(app.services);
  await clock.advanceTime(0);

  expect(getSummary(restartedApp)).toMatchObject({
    data: { counts: data.counts },
    receivedAt,
  });
});

test('stores no coordinates and no customer name', async () => {
  const { app, fleet } = await signInWithSummary();

  const [{ summaryJson }] = await listStoredRows(app);

  expect(summaryJson).not.toContain('47.2345');
  expect(summaryJson).not.toContain(fleet.missions[0].customerName);
});

test('discards the figures when the server refuses the manager', async () => {
  const { app, fleet } = await signInWithSummary();
  fleet.errorCode = 'refused';

  await app.controllers.fleet.refreshSummary();

  expect(getSummary(app)).toMatchObject({ data: null, errorCode: 'refused' });
  expect(await listStoredRows(app)).toEqual([]);
});

test('ignores a response that arrives after a later one', async () => {
  const { app, fleet } = await signInWithSummary();
  const earlierSummary = getSummary(app).data;
  let resolveEarlierRequest;
  jest
    .spyOn(fleet.fleetAPI, 'fetchSummary')
    .mockReturnValueOnce(
      new Promise(resolve => (resolveEarlierRequest = resolve)),
    );
  const earlierRefresh = app.controllers.fleet.refreshSummary();
  fleet.missions[0].status = 'failed';
  await app.controllers.fleet.refreshSummary();

  resolveEarlierRequest(earlierSummary);
  await earlierRefresh;

  expect(getSummary(app).data.counts.failed).toBe(1);
});

test('lists missions at the server time when the phone clock is behind', async () => {
  const { app, fleet, clock } = await signInWithSummary();
  const serverNowMs = clock.now() + 20 * 60_000;
  const summary = { ...getSummary(app).data, computedAt: serverNowMs };
  jest.spyOn(fleet.fleetAPI, 'fetchSummary').mockResolvedValue(summary);
  const fetchMissions = jest.spyOn(fleet.fleetAPI, 'fetchMissions');
  await app.controllers.fleet.refreshSummary();

  await app.controllers.fleet.refreshMissionList({ counter: 'delayed' });

  expect(fetchMissions.mock.calls).toMatchObject([[{ nowMs: serverNowMs }]]);
});

test('sign-out leaves no fleet data in memory or on disk', async () => {
  const { app, fleet } = await signInWithSummary();
  await app.controllers.fleet.refreshMissionList({ counter: 'total' });
  await app.controllers.fleet.refreshMissionReview(fleet.missions[0].id);

  await app.session.signOut();

  expect(app.store.getState().fleet).toEqual({});
  expect(await listStoredRows(app)).toEqual([]);
});

test('a response that arrives after sign-out is dropped', async () => {
  const { app, fleet } = await signInWithSummary();
  const summary = getSummary(app).data;
  fleet.fleetAPI.fetchSummary = () => app.session.signOut().then(() => summary);

  await app.controllers.fleet.refreshSummary();

  expect(app.store.getState().fleet).toEqual({});
  expect(await listStoredRows(app)).toEqual([]);
});
