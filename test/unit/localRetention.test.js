import { selectMission } from '../../src/Redux/missionsSlice';
import { NOTE_TEMPLATE } from '../helpers/driverPhone';
import { readLocalStores } from '../helpers/localStores';
import {
  advanceTime,
  changeStatuses,
  emitFix,
  jumpToTime,
  ORIGIN,
  restartApp,
  setOnline,
  startTrackedDay,
} from '../helpers/trackedDriver';

const NEXT_MORNING = '2027-01-09T07:00+01:00';
const CLEANUP_INTERVAL_MS = 15 * 60_000;

/** A mission in progress with a fix, a scan, a photo and a form draft. */
async function workOnMission({ isOnline = true } = {}) {
  const app = await startTrackedDay({
    missions: [
      { status: 'in_progress', items: [{ code: 'A1', label: 'Box' }] },
    ],
    formTemplate: NOTE_TEMPLATE,
  });
  const { attachments, forms, scans } = app.controllers;
  const [{ id: missionId, items }] = app.missions;
  setOnline(app, isOnline);

  await emitFix(app);
  await scans.recordItemScan({
    item: items[0],
    code: 'A1',
    entryMethod: 'camera',
  });
  await forms.saveDraft({ missionId, inputs: { note: 'Gate locked' } });
  const photo = await attachments.addPhoto({
    missionId,
    uri: app.services.files.createCapture(),
  });
  await advanceTime(app);
  return { ...app, missionId, photo };
}

async function closeMission({ controllers, missionId }) {
  await controllers.missions.changeStatus({
    missionId,
    to: 'failed',
    reason: 'No access',
  });
}

async function reachNextDay(app) {
  await jumpToTime(app, NEXT_MORNING);
  await advanceTime(app, CLEANUP_INTERVAL_MS);
}

const getMission = app => selectMission(app.store.getState(), app.missionId);

test('drops a sent day with its records, drafts and files', async () => {
  const app = await workOnMission();
  await closeMission(app);

  await reachNextDay(app);

  const storedText = await readLocalStores(app.services);
  expect(storedText).not.toContain(app.missionId);
  expect(storedText).not.toContain(app.photo.id);
});

test('keeps today’s closed missions', async () => {
  const app = await workOnMission();
  await closeMission(app);

  await advanceTime(app, CLEANUP_INTERVAL_MS);

  expect(getMission(app)).not.toBeNull();
});

test('keeps unsent work of an earlier day, and sends it later', async () => {
  const app = await workOnMission({ isOnline: false });
  await closeMission(app);
  await reachNextDay(app);
  expect(getMission(app)).not.toBeNull();

  setOnline(app, true);
  await advanceTime(app);

  expect(app.backend.listDocuments('mediaFiles')[0].content).toHaveLength(
    app.photo.bytes,
  );
});

test('keeps an earlier mission that is still in progress', async () => {
  const app = await workOnMission();

  await reachNextDay(app);

  expect(await app.controllers.forms.loadDraft(app.missionId)).toEqual({
    note: 'Gate locked',
  });
});

test('keeps an earlier mission that was closed today', async () => {
  const app = await workOnMission();
  await jumpToTime(app, NEXT_MORNING);
  await closeMission(app);

  await advanceTime(app, CLEANUP_INTERVAL_MS);

  expect(getMission(app)).not.toBeNull();
});

test('deletes only the files without a row at start-up', async () => {
  const app = await workOnMission({ isOnline: false });
  await app.services.files.writeBase64('media/orphan.jpg', 'AAAA');

  await restartApp(app);

  expect(await app.services.files.listFiles('media')).toEqual([
    app.photo.localUri,
  ]);
});

test('keeps no coordinates of a fix once it is sent', async () => {
  const app = await startTrackedDay();

  await emitFix(app);

  expect(await readLocalStores(app.services)).not.toContain(`:${ORIGIN.lat},`);
});

describe('the counts of Your data', () => {
  test('match what was collected today, sent or not', async () => {
    const app = await workOnMission({ isOnline: false });
    await advanceTime(app, 60_000);

    expect(await app.controllers.privacy.countCollectedData()).toEqual({
      positions: 3,
      photo: 1,
      signature: 0,
      voice: 0,
      itemScans: 1,
      formResponses: 0,
      statusEvents: 0,
    });
  });

  test('return to zero on a new day', async () => {
    const app = await startTrackedDay();
    await emitFix(app);
    await changeStatuses(app, app.missions[0], 'arrived');

    await jumpToTime(app, NEXT_MORNING);

    expect(await app.controllers.privacy.countCollectedData()).toMatchObject({
      positions: 0,
      statusEvents: 0,
    });
  });
});
