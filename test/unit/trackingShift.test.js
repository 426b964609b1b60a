import { buildMission } from '../../dev/seed/builders';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { selectAccessErrorCode } from '../../src/Redux/sessionSlice';
import { signInOnFakes } from '../helpers/fakeApp';
import {
  advanceTime,
  changeStatuses,
  emitFix,
  getSentPosition,
  getTrackingPrompt,
  getTrackingStatus,
  jumpToTime,
  listSentFixes,
  restartApp,
  setOnline,
  startTrackedDay,
} from '../helpers/trackedDriver';

// The manual clock starts on 8 January 2027 at 10:42 in Paris.
const NEXT_MORNING = '2027-01-09T07:00+01:00';

const isReceiverOn = app => app.services.location.watchers.size > 0;

async function addMission(app, fields) {
  const mission = buildMission({
    employer: app.employer,
    driver: app.user,
    nowMs: app.services.clock.now(),
    sequence: 9,
    ...fields,
  });
  app.backend.saveMission(mission);
  await app.controllers.sync.refreshRoute();
  return mission;
}

/** Tracks a day, then reaches the next morning with a new mission. */
async function reachNextMorning(options) {
  const app = await startTrackedDay(options);
  await jumpToTime(app, NEXT_MORNING);
  return { ...app, newMission: await addMission(app) };
}

describe('start', () => {
  test('shows the notice before any system prompt or fix', async () => {
    const app = await signInOnFakes();

    expect(getTrackingPrompt(app)).toBe('notice');
    expect(app.services.deviceEvents).toEqual([]);
    expect(isReceiverOn(app)).toBe(false);
  });

  test('tells the managers nothing before the notice is accepted', async () => {
    const app = await signInOnFakes();

    await changeStatuses(app, app.missions[0], 'arrived');

    expect(getSentPosition(app)).toBeUndefined();
  });

  test('shows a declined notice again at the next mission action', async () => {
    const app = await signInOnFakes();
    app.controllers.tracking.dismissPrompt();

    await changeStatuses(app, app.missions[0], 'arrived');

    expect(getTrackingPrompt(app)).toBe('notice');
  });

  test('shows no notice to a driver without an open mission', async () => {
    const app = await signInOnFakes({ missions: [{ status: 'completed' }] });

    expect(getTrackingPrompt(app)).toBeNull();
  });

  test('never tracks a manager', async () => {
    const app = await startTrackedDay();

    app.backend.setDocument('users', { ...app.user, role: 'manager' });
    await app.controllers.sync.refreshRoute();

    expect(isReceiverOn(app)).toBe(false);
  });

  test('continues after a restart on the same day', async () => {
    const app = await restartApp(await startTrackedDay());

    expect(isReceiverOn(app)).toBe(true);
  });

  test('does not start on a new day because missions exist', async () => {
    const app = await restartApp(await reachNextMorning());

    expect(getTrackingStatus(app)).toBe('notStarted');
    expect(isReceiverOn(app)).toBe(false);
  });

  test('starts on "Start my day"', async () => {
    const app = await reachNextMorning();

    await app.controllers.tracking.startDay();

    expect(isReceiverOn(app)).toBe(true);
  });

  test('starts on a mission action', async () => {
    const app = await reachNextMorning();

    await changeStatuses(app, app.newMission, 'arrived');

    expect(isReceiverOn(app)).toBe(true);
  });

  test('does not start when yesterday’s mission is closed from home', async () => {
    const app = await reachNextMorning({
      missions: [{ status: 'in_progress' }],
    });

    await changeStatuses(app, app.missions[0], 'completed');

    expect(isReceiverOn(app)).toBe(false);
  });
});

describe('end', () => {
  async function finishDay() {
    const app = await startTrackedDay({
      missions: [{ status: 'in_progress' }],
    });
    await emitFix(app);
    await changeStatuses(app, app.missions[0], 'completed');
    return app;
  }

  test('stops with the last mission, and withdraws the latest position', async () => {
    const app = await finishDay();

    expect(isReceiverOn(app)).toBe(false);
    expect(getSentPosition(app)).toMatchObject({
      trackingState: 'finished',
      lat: null,
      lon: null,
    });
  });

  test('continues while a later mission is open', async () => {
    const app = await startTrackedDay({
      missions: [{ status: 'in_progress' }, {}],
    });

    await changeStatuses(app, app.missions[0], 'completed');

    expect(isReceiverOn(app)).toBe(true);
  });

  test('stops when the last open mission is deleted, also on a locked phone', async () => {
    const app = await startTrackedDay();
    app.services.appState.setActive(false);

    app.backend.updateMission(app.missions[0].id, { deleted: true });
    await advanceTime(app, 60_000);

    expect(isReceiverOn(app)).toBe(false);
  });

  test('only offers to resume for a mission added afterwards', async () => {
    const app = await finishDay();

    await addMission(app);

    expect(getTrackingStatus(app)).toBe('resumable');
    expect(isReceiverOn(app)).toBe(false);
  });

  test('does not resume for a photo added to a closed mission', async () => {
    const app = await finishDay();
    await addMission(app);

    await app.controllers.attachments.addPhoto({
      missionId: app.missions[0].id,
      uri: app.services.files.createCapture(),
    });

    expect(isReceiverOn(app)).toBe(false);
  });

  test('stops at midnight with a mission left open', async () => {
    const app = await startTrackedDay({
      missions: [{ status: 'in_progress' }],
    });
    await addMission(app, { nowMs: Date.parse(NEXT_MORNING) });

    await jumpToTime(app, '2027-01-08T23:59+01:00');
    expect(isReceiverOn(app)).toBe(true);

    await advanceTime(app, 90_000);
    expect(isReceiverOn(app)).toBe(false);
  });

  test('continues past midnight until the last open slot ends', async () => {
    const slotEnd = Date.parse('2027-01-09T02:00+01:00');
    const app = await startTrackedDay({
      missions: [{ status: 'in_progress', slotEnd }],
    });

    await jumpToTime(app, '2027-01-09T01:59+01:00');
    expect(isReceiverOn(app)).toBe(true);

    await advanceTime(app, 90_000);
    expect(isReceiverOn(app)).toBe(false);
  });

  test('records no fix after the end, even before a timer has fired', async () => {
    const app = await startTrackedDay({
      missions: [{ status: 'in_progress' }],
    });

    app.services.clock.setTime(Date.parse(NEXT_MORNING));
    await emitFix(app);

    expect(listSentFixes(app)).toEqual([]);
  });
});

describe.each(['accountDisabled', 'sessionExpired'])('%s', accessErrorCode => {
  async function loseAccess() {
    const app = await startTrackedDay();
    app.backend.setFailure(accessErrorCode);
    await emitFix(app);
    return app;
  }

  async function restartOffline(app) {
    setOnline(app, false);
    return restartApp(app);
  }

  test('stops tracking', async () => {
    expect(isReceiverOn(await loseAccess())).toBe(false);
  });

  test('keeps tracking stopped after an offline restart', async () => {
    const app = await restartOffline(await loseAccess());

    expect(selectAccessErrorCode(app.store.getState())).toBe(accessErrorCode);
    expect(isReceiverOn(app)).toBe(false);
  });

  test('is not restored at a restart once the session is renewed', async () => {
    const app = await loseAccess();
    app.backend.setFailure(null);
    await app.session.renewSession({ password: TEST_PASSWORD });

    expect(isReceiverOn(await restartOffline(app))).toBe(true);
  });
});
