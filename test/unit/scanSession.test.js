import { selectLoadingScans } from '../../src/Redux/parcelLookupSlice';
import { signInOnFakes } from '../helpers/fakeApp';
import { startApp } from '../helpers/startApp';

const FRAME_INTERVAL_MS = 100;
const GTIN = '3012345678902';

async function createScannerFixture({
  codes = ['JL-1', 'JL-2'],
  isLookup = false,
} = {}) {
  const app = await signInOnFakes({
    missions: [
      {
        status: 'in_progress',
        items: codes.map(code => ({ code, label: 'Parcel' })),
      },
      { items: [{ code: 'JL-OTHER', label: 'Parcel' }] },
    ],
  });
  const { controllers, services, missions } = app;
  services.network.setConnected(false);
  const session = isLookup
    ? controllers.parcelLookup.createSession()
    : controllers.scans.createSession(missions[0].id);

  async function readFrames(...frames) {
    const results = [];
    for (const frame of frames) {
      await services.clock.advanceTime(FRAME_INTERVAL_MS);
      results.push(...(await session.readFrame(frame)));
    }
    return results;
  }

  async function listQueuedScans() {
    return (await controllers.sync.queue.listItems()).map(item => item.record);
  }

  const clearView = () => services.clock.advanceTime(2000);
  return {
    ...app,
    scanSession: session,
    readFrames,
    clearView,
    listQueuedScans,
  };
}

describe('mission scanner', () => {
  test('counts a label that stays in view once', async () => {
    const { readFrames } = await createScannerFixture();

    expect(await readFrames(...Array(40).fill(['JL-1']))).toMatchObject([
      { type: 'match' },
    ]);
  });

  test('checks off every item of one frame', async () => {
    const { readFrames, listQueuedScans } = await createScannerFixture();

    await readFrames(['JL-1', 'JL-2']);

    expect(await listQueuedScans()).toMatchObject([
      { code: 'JL-1' },
      { code: 'JL-2' },
    ]);
  });

  test('saves one scan when the next frame arrives during the save', async () => {
    const { scanSession, listQueuedScans } = await createScannerFixture();

    await Promise.all([
      scanSession.readFrame(['JL-1']),
      scanSession.readFrame(['jl-1']),
    ]);

    expect(await listQueuedScans()).toHaveLength(1);
  });

  test('reports a label that comes back into view as a repeat', async () => {
    const { readFrames, clearView } = await createScannerFixture();
    await readFrames(['JL-1']);
    await clearView();

    expect(await readFrames(['JL-1'])).toMatchObject([
      { type: 'repeat', nextItem: null },
    ]);
  });

  test('ignores one frame of a misread code before the right one', async () => {
    const { readFrames } = await createScannerFixture();

    expect(
      await readFrames(['JL-7'], ['JL-1'], ['JL-1'], ['JL-1']),
    ).toMatchObject([{ type: 'match' }]);
  });

  test('reports an unknown code once it is read in consecutive frames', async () => {
    const { readFrames } = await createScannerFixture();

    expect(await readFrames(['XX'], ['XX'], ['XX'])).toMatchObject([
      { type: 'unknown', code: 'XX' },
    ]);
  });

  test('never reports an unknown code that shared a frame with a match', async () => {
    const { readFrames } = await createScannerFixture();

    const results = await readFrames(
      ['ROUTING', 'JL-1'],
      ...Array(40).fill(['ROUTING']),
    );

    expect(results).toMatchObject([{ type: 'match' }]);
  });

  test('does not report an unknown code just after a match', async () => {
    const { readFrames } = await createScannerFixture();

    expect(
      await readFrames(['JL-1'], ...Array(10).fill(['ROUTING'])),
    ).toMatchObject([{ type: 'match' }]);
  });

  test('reports an unknown parcel that is held after a match has left the view', async () => {
    const { readFrames } = await createScannerFixture();

    const results = await readFrames(['JL-1'], ...Array(20).fill(['XX']));

    expect(results).toMatchObject([{ type: 'match' }, { type: 'unknown' }]);
  });

  test('treats two codes of the same item on one label as one scan', async () => {
    const { readFrames } = await createScannerFixture({ codes: [GTIN, GTIN] });

    expect(
      await readFrames([GTIN, `https://id.example/01/${GTIN}/21/A`]),
    ).toMatchObject([{ type: 'match' }]);
  });

  test('names the mission of a parcel that belongs to another one', async () => {
    const { readFrames, missions } = await createScannerFixture();

    expect(await readFrames(['JL-OTHER'])).toMatchObject([
      { type: 'otherMission', item: { missionId: missions[1].id } },
    ]);
  });

  test('checks off a second item with the same code only on "Count another"', async () => {
    const { scanSession, readFrames, clearView, listQueuedScans, missions } =
      await createScannerFixture({ codes: [GTIN, GTIN] });
    await readFrames([GTIN]);
    await clearView();
    const [repeat] = await readFrames([GTIN]);
    expect(await listQueuedScans()).toHaveLength(1);

    await scanSession.countAnotherItem(repeat);

    expect(await listQueuedScans()).toMatchObject(
      missions[0].items.map(item => ({ itemId: item.id })),
    );
  });

  test('checks off the same product without asking when its serial number differs', async () => {
    const { readFrames } = await createScannerFixture({ codes: [GTIN, GTIN] });

    const results = await readFrames([`010${GTIN}21A`], [`010${GTIN}21B`]);

    expect(results).toMatchObject([{ type: 'match' }, { type: 'match' }]);
  });

  test('reports the code of an extra item as a repeat', async () => {
    const { controllers, missions, readFrames } = await createScannerFixture();
    await controllers.scans.addExtraItem({
      missionId: missions[0].id,
      code: 'XX',
      label: '',
      entryMethod: 'camera',
    });

    expect(await readFrames(['XX'])).toMatchObject([{ type: 'repeat' }]);
  });

  test('records that a code was typed', async () => {
    const { scanSession, listQueuedScans } = await createScannerFixture();

    await scanSession.submitTypedCode(' jl-1 ');

    expect(await listQueuedScans()).toMatchObject([
      { entryMethod: 'manual', extra: false },
    ]);
  });

  test('refuses a code over 512 characters', async () => {
    const { scanSession } = await createScannerFixture();

    expect(await scanSession.submitTypedCode('X'.repeat(513))).toMatchObject({
      type: 'tooLong',
    });
  });

  test('refuses a scan for a closed mission', async () => {
    const { controllers, missions, scanSession } = await createScannerFixture();
    await controllers.missions.changeStatus({
      missionId: missions[0].id,
      to: 'failed',
      reason: 'Absent',
    });

    await expect(scanSession.submitTypedCode('JL-1')).rejects.toMatchObject({
      code: 'missionClosed',
    });
  });

  test('recognises an item that the console adds while the scanner is open', async () => {
    const { backend, controllers, missions, readFrames } =
      await createScannerFixture();
    await readFrames(['JL-1']);
    backend.setDocument('expectedItems', {
      id: 'new',
      missionId: missions[0].id,
      code: 'JL-NEW',
    });
    await controllers.sync.refreshRoute();

    expect(await readFrames(['JL-NEW'])).toMatchObject([{ type: 'match' }]);
  });
});

describe('parcel lookup', () => {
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
});
