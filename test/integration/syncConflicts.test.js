import { updateMission } from '../../dev/seed/consoleWrites';
import { NOTE_TEMPLATE } from '../helpers/driverPhone';
import {
  getServerDocument,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';
import { isCommitRequest } from '../helpers/networkProxy';
import { createProxiedFixture, deleteMission } from '../helpers/proxiedFixture';
import { waitUntil } from '../helpers/waitUntil';

const getServerStatus = async ({ id }) =>
  (await getServerDocument('missions', id)).status;

test.each([
  ['flagged as deleted', id => updateMission(id, { deleted: true })],
  ['deleted outright', deleteMission],
  ['reassigned', id => updateMission(id, { driverId: 'another-driver' })],
])(
  'offline work for a mission that was %s is still uploaded',
  async (_name, removeMission) => {
    const { phone, network, driver, mission } = await createProxiedFixture({
      formTemplate: NOTE_TEMPLATE,
    });
    network.setConnected(false);
    await phone.changeStatuses(mission, 'arrived');
    await phone.addExtraItem(mission);
    await phone.submitForm(mission);
    await phone.addPhoto(mission);
    await removeMission(mission.id);

    network.setConnected(true);
    await phone.drainItems();
    await waitUntil(() => phone.listMissions().length === 0);

    expect(await phone.listItems()).toEqual([]);
    for (const collection of [
      'statusEvents',
      'itemScans',
      'formResponses',
      'attachments',
    ]) {
      expect(await listDriverDocuments(collection, driver)).toHaveLength(1);
    }
  },
);

test('a deleted mission in a batch does not hold back the status of another', async () => {
  const { phone, network, missions } = await createProxiedFixture({
    missions: [{}, {}],
  });
  network.setConnected(false);
  await phone.changeStatuses(missions[0], 'arrived');
  await phone.changeStatuses(
    missions[1],
    'arrived',
    'in_progress',
    'completed',
  );
  await deleteMission(missions[0].id);

  network.setConnected(true);
  await phone.drainItems();

  expect(await getServerStatus(missions[1])).toBe('completed');
});

test.each([
  [
    'closed',
    { status: 'failed', statusReason: 'Cancelled' },
    ['arrived', 'in_progress', 'completed'],
  ],
  ['further on', { status: 'in_progress' }, ['arrived']],
])(
  "the phone adopts the server's status when it is %s",
  async (_name, serverFields, statuses) => {
    const { phone, proxy, driver, mission } = await createProxiedFixture();
    proxy.setFault('http500', isCommitRequest);
    await phone.changeStatuses(mission, ...statuses);
    await updateMission(mission.id, serverFields);

    proxy.setFault('none');
    await phone.retryNow();
    await waitUntil(
      () => phone.getMission(mission).status === serverFields.status,
    );

    expect(await phone.listItems()).toEqual([]);
    expect(await getServerStatus(mission)).toBe(serverFields.status);
    expect(await listDriverDocuments('statusEvents', driver)).toHaveLength(
      statuses.length,
    );
  },
);

test('a refused mission update is kept when the query shows no conflict', async () => {
  const { phone, proxy, mission } = await createProxiedFixture();
  proxy.setFault(
    'refusal',
    request => isCommitRequest(request) && request.body.includes('/missions/'),
  );
  await phone.changeStatuses(mission, 'arrived');
  await phone.drainItems();
  expect(await phone.listItems()).toMatchObject([{ errorCode: 'refused' }]);

  proxy.setFault('none');
  await phone.retryNow();

  expect(await getServerStatus(mission)).toBe('arrived');
});

test('a refused mission update is kept when the mission query fails', async () => {
  const { phone, proxy, mission } = await createProxiedFixture();
  await deleteMission(mission.id);
  proxy.setFault('unreachable', ({ url }) => url.includes(':runQuery'));

  await phone.changeStatuses(mission, 'arrived');
  await phone.drainItems();

  expect(await phone.listItems()).toHaveLength(1);
});

test('a mission that comes back gets the status that was dropped while it was away', async () => {
  const { phone, driver, mission } = await createProxiedFixture();
  await updateMission(mission.id, { deleted: true });
  await phone.changeStatuses(mission, 'arrived', 'failed');
  await phone.drainItems();
  await updateMission(mission.id, { deleted: false });

  await phone.refreshRoute();
  await phone.drainItems();

  expect(await getServerStatus(mission)).toBe('failed');
  expect(await listDriverDocuments('statusEvents', driver)).toHaveLength(2);
});
