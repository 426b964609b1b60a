import {
  createOfflineFixture,
  listCommits,
  repeatAction,
} from '../helpers/queueFixture';
import { createSyncFixture } from '../helpers/syncFixture';

test('sends the newest of 960 fixes first, and no other as the latest position', async () => {
  const { phone, faults, backend, network } = await createOfflineFixture();
  await repeatAction(960, index => phone.recordFix({ at: index }));

  network.setConnected(true);
  await phone.drainItems();

  const [firstEntry, ...laterEntries] = listCommits(faults).flat();
  expect(firstEntry).toMatchObject({
    collection: 'driverPositions',
    record: { at: 959 },
  });
  expect(laterEntries.map(entry => entry.collection)).toEqual(
    Array(960).fill('positionFixes'),
  );
  expect(backend.listDocuments('positionFixes')).toHaveLength(960);
});

test('keeps a latest position that replaced the one in flight', async () => {
  const { phone, backend, user } = await createSyncFixture();

  await repeatAction(20, index => phone.recordFix({ at: index }));
  await phone.drainItems();

  expect(backend.getDocument('driverPositions', user.id).at).toBe(19);
});
