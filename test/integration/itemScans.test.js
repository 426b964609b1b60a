import { Timestamp } from 'firebase-admin/firestore';
import { applyScanToItem } from '../../functions/src/missions/itemScan';
import { signInOnEmulators } from '../helpers/emulatorApp';
import {
  createDriverDay,
  getServerDocument,
} from '../helpers/emulatorFixtures';
import { waitUntil } from '../helpers/waitUntil';

async function createScanFixture() {
  const items = [{ code: 'JL-1', label: 'Parcel' }];
  const { driver, missions } = await createDriverDay({
    missions: [{ items }, { items }],
  });
  const [item] = missions[0].items;
  const scan = {
    driverId: driver.id,
    employerId: driver.employerId,
    missionId: item.missionId,
    itemId: item.id,
    code: item.code,
    label: item.label,
    extra: false,
    scannedAt: Timestamp.fromMillis(1000),
  };
  return { driver, missions, item, scan };
}

const getItem = itemId => getServerDocument('expectedItems', itemId);

test('a scan on the phone sets scannedAt on the expected item', async () => {
  const { driver, item } = await createScanFixture();
  const { controllers } = await signInOnEmulators(driver);

  const scan = await controllers.scans.recordItemScan({
    item,
    code: item.code,
    entryMethod: 'camera',
  });

  expect(await waitUntil(async () => (await getItem(item.id)).scannedAt)).toBe(
    scan.scannedAt,
  );
});

test('a second scan keeps the first scannedAt', async () => {
  const { item, scan } = await createScanFixture();
  await applyScanToItem(scan);

  await applyScanToItem({ ...scan, scannedAt: Timestamp.fromMillis(2000) });

  expect(await getItem(item.id)).toMatchObject({ scannedAt: 1000 });
});

test('a repeated event for an extra scan creates the item without an error', async () => {
  const { scan } = await createScanFixture();
  const extraScan = {
    ...scan,
    itemId: `${scan.missionId}-extra`,
    code: 'XX',
    extra: true,
  };

  await applyScanToItem(extraScan);
  await applyScanToItem(extraScan);

  expect(await getItem(extraScan.itemId)).toMatchObject({
    code: 'XX',
    extra: true,
    scannedAt: 1000,
  });
});

test('an extra scan does not overwrite an expected item', async () => {
  const { item, scan } = await createScanFixture();

  await applyScanToItem({ ...scan, code: 'XX', extra: true });

  expect(await getItem(item.id)).toEqual(item);
});

test('a scan by a driver who is not assigned changes nothing', async () => {
  const { item, scan } = await createScanFixture();

  await applyScanToItem({ ...scan, driverId: 'another-driver' });

  expect(await getItem(item.id)).toEqual(item);
});

test('a scan that names an item of another mission changes nothing', async () => {
  const { missions, scan } = await createScanFixture();
  const [otherItem] = missions[1].items;

  await applyScanToItem({ ...scan, itemId: otherItem.id });

  expect(await getItem(otherItem.id)).toEqual(otherItem);
});

test('the rules accept a scan whose label was over the limit in UTF-16 code units', async () => {
  const { driver, item } = await createScanFixture();
  const { controllers } = await signInOnEmulators(driver);
  const itemWithLongLabel = { ...item, label: 'e\u0301'.repeat(150) };

  const scan = await controllers.scans.recordItemScan({
    item: itemWithLongLabel,
    code: item.code,
    entryMethod: 'camera',
  });
  await controllers.sync.queue.drainItems();

  expect(await getServerDocument('itemScans', scan.id)).toMatchObject({
    itemId: item.id,
  });
});
