import { selectLoadingScans } from '../../src/Redux/parcelLookupSlice';
import {
  createScannerFixture,
  GTIN,
  repeatFrames,
} from '../helpers/scannerFixture';
import { startApp } from '../helpers/startApp';

test('names the parcel that stays in view once a parcel of another mission has left it', async () => {
  const { readFrames, missions } = await createScannerFixture({
    isLookup: true,
  });
  await readFrames(['JL-1'], ['JL-1', 'JL-OTHER']);

  expect(await readFrames(...repeatFrames(40, ['JL-1']))).toMatchObject([
    { type: 'repeat', item: { missionId: missions[0].id } },
  ]);
});

test('names the open mission on a repeat, although a closed one had the same code', async () => {
  const { readFrames, clearView, missions } = await createScannerFixture({
    isLookup: true,
    codes: [GTIN],
    otherMission: {
      status: 'completed',
      items: [{ code: GTIN, scannedAt: 1 }],
    },
  });
  await readFrames([GTIN]);
  await clearView();

  expect(await readFrames([GTIN])).toMatchObject([
    { type: 'repeat', item: { missionId: missions[0].id } },
  ]);
});

test('finds the mission of any parcel', async () => {
  const { readFrames, missions } = await createScannerFixture({
    isLookup: true,
  });

  expect(await readFrames(['JL-OTHER'])).toMatchObject([
    { type: 'match', item: { missionId: missions[1].id } },
  ]);
});

test('queues nothing for the server', async () => {
  const { readFrames, listQueuedScans } = await createScannerFixture({
    isLookup: true,
  });

  await readFrames(['JL-1']);

  expect(await listQueuedScans()).toEqual([]);
});

test('keeps the parcels seen so far across a restart', async () => {
  const { readFrames, services, session } = await createScannerFixture({
    isLookup: true,
  });
  await readFrames(['JL-1']);
  await session.stop();

  const { store } = await startApp(services);
  await services.clock.advanceTime(0);

  expect(selectLoadingScans(store.getState())).toMatchObject([
    { code: 'JL-1' },
  ]);
});

test('drops the checklist on the next day', async () => {
  const { controllers, readFrames, services, store } =
    await createScannerFixture({ isLookup: true });
  await readFrames(['JL-1']);
  services.clock.setTime(services.clock.now() + 24 * 3_600_000);

  await controllers.parcelLookup.refreshChecklist();

  expect(selectLoadingScans(store.getState())).toEqual([]);
});
