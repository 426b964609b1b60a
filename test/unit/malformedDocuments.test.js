import { selectMalformedMissionCount } from '../../src/Redux/missionsSlice';
import { NOTE_TEMPLATE } from '../helpers/driverPhone';
import { CHECK_INTERVAL_MS, createRouteFixture } from '../helpers/routeFixture';

test('keeps the last valid version of a mission that became malformed', async () => {
  const { phone, backend, clock, mission } = await createRouteFixture();
  backend.updateMission(mission.id, { lat: 'north' });

  await clock.advanceTime(2 * CHECK_INTERVAL_MS);

  expect(phone.listMissions()).toMatchObject([{ lat: mission.lat }]);
  expect(phone.selectState(selectMalformedMissionCount)).toBe(1);
});

test('adopts the cancellation of a mission that became malformed', async () => {
  const { phone, backend, clock, mission } = await createRouteFixture();
  const cancellation = { status: 'failed', statusReason: 'Cancelled' };
  backend.updateMission(mission.id, { ...cancellation, slotEnd: null });

  await clock.advanceTime(CHECK_INTERVAL_MS);

  expect(phone.getMission(mission)).toMatchObject(cancellation);
});

test('takes the new address and keeps the stored items when an item is malformed', async () => {
  const { phone, backend, clock, mission } = await createRouteFixture({
    missions: [{ items: [{ code: 'JL-1', label: 'Parcel' }] }],
  });
  backend.setDocument('expectedItems', {
    id: 'item',
    missionId: mission.id,
    code: '',
  });
  backend.updateMission(mission.id, { address: '2 rue Neuve' });

  await clock.advanceTime(CHECK_INTERVAL_MS);

  expect(phone.getMission(mission).address).toBe('2 rue Neuve');
  expect(phone.getDetails(mission).expectedItems).toMatchObject([
    { code: 'JL-1' },
  ]);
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
