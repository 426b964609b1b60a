import { NOTE_TEMPLATE } from '../helpers/driverPhone';
import { createRouteFixture } from '../helpers/routeFixture';
import { createSyncFixture } from '../helpers/syncFixture';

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

test('replaces a version whose updatedAt was in the future at sign-in', async () => {
  const { phone, backend, clock, user, mission } = await createSyncFixture({
    signsIn: false,
  });
  backend.updateMission(mission.id, { updatedAt: clock.now() + 3_600_000 });
  await phone.signIn(user);
  backend.updateMission(mission.id, { address: '2 rue Neuve' });

  await phone.refreshRoute();

  expect(phone.getMission(mission).address).toBe('2 rue Neuve');
});

test('keeps what was captured for a removed mission', async () => {
  const { phone, backend, mission } = await createRouteFixture();
  await phone.addPhoto(mission);
  backend.deleteDocument('missions', mission.id);

  await phone.refreshRoute();

  expect(phone.getMission(mission).deleted).toBe(true);
  expect(phone.getDetails(mission).attachments).toHaveLength(1);
});
