import { buildMission } from '../../dev/seed/builders';
import {
  selectMalformedMissionCount,
  selectRouteChanges,
} from '../../src/Redux/missionsSlice';
import { NOTE_TEMPLATE } from '../helpers/driverPhone';
import { createSyncFixture } from '../helpers/syncFixture';

const CHECK_INTERVAL_MS = 60_000;
const AFTER_MIDNIGHT_MS = Date.parse('2027-01-08T23:05:00Z');

/** After one full download, so that the next periodic check is incremental. */
async function createRouteFixture(options) {
  const fixture = await createSyncFixture(options);
  const { phone, faults, backend, clock, employer, user } = fixture;
  await phone.refreshRoute();
  faults.requests.length = 0;

  function addMission() {
    const mission = buildMission({
      employer,
      driver: user,
      nowMs: clock.now(),
      sequence: 9,
    });
    backend.saveMission(mission);
    return mission;
  }
  return { ...fixture, addMission };
}

const listMissionIds = phone => phone.listMissions().map(mission => mission.id);

describe('an added mission', () => {
  test.each([
    ['after 60 s', ({ clock }) => clock.advanceTime(CHECK_INTERVAL_MS)],
    ['on foregrounding', ({ services }) => services.appState.setActive(true)],
    ['on reconnection', ({ network }) => network.setConnected(true)],
  ])('appears with a notice %s', async (_name, triggerCheck) => {
    const fixture = await createRouteFixture();
    const { id } = fixture.addMission();

    await triggerCheck(fixture);
    await fixture.clock.advanceTime(0);

    expect(listMissionIds(fixture.phone)).toContain(id);
    expect(fixture.phone.selectState(selectRouteChanges)).toEqual({
      [id]: 'added',
    });
  });

  test('appears when the reconnection comes during a refresh that then fails', async () => {
    const { phone, faults, network, clock, addMission } =
      await createRouteFixture();
    faults.setFault('noAnswer');
    network.setConnected(true);
    await clock.advanceTime(1000);
    const { id } = addMission();

    faults.setFault('none');
    network.setConnected(true);
    await clock.advanceTime(20_000);

    expect(listMissionIds(phone)).toContain(id);
  });
});

describe('the periodic check', () => {
  test('reads only newer missions and the count', async () => {
    const { faults, clock } = await createRouteFixture();

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(faults.requests.map(request => request.name)).toEqual([
      'fetchUpdatedMissions',
      'countMissions',
    ]);
  });

  test('does not run in the background while tracking is off', async () => {
    const { services, faults, clock } = await createRouteFixture();
    services.appState.setActive(false);

    await clock.advanceTime(5 * CHECK_INTERVAL_MS);

    expect(faults.requests).toEqual([]);
  });

  test('announces a changed address', async () => {
    const { phone, backend, clock, mission } = await createRouteFixture({
      missions: [{}, {}],
    });
    backend.updateMission(mission.id, { address: '2 rue Neuve' });

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.getMission(mission).address).toBe('2 rue Neuve');
    expect(phone.selectState(selectRouteChanges)).toEqual({
      [mission.id]: 'changed',
    });
  });

  test('announces an added item', async () => {
    const { phone, backend, clock, mission } = await createRouteFixture();
    backend.setDocument('expectedItems', {
      id: 'item',
      missionId: mission.id,
      code: 'JL-1',
    });
    backend.updateMission(mission.id, {});

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.getDetails(mission).expectedItems).toMatchObject([
      { code: 'JL-1' },
    ]);
    expect(phone.selectState(selectRouteChanges)).toEqual({
      [mission.id]: 'changed',
    });
  });

  test("does not announce the driver's own status change", async () => {
    const { phone, clock, mission } = await createRouteFixture();

    await phone.changeStatuses(mission, 'arrived');
    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.selectState(selectRouteChanges)).toEqual({});
  });

  test.each([
    [
      'flagged as deleted',
      (backend, id) => backend.updateMission(id, { deleted: true }),
    ],
    [
      'deleted outright',
      (backend, id) => backend.deleteDocument('missions', id),
    ],
    [
      'reassigned',
      (backend, id) => backend.updateMission(id, { driverId: 'other' }),
    ],
    [
      'moved to tomorrow',
      (backend, id) => backend.updateMission(id, { date: '2027-01-09' }),
    ],
  ])('removes a mission that was %s', async (_name, removeMission) => {
    const { phone, backend, clock, mission } = await createRouteFixture();
    removeMission(backend, mission.id);

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.listMissions()).toEqual([]);
    expect(phone.selectState(selectRouteChanges)).toEqual({
      [mission.id]: 'removed',
    });
  });

  test('sees an exchange of missions that leaves the count unchanged', async () => {
    const { phone, backend, clock, mission, addMission } =
      await createRouteFixture();
    backend.updateMission(mission.id, { driverId: 'other' });
    const { id } = addMission();

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(listMissionIds(phone)).toEqual([id]);
  });

  test('keeps the last valid version of a mission that became malformed', async () => {
    const { phone, backend, clock, mission } = await createRouteFixture();
    backend.updateMission(mission.id, { lat: 'north' });

    await clock.advanceTime(2 * CHECK_INTERVAL_MS);

    expect(phone.listMissions()).toMatchObject([{ lat: mission.lat }]);
    expect(phone.selectState(selectMalformedMissionCount)).toBe(1);
  });

  test('downloads a template that was missing, once it exists', async () => {
    const { phone, backend, clock, mission } = await createRouteFixture({
      missions: [{ formTemplateId: 'late' }],
    });
    backend.setDocument('formTemplates', { id: 'late', ...NOTE_TEMPLATE });

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.getDetails(mission).formTemplate).toMatchObject({
      id: 'late',
    });
  });
});

describe('a full download', () => {
  test.each(['fetchAccount', 'fetchMissions', 'fetchExpectedItems'])(
    'keeps all 5 missions when the network dies at %s',
    async requestName => {
      const { phone, faults } = await createRouteFixture({
        missions: Array(5).fill({}),
      });
      faults.setFault('unreachable', ({ name }) => name === requestName);

      await expect(phone.refreshRoute()).rejects.toMatchObject({
        code: 'offline',
      });

      expect(phone.listMissions()).toHaveLength(5);
    },
  );

  test('writes nothing when nothing changed', async () => {
    const { phone, services } = await createRouteFixture({
      missions: [{ items: [{ code: 'JL-1', label: 'Parcel' }] }],
      formTemplate: NOTE_TEMPLATE,
    });
    const countRowChanges = () =>
      services.database.query('SELECT total_changes()');
    const changesBefore = await countRowChanges();

    await phone.refreshRoute();

    expect(await countRowChanges()).toEqual(changesBefore);
  });

  test('keeps the template version that the mission was downloaded with', async () => {
    const { phone, backend, mission } = await createRouteFixture({
      formTemplate: NOTE_TEMPLATE,
    });
    backend.setDocument('formTemplates', {
      id: 'template',
      ...NOTE_TEMPLATE,
      version: 2,
    });

    await phone.refreshRoute();

    expect(await phone.submitForm(mission)).toMatchObject({
      templateVersion: 1,
    });
  });

  test('keeps an unsent status while it takes the newer fields', async () => {
    const { phone, backend, faults, mission } = await createRouteFixture();
    faults.setFault('http500', ({ name }) => name === 'commitRecords');
    await phone.changeStatuses(mission, 'arrived');
    backend.updateMission(mission.id, { address: '2 rue Neuve' });

    await phone.refreshRoute();

    expect(phone.getMission(mission)).toMatchObject({
      status: 'arrived',
      address: '2 rue Neuve',
    });
  });

  test('keeps what was captured for a removed mission', async () => {
    const { phone, backend, mission } = await createRouteFixture();
    await phone.addPhoto(mission);
    backend.deleteDocument('missions', mission.id);

    await phone.refreshRoute();

    expect(phone.getMission(mission).deleted).toBe(true);
    expect(phone.getDetails(mission).attachments).toHaveLength(1);
  });
});

describe('past midnight', () => {
  test('the new day replaces the old one without a new sign-in', async () => {
    const { phone, clock, addMission } = await createRouteFixture();
    clock.setTime(AFTER_MIDNIGHT_MS);
    const { id } = addMission();

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.listMissions()).toMatchObject([{ id, date: '2027-01-09' }]);
  });

  test('a mission whose slot has not ended stays listed', async () => {
    const { phone, clock, mission } = await createRouteFixture({
      missions: [{ slotEnd: AFTER_MIDNIGHT_MS + 3_600_000 }],
    });
    clock.setTime(AFTER_MIDNIGHT_MS);

    await phone.refreshRoute();

    expect(listMissionIds(phone)).toEqual([mission.id]);
  });

  test('a started mission stays listed, even three days later', async () => {
    const { phone, clock, mission } = await createRouteFixture();
    await phone.changeStatuses(mission, 'arrived');
    clock.setTime(Date.parse('2027-01-11T08:00:00Z'));

    await phone.refreshRoute();

    expect(listMissionIds(phone)).toEqual([mission.id]);
  });

  test('work that waited for a week is still sent', async () => {
    const { phone, backend, network, clock, mission } =
      await createRouteFixture();
    network.setConnected(false);
    await phone.changeStatuses(mission, 'arrived', 'failed');
    await phone.addPhoto(mission);
    clock.setTime(Date.parse('2027-01-15T08:00:00Z'));
    await phone.restartApp();
    await clock.advanceTime(0);

    network.setConnected(true);
    await clock.advanceTime(0);

    expect(backend.getDocument('missions', mission.id).status).toBe('failed');
    expect(await phone.listItems()).toEqual([]);
  });
});
