import { selectRouteChanges } from '../../src/Redux/missionsSlice';
import { NOTE_TEMPLATE } from '../helpers/driverPhone';
import {
  CHECK_INTERVAL_MS,
  createRouteFixture,
  listMissionIds,
} from '../helpers/routeFixture';

const AFTER_MIDNIGHT_MS = Date.parse('2027-01-08T23:05:00Z');
const YESTERDAY_FIELDS = {
  date: '2027-01-07',
  slotEnd: Date.parse('2027-01-07T11:00:00Z'),
};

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

describe('a rescheduled mission', () => {
  test('continues its form revisions after local retention deleted it', async () => {
    const { phone, backend, clock, mission } = await createRouteFixture({
      formTemplate: NOTE_TEMPLATE,
    });
    await phone.submitForm(mission);
    backend.updateMission(mission.id, { date: '2027-01-09' });
    await clock.advanceTime(CHECK_INTERVAL_MS);
    clock.setTime(AFTER_MIDNIGHT_MS);
    backend.setFailure('offline');
    await phone.restartApp();
    await clock.advanceTime(0);
    expect(phone.getMission(mission)).toBeNull();

    backend.setFailure(null);
    await phone.refreshRoute();

    expect(await phone.submitForm(mission)).toMatchObject({ revision: 2 });
  });

  test('is announced as removed when it moves to yesterday', async () => {
    const { phone, backend, clock, mission } = await createRouteFixture();
    backend.updateMission(mission.id, YESTERDAY_FIELDS);

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.selectState(selectRouteChanges)).toEqual({
      [mission.id]: 'removed',
    });
  });

  test('is announced as added when it moves from yesterday to today', async () => {
    const { phone, backend, clock, mission } = await createRouteFixture();
    backend.updateMission(mission.id, YESTERDAY_FIELDS);
    await clock.advanceTime(CHECK_INTERVAL_MS);
    backend.updateMission(mission.id, { date: mission.date });

    await clock.advanceTime(CHECK_INTERVAL_MS);

    expect(phone.selectState(selectRouteChanges)).toEqual({
      [mission.id]: 'added',
    });
  });
});
