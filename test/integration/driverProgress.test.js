import times from 'lodash/times';
import { ERASED_DRIVER_ID } from '../../admin/privacy/dataSubject';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { MEDIA_DIRECTORY } from '../../dev/backend/localEnvironment';
import { updateMission } from '../../dev/seed/consoleWrites';
import { applyMissionChange } from '../../functions/src/fleet/driverProgress';
import { computeFleetSummary } from '../../functions/src/fleet/summary';
import { addDays, getWorkDayEndMs } from '../../src/Domain/workDay';
import { runAdminCommand } from '../helpers/adminCommand';
import {
  createDriverDay,
  createUser,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';
import { waitForFleetTotal } from '../helpers/fleetFixtures';
import { waitUntil } from '../helpers/waitUntil';

async function createCountedDay(missions = [{}]) {
  const day = await createDriverDay({ missions });
  await waitForFleetTotal(day.employer, missions.length);
  return { ...day, mission: day.missions[0] };
}

function getMissionReference({ id }) {
  return connectAdminApp().firestore.collection('missions').doc(id);
}

/** Updates the mission and returns the `{ before, after }` of the resulting trigger event. */
async function changeMission(mission, changes) {
  const before = await getMissionReference(mission).get();
  await updateMission(mission.id, changes);
  return { before, after: await getMissionReference(mission).get() };
}

async function getDriverCounts(driver, nowMs = Date.now()) {
  const { drivers } = await computeFleetSummary(driver.employerId, nowMs);
  return drivers.find(({ id }) => id === driver.id).counts;
}

test('the trigger follows a status change', async () => {
  const { driver, mission } = await createCountedDay();

  await updateMission(mission.id, { status: 'arrived' });
  await waitUntil(async () => (await getDriverCounts(driver)).ongoing === 1);

  expect(await getDriverCounts(driver)).toMatchObject({ total: 1, planned: 0 });
});

test('the trigger follows a hard deletion', async () => {
  const { employer, driver, mission } = await createCountedDay([
    { status: 'failed' },
    {},
  ]);

  await getMissionReference(mission).delete();
  await waitForFleetTotal(employer, 1);

  expect(await getDriverCounts(driver)).toMatchObject({
    failed: 0,
    planned: 1,
  });
});

test('a mission becomes delayed with no write', async () => {
  const { driver, mission } = await createCountedDay([
    { status: 'in_progress' },
  ]);

  expect((await getDriverCounts(driver, mission.slotEnd)).delayed).toBe(0);
  expect((await getDriverCounts(driver, mission.slotEnd + 1)).delayed).toBe(1);
});

test.each([
  ['deleted', { deleted: true }],
  ['malformed', { slotEnd: 'noon' }],
])('a %s mission does not count', async (_description, changes) => {
  const { driver, mission } = await createCountedDay();

  await applyMissionChange(await changeMission(mission, changes));

  expect((await getDriverCounts(driver)).total).toBe(0);
});

test('a repeated event counts once', async () => {
  const { driver, mission } = await createCountedDay();
  const change = await changeMission(mission, { status: 'completed' });

  await applyMissionChange(change);
  await applyMissionChange(change);

  expect(await getDriverCounts(driver)).toMatchObject({
    total: 1,
    completed: 1,
  });
});

test('a late event does not bring an earlier status back', async () => {
  const { driver, mission } = await createCountedDay();
  const arrival = await changeMission(mission, { status: 'arrived' });
  const failure = await changeMission(mission, { status: 'failed' });

  await applyMissionChange(failure);
  await applyMissionChange(arrival);

  expect(await getDriverCounts(driver)).toMatchObject({
    ongoing: 0,
    failed: 1,
  });
});

test('a late event does not bring a deleted mission back', async () => {
  const { driver, mission } = await createCountedDay();
  const arrival = await changeMission(mission, { status: 'arrived' });
  const deletion = await changeMission(mission, { deleted: true });

  await applyMissionChange(deletion);
  await applyMissionChange(arrival);

  expect((await getDriverCounts(driver)).total).toBe(0);
});

test('two reassignments handled in reverse order leave the mission with the last driver', async () => {
  const { employer, driver, mission } = await createCountedDay();
  const secondDriver = await createUser(employer);
  const lastDriver = await createUser(employer);
  const firstChange = await changeMission(mission, {
    driverId: secondDriver.id,
  });
  const lastChange = await changeMission(mission, { driverId: lastDriver.id });

  await applyMissionChange(lastChange);
  await applyMissionChange(firstChange);

  expect((await getDriverCounts(driver)).total).toBe(0);
  expect((await getDriverCounts(secondDriver)).total).toBe(0);
  expect((await getDriverCounts(lastDriver)).total).toBe(1);
});

test('a mission moved to another date counts on that date only', async () => {
  const { employer, driver, mission } = await createCountedDay();
  const tomorrowMs = getWorkDayEndMs(mission.date, employer.timeZone);

  await applyMissionChange(
    await changeMission(mission, { date: addDays(mission.date, 1) }),
  );

  expect((await getDriverCounts(driver)).total).toBe(0);
  expect((await getDriverCounts(driver, tomorrowMs)).total).toBe(1);
});

test('a mission moved to today from a date whose document has expired counts', async () => {
  const { driver, mission } = await createCountedDay([{ status: 'failed' }]);
  await applyMissionChange(
    await changeMission(mission, { date: addDays(mission.date, -7) }),
  );
  for (const { id } of await listDriverDocuments('driverProgress', driver)) {
    await connectAdminApp().firestore.doc(`driverProgress/${id}`).delete();
  }

  await applyMissionChange(
    await changeMission(mission, { date: mission.date, status: 'planned' }),
  );

  expect(await getDriverCounts(driver)).toMatchObject({ total: 1, planned: 1 });
});

test('the missions of an erased driver count once, under no name', async () => {
  const { employer, driver } = await createCountedDay([
    { status: 'completed' },
    {},
  ]);

  await runAdminCommand([
    'erase-user',
    driver.id,
    '--yes',
    '--media-directory',
    MEDIA_DIRECTORY,
  ]);
  await waitForFleetTotal(employer, 2);

  const { drivers } = await computeFleetSummary(employer.id, Date.now());
  expect(drivers).toMatchObject([
    {
      id: ERASED_DRIVER_ID,
      displayName: null,
      counts: { completed: 1, planned: 1 },
    },
  ]);
});

test('after midnight only the started mission of yesterday still counts', async () => {
  const { employer, driver, mission } = await createCountedDay([
    { status: 'in_progress' },
    { status: 'completed' },
    { status: 'planned' },
  ]);
  const tomorrowMs = getWorkDayEndMs(mission.date, employer.timeZone);

  expect(await getDriverCounts(driver, tomorrowMs)).toMatchObject({
    total: 1,
    ongoing: 1,
  });
});

test('concurrent events of one route lose no entry', async () => {
  const { driver, missions } = await createCountedDay(times(20, () => ({})));
  const changes = await Promise.all(
    missions.map(mission => changeMission(mission, { status: 'completed' })),
  );

  await Promise.all(changes.map(applyMissionChange));

  expect((await getDriverCounts(driver)).completed).toBe(20);
});

test('the customer name leaves the progress documents when the mission closes', async () => {
  const { driver, mission } = await createCountedDay([{ status: 'arrived' }]);
  const readProgress = async () =>
    JSON.stringify(await listDriverDocuments('driverProgress', driver));
  expect(await readProgress()).toContain(mission.customerName);

  await applyMissionChange(await changeMission(mission, { status: 'failed' }));

  expect(await readProgress()).not.toContain(mission.customerName);
});
