import { signInOnFakes } from '../helpers/fakeApp';
import {
  advanceTime,
  changeStatuses,
  emitFix,
  getSentPosition,
  getTrackingPrompt,
  getTrackingStatus,
  listSentFixes,
  ORIGIN,
  restartApp,
  setOnline,
  startTrackedDay,
} from '../helpers/trackedDriver';

function listDeviceEvents(app, typePrefix) {
  return app.services.deviceEvents.filter(({ type }) =>
    type.startsWith(typePrefix),
  );
}

describe('a break', () => {
  async function takeBreak() {
    const app = await startTrackedDay({ missions: [{}, {}] });
    await emitFix(app);
    await app.controllers.tracking.pauseTracking();
    await advanceTime(app);
    return app;
  }

  test('records no fix', async () => {
    const app = await takeBreak();

    await advanceTime(app, 120_000);
    await emitFix(app);

    expect(listSentFixes(app)).toHaveLength(1);
  });

  test('shows the managers a pause without a position', async () => {
    const app = await takeBreak();

    expect(getSentPosition(app)).toMatchObject({
      trackingState: 'paused',
      lat: null,
      lon: null,
    });
  });

  test('puts no position on a status event', async () => {
    const app = await takeBreak();

    await changeStatuses(app, app.missions[0], 'arrived');

    expect(app.backend.listDocuments('statusEvents')).toMatchObject([
      { lat: null, lon: null },
    ]);
  });

  test('survives a restart', async () => {
    const app = await restartApp(await takeBreak());

    expect(getTrackingStatus(app)).toBe('paused');
  });

  test('offers to resume at the next mission action, and stays paused', async () => {
    const app = await takeBreak();

    await changeStatuses(app, app.missions[0], 'arrived');

    expect(getTrackingPrompt(app)).toBe('resume');
    expect(getTrackingStatus(app)).toBe('paused');
  });

  test('repeats a declined offer only on another mission', async () => {
    const app = await takeBreak();
    await changeStatuses(app, app.missions[0], 'arrived');
    app.controllers.tracking.dismissPrompt();

    await changeStatuses(app, app.missions[0], 'in_progress');
    expect(getTrackingPrompt(app)).toBeNull();

    await changeStatuses(app, app.missions[1], 'arrived');
    expect(getTrackingPrompt(app)).toBe('resume');
  });

  test('ends when the driver resumes', async () => {
    const app = await takeBreak();

    await app.controllers.tracking.startTracking();
    await emitFix(app);

    expect(getSentPosition(app)).toMatchObject({
      ...ORIGIN,
      trackingState: 'active',
    });
  });
});

describe('permissions', () => {
  async function startWithDenial(permissionName) {
    const app = await signInOnFakes();
    app.services.permissions.deniedPermissions.add(permissionName);
    await app.controllers.tracking.startTracking();
    await advanceTime(app);
    return app;
  }

  const listRequests = app =>
    listDeviceEvents(app, 'permissionRequest').map(event => event.detail);

  test('asks for foreground location first', async () => {
    const app = await startTrackedDay();

    expect(listRequests(app)).toEqual([
      'location',
      'backgroundLocation',
      'notifications',
    ]);
  });

  test('asks for nothing more once location is denied', async () => {
    const app = await startWithDenial('location');

    expect(listRequests(app)).toEqual(['location']);
  });

  test('turns tracking off when background location is denied', async () => {
    const app = await startWithDenial('backgroundLocation');

    await emitFix(app);

    expect(getSentPosition(app)).toMatchObject({
      trackingState: 'off',
      lat: null,
    });
  });

  test('starts on return from the system settings', async () => {
    const app = await startWithDenial('backgroundLocation');

    app.services.permissions.deniedPermissions.clear();
    app.services.appState.setActive(true);
    await advanceTime(app);

    expect(getTrackingStatus(app)).toBe('active');
  });
});

describe('the foreground service', () => {
  const listNotifications = app =>
    listDeviceEvents(app, 'foregroundService').map(
      event => event.detail?.title ?? 'stopped',
    );

  test('outlasts the last mission until the queue is empty', async () => {
    const app = await startTrackedDay({
      missions: [{ status: 'in_progress' }],
    });
    setOnline(app, false);

    await changeStatuses(app, app.missions[0], 'completed');
    expect(listNotifications(app)).toEqual([
      'Your location is shared',
      'Sending your work',
    ]);

    setOnline(app, true);
    await advanceTime(app);
    expect(listNotifications(app).at(-1)).toBe('stopped');
  });

  test('lets fixes through while the screen is locked', async () => {
    const app = await startTrackedDay();

    app.services.appState.setActive(false);
    await emitFix(app);

    expect(listNotifications(app)).toEqual(['Your location is shared']);
    expect(listSentFixes(app)).toHaveLength(1);
  });

  test('stops at sign-out, even with a queue', async () => {
    const app = await startTrackedDay();
    setOnline(app, false);
    await changeStatuses(app, app.missions[0], 'arrived');

    await app.session.signOut();

    expect(listNotifications(app).at(-1)).toBe('stopped');
  });
});
