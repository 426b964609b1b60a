import { createScanSession } from '../../src/Controllers/scanSession';
import { createItemIndex } from '../../src/Domain/barcodeMatching';
import { createManualClock } from '../fakes/manualClock';
import {
  createScannerFixture,
  FRAME_INTERVAL_MS,
  GTIN,
  repeatFrames,
} from '../helpers/scannerFixture';

describe('mission scanner', () => {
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

  test('saves one scan when a code is typed during its save', async () => {
    const { scanSession, listQueuedScans } = await createScannerFixture();

    await Promise.all([
      scanSession.readFrame(['JL-1']),
      scanSession.submitTypedCode('JL-1'),
    ]);

    expect(await listQueuedScans()).toHaveLength(1);
  });

  test('names the mission of a parcel that belongs to another one', async () => {
    const { readFrames, missions } = await createScannerFixture();

    expect(await readFrames(['JL-OTHER'])).toMatchObject([
      { type: 'otherMission', item: { missionId: missions[1].id } },
    ]);
  });

  test('orders the results of a frame by increasing priority', async () => {
    const { readFrames, clearView } = await createScannerFixture();
    await readFrames(['JL-1']);
    await clearView();

    const results = await readFrames(['JL-OTHER', 'JL-2', 'JL-1']);

    expect(results.map(({ type }) => type)).toEqual([
      'repeat',
      'match',
      'otherMission',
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

  test('does not count a parcel again when a lost separator extends its serial number', async () => {
    const { readFrames, listQueuedScans } = await createScannerFixture({
      codes: [GTIN, GTIN],
    });

    await readFrames(
      [`010${GTIN}21A10LOT7`],
      [`https://id.example/01/${GTIN}/10/LOT7/21/A`],
    );

    expect(await listQueuedScans()).toHaveLength(1);
  });

  test('names the mission that expects a serial number, although this one expects its GTIN', async () => {
    const { readFrames } = await createScannerFixture({
      codes: [GTIN],
      otherMission: { items: [{ code: `(01)0${GTIN}(21)A` }] },
    });

    expect(await readFrames([`010${GTIN}21A`])).toMatchObject([
      { type: 'otherMission' },
    ]);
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

describe('saving a match', () => {
  function createSaveFixture() {
    const clock = createManualClock();
    const saveMatch = jest.fn();
    const context = {
      itemIndex: createItemIndex([
        { id: 'item', code: 'JL-1', scannedAt: null },
      ]),
      isItemExpected: () => true,
      itemScans: [],
    };
    const session = createScanSession({
      clock,
      saveMatch,
      getContext: () => context,
    });
    return { clock, saveMatch, session };
  }

  test('does not report a label again after a slow save', async () => {
    const { clock, saveMatch, session } = createSaveFixture();
    saveMatch.mockImplementationOnce(() => clock.advanceTime(3000));
    await session.readFrame(['JL-1']);

    expect(await session.readFrame(['JL-1'])).toEqual([]);
  });

  test('retries a failed save while the label stays in view', async () => {
    const { clock, saveMatch, session } = createSaveFixture();
    saveMatch.mockRejectedValueOnce(new Error('Disk is full'));
    await expect(session.readFrame(['JL-1'])).rejects.toThrow('Disk is full');

    for (const frame of repeatFrames(40, ['JL-1'])) {
      await clock.advanceTime(FRAME_INTERVAL_MS);
      await session.readFrame(frame);
    }

    expect(saveMatch).toHaveBeenCalledTimes(2);
  });

  test('does not retry a failed save on the next frame', async () => {
    const { saveMatch, session } = createSaveFixture();
    saveMatch.mockRejectedValue(new Error('Disk is full'));
    await expect(session.readFrame(['JL-1'])).rejects.toThrow('Disk is full');

    expect(await session.readFrame(['JL-1'])).toEqual([]);
  });
});
