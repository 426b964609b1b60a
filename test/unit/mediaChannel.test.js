import { SLOW_MODE_DELAY_MS } from '../../dev/fakes/fakeMediaStore';
import { selectPendingCount } from '../../src/Redux/syncSlice';
import { createOfflineFixture, repeatAction } from '../helpers/queueFixture';
import { createSyncFixture } from '../helpers/syncFixture';

test('starts with the 8 oldest files', async () => {
  const { phone, faults, mediaStore, clock, mission } =
    await createSyncFixture();
  mediaStore.setFailureMode('slow');

  const photos = await repeatAction(10, () => phone.addPhoto(mission));
  await clock.advanceTime(0);

  const uploadIds = faults.listRequests('upload').map(({ args }) => args[0].id);
  expect(uploadIds).toEqual(photos.slice(0, 8).map(photo => photo.id));
});

test('uploads each file of a backlog once', async () => {
  const { phone, faults, network, mission } = await createOfflineFixture();
  await repeatAction(20, () => phone.addPhoto(mission));

  network.setConnected(true);
  await Promise.all([phone.drainItems(), phone.retryNow()]);

  expect(faults.listRequests('upload')).toHaveLength(20);
});

test('never delays a status behind slow photos', async () => {
  const { phone, backend, mediaStore, clock, mission } =
    await createSyncFixture();
  mediaStore.setFailureMode('slow');
  await repeatAction(5, () => phone.addPhoto(mission));

  await phone.changeStatuses(mission, 'arrived');
  await clock.advanceTime(0);

  expect(backend.getDocument('missions', mission.id).status).toBe('arrived');
  expect(phone.selectState(selectPendingCount)).toBe(5);
});

test('stores the remote key of an acknowledged file', async () => {
  const { phone, mediaStore, clock, mission } = await createSyncFixture();
  mediaStore.setFailureMode('slow');
  const { id } = await phone.addPhoto(mission);

  await clock.advanceTime(SLOW_MODE_DELAY_MS);
  await phone.restartApp();

  expect(phone.getDetails(mission).attachments).toMatchObject([
    { synced: true, remoteKey: `${id}.jpg` },
  ]);
});

test.each([
  ['http500', 'server'],
  ['unreachable', 'offline'],
])(
  'keeps the queue item when the upload fails with %s',
  async (mode, errorCode) => {
    const { phone, mediaStore, mission } = await createSyncFixture();
    mediaStore.setFailureMode(mode);

    await phone.addPhoto(mission);
    await phone.drainItems();

    expect(await phone.listItems()).toMatchObject([
      { retryCount: 1, errorCode },
    ]);
  },
);

test('uploads the other files when one is missing from the phone', async () => {
  const { phone, services, network, mission } = await createOfflineFixture();
  const [{ id, localUri }] = await repeatAction(6, () =>
    phone.addPhoto(mission),
  );
  await services.files.deleteFile(localUri);

  network.setConnected(true);
  await phone.drainItems();

  expect(await phone.listItems()).toMatchObject([
    { id, errorCode: 'fileMissing' },
  ]);
});
