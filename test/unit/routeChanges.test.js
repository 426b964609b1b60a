import { selectRouteChanges } from '../../src/Redux/missionsSlice';
import {
  CHECK_INTERVAL_MS,
  createRouteFixture,
  listMissionIds,
} from '../helpers/routeFixture';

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

  test('reads a change from a console whose clock is a minute behind', async () => {
    const { phone, backend, clock, missions } = await createRouteFixture({
      missions: [{}, {}],
    });
    backend.updateMission(missions[0].id, { updatedAt: clock.now() });
    await phone.refreshRoute();
    backend.updateMission(missions[1].id, {
      address: '2 rue Neuve',
      updatedAt: clock.now() - 60_000,
    });

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.getMission(missions[1]).address).toBe('2 rue Neuve');
  });

  test("applies a change whose updatedAt is after the phone's time", async () => {
    const { phone, backend, clock, mission } = await createRouteFixture();
    backend.updateMission(mission.id, {
      address: '2 rue Neuve',
      updatedAt: clock.now() + 3_600_000,
    });

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.getMission(mission).address).toBe('2 rue Neuve');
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
});

describe('after a console updatedAt in the future', () => {
  test.each([
    ['the same mission', 0],
    ['another mission', 1],
  ])('a change to %s is downloaded', async (_name, missionIndex) => {
    const { phone, backend, clock, missions } = await createRouteFixture({
      missions: [{}, {}],
    });
    backend.updateMission(missions[0].id, {
      updatedAt: clock.now() + 3_600_000,
    });
    await clock.advanceTime(CHECK_INTERVAL_MS);
    const mission = missions[missionIndex];
    backend.updateMission(mission.id, { address: '2 rue Neuve' });

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.getMission(mission).address).toBe('2 rue Neuve');
  });
});
