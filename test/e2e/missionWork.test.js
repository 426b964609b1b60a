import times from 'lodash/times';
import { updateMission } from '../../dev/seed/consoleWrites';
import {
  createDriverDay,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';
import {
  listMissionCards,
  openMission,
  pressStatuses,
} from './pages/missionPages';
import { openPhone } from './pages/phone';

async function signInToDay(dayOptions) {
  const day = await createDriverDay(dayOptions);
  const phone = await openPhone();
  await phone.signIn(day.driver);
  await phone.showsText(day.missions[0].customerName);
  return { ...day, phone };
}

test('acceptance 1: the first sign-in lists 5 missions in sequence order', async () => {
  const { phone, missions } = await signInToDay({
    missions: times(5, () => ({})),
  });
  await phone.showsText(missions[4].customerName);

  expect(await listMissionCards(phone)).toEqual(
    missions.map(mission => expect.stringContaining(mission.customerName)),
  );
});

test('acceptance 4: completion is blocked with a message that names the missing item', async () => {
  const items = [{ code: '3760123450027', label: 'Cool box' }];
  const { phone, driver, missions } = await signInToDay({
    missions: [{ status: 'in_progress', items }],
  });
  await openMission(phone, missions[0]);

  await pressStatuses(phone, 'completed');

  expect(await phone.showsText('Scan “Cool box”')).toBe(true);
  expect(await listDriverDocuments('statusEvents', driver)).toEqual([]);
});

test.each(['arrived', 'in_progress'])(
  'acceptance 5: Failed cannot be saved without a reason from %s',
  async status => {
    const { phone, driver, missions } = await signInToDay({
      missions: [{ status }],
    });
    await openMission(phone, missions[0]);

    await pressStatuses(phone, 'failed');
    await phone.pressButton('Mark as failed');

    expect(await phone.showsText('Choose a reason or write a note.')).toBe(
      true,
    );
    expect(await listDriverDocuments('statusEvents', driver)).toEqual([]);
  },
);

test('acceptance 8: a mission deleted in the database leaves Today on refresh', async () => {
  const { phone, missions } = await signInToDay({ missions: [{}, {}] });
  await updateMission(missions[0].id, { deleted: true });

  await phone.pressButton('Refresh');
  await phone.showsText('Your route has changed');

  expect(await listMissionCards(phone)).toEqual([
    expect.stringContaining(missions[1].customerName),
  ]);
});

test('work done offline is still there after a restart while offline', async () => {
  const { phone, missions } = await signInToDay();
  await phone.setControls({ isAirplaneMode: true });
  await openMission(phone, missions[0]);
  await pressStatuses(phone, 'arrived', 'in_progress');
  await phone.getButton('Completed').waitFor();

  await phone.page.reload();

  expect(await phone.showsText('Offline · 2 pending')).toBe(true);
  expect(await phone.showsText('In progress')).toBe(true);
});
