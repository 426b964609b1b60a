import { selectMalformedMissionCount } from '../../src/Redux/missionsSlice';
import { selectSession } from '../../src/Redux/sessionSlice';
import { NOTE_TEMPLATE } from '../helpers/driverPhone';
import { createSyncFixture } from '../helpers/syncFixture';

test('reports its progress in missions', async () => {
  const { phone, user } = await createSyncFixture({
    signsIn: false,
    missions: Array(14).fill({}),
  });
  const onProgress = jest.fn();

  await phone.signIn(user, { onProgress });

  expect(onProgress.mock.calls.flat().slice(-3)).toEqual([
    { downloadedCount: 0, totalCount: 14 },
    { downloadedCount: 9, totalCount: 14 },
    { downloadedCount: 14, totalCount: 14 },
  ]);
});

describe.each([
  'fetchMissions',
  'fetchExpectedItems',
  'fetchFormTemplate',
  'fetchDriverRecords',
])('when it is interrupted at %s', requestName => {
  async function createInterruptedFixture() {
    const fixture = await createSyncFixture({
      signsIn: false,
      formTemplate: NOTE_TEMPLATE,
    });
    fixture.faults.setFault('unreachable', ({ name }) => name === requestName);
    await expect(fixture.phone.signIn(fixture.user)).rejects.toMatchObject({
      code: 'offline',
    });
    fixture.faults.setFault('none');
    return fixture;
  }

  test('a restart finds no partial day', async () => {
    const { phone, services } = await createInterruptedFixture();

    await phone.restartApp();

    expect(phone.selectState(selectSession).phase).toBe('signedOut');
    expect(await services.database.query('SELECT id FROM missions')).toEqual(
      [],
    );
  });

  test('a second sign-in downloads the day', async () => {
    const { phone, user } = await createInterruptedFixture();

    await phone.signIn(user);

    expect(phone.listMissions()).toHaveLength(1);
  });
});

test('downloads a shared template once', async () => {
  const { phone, faults, user } = await createSyncFixture({
    signsIn: false,
    missions: [{}, {}, {}],
    formTemplate: NOTE_TEMPLATE,
  });

  await phone.signIn(user);

  expect(faults.listRequests('fetchFormTemplate')).toHaveLength(1);
});

test.each([
  ['no address', { address: undefined }],
  ['an unknown status', { status: 'postponed' }],
  ['an item without a code', { items: [{ code: '' }] }],
])('reports a mission with %s and lists the others', async (_name, fields) => {
  const { phone, missions } = await createSyncFixture({
    missions: [fields, {}],
  });

  expect(phone.listMissions()).toMatchObject([{ id: missions[1].id }]);
  expect(phone.selectState(selectMalformedMissionCount)).toBe(1);
});

test("lists yesterday's started mission and not its closed one", async () => {
  const { phone, missions } = await createSyncFixture({
    missions: [
      { date: '2027-01-07', status: 'completed' },
      { date: '2027-01-07', status: 'in_progress' },
    ],
  });

  expect(phone.listMissions()).toMatchObject([{ id: missions[1].id }]);
});

test('restores the records of a malformed mission once it is repaired', async () => {
  const { phone, backend, user, mission } = await createSyncFixture({
    signsIn: false,
    missions: [{ status: 'arrived', address: undefined }],
  });
  const event = {
    id: 'event',
    missionId: mission.id,
    from: 'planned',
    to: 'arrived',
    at: 1,
  };
  backend.setDocument('statusEvents', event);
  await phone.signIn(user);

  backend.updateMission(mission.id, { address: '2 rue Neuve' });
  await phone.refreshRoute();

  expect(phone.getDetails(mission).statusEvents).toMatchObject([event]);
});
