import { selectErrorCount, selectIsOnline } from '../../src/Redux/syncSlice';
import { createSyncFixture } from '../helpers/syncFixture';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** One photo whose first upload has just failed, on a backend that is otherwise healthy. */
async function createFailedUploadFixture() {
  const fixture = await createSyncFixture();
  fixture.mediaStore.setFailureMode('http500');
  await fixture.phone.addPhoto(fixture.mission);
  await fixture.clock.advanceTime(0);
  return fixture;
}

describe('backoff', () => {
  test('waits 5 s, 30 s, 2 min, then every 10 min', async () => {
    const { faults, clock } = await createFailedUploadFixture();

    await clock.advanceTime(35 * MINUTE_MS);

    const times = faults.listRequests('upload').map(request => request.atMs);
    const delaysS = times
      .slice(1)
      .map((atMs, index) => (atMs - times[index]) / 1000);
    expect(delaysS).toEqual([5, 30, 120, 600, 600, 600]);
  });

  test('counts an item as an error from its fifth failure', async () => {
    const { phone, clock } = await createFailedUploadFixture();
    await clock.advanceTime(155_000);
    expect(phone.selectState(selectErrorCount)).toBe(0);

    await clock.advanceTime(10 * MINUTE_MS);

    expect(phone.selectState(selectErrorCount)).toBe(1);
  });

  test('still sends an item that shows as an error', async () => {
    const { phone, mediaStore, clock } = await createFailedUploadFixture();
    await clock.advanceTime(30 * MINUTE_MS);

    mediaStore.setFailureMode('none');
    await clock.advanceTime(10 * MINUTE_MS);

    expect(await phone.listItems()).toEqual([]);
  });

  test.each([
    ['a reconnection', ({ network }) => network.setConnected(true)],
    ['foregrounding', ({ services }) => services.appState.setActive(true)],
    ['"Retry now"', ({ phone }) => phone.retryNow()],
    ['a restart', ({ phone }) => phone.restartApp()],
  ])('ends at once on %s', async (_name, triggerRetry) => {
    const fixture = await createFailedUploadFixture();
    fixture.mediaStore.setFailureMode('none');

    await triggerRetry(fixture);
    await fixture.clock.advanceTime(0);

    expect(await fixture.phone.listItems()).toEqual([]);
  });

  test('is not shortened by the timer of an earlier, skipped backoff', async () => {
    const { phone, clock } = await createFailedUploadFixture();
    await phone.retryNow();

    await clock.advanceTime(29_000);

    expect(await phone.listItems()).toMatchObject([{ retryCount: 2 }]);
  });

  test('is skipped for an attempt that was in flight during a reconnection', async () => {
    const { phone, faults, network, clock, mission } =
      await createSyncFixture();
    faults.setFault('noAnswer');
    await phone.addExtraItem(mission);
    await clock.advanceTime(10_000);

    faults.setFault('none');
    network.setConnected(true);
    await clock.advanceTime(10_000);

    expect(await phone.listItems()).toEqual([]);
  });

  test('adds no retries for time spent offline', async () => {
    const { phone, faults, network, clock, mission } =
      await createSyncFixture();
    faults.setFault('unreachable');
    network.setConnected(false);
    await phone.addPhoto(mission);

    await clock.advanceTime(HOUR_MS);
    await phone.retryNow();

    expect(await phone.listItems()).toMatchObject([{ retryCount: 0 }]);
  });

  test('adds no retry when the signal is lost during the attempt', async () => {
    const { phone, faults, network, clock, mission } =
      await createSyncFixture();
    faults.setFault('noAnswer');
    await phone.addPhoto(mission);
    await clock.advanceTime(1000);

    network.setConnected(false);
    await clock.advanceTime(MINUTE_MS);

    expect(await phone.listItems()).toMatchObject([{ retryCount: 0 }]);
  });
});

describe('a change of the clock', () => {
  test.each([
    ['2 hours', 2 * HOUR_MS],
    ['3 seconds', 3000],
  ])('back by %s does not postpone a retry', async (_name, shiftMs) => {
    const { phone, mediaStore, clock } = await createFailedUploadFixture();
    mediaStore.setFailureMode('none');
    await clock.advanceTime(4000);

    clock.setTime(clock.now() - shiftMs);
    await clock.advanceTime(1000);

    expect(await phone.listItems()).toEqual([]);
  });

  test('between two status changes keeps their order', async () => {
    const { phone, backend, network, clock, mission } =
      await createSyncFixture();
    network.setConnected(false);
    await phone.changeStatuses(mission, 'arrived');
    clock.setTime(clock.now() - 2 * HOUR_MS);
    await phone.changeStatuses(mission, 'in_progress');

    network.setConnected(true);
    await phone.drainItems();

    expect(backend.listDocuments('statusEvents')).toMatchObject([
      { to: 'arrived' },
      { to: 'in_progress' },
    ]);
    expect(backend.getDocument('missions', mission.id).status).toBe(
      'in_progress',
    );
  });
});

describe('the health request', () => {
  test.each(['unreachable', 'noAnswer', 'http500'])(
    'ends a long backoff within 60 s of the end of the fault %s',
    async fault => {
      const { phone, faults, clock, mission } = await createSyncFixture();
      faults.setFault(fault);
      await phone.addPhoto(mission);
      await clock.advanceTime(5 * MINUTE_MS);

      faults.setFault('none');
      await clock.advanceTime(MINUTE_MS);

      expect(await phone.listItems()).toEqual([]);
    },
  );

  test('drains the queue while NetInfo still says unreachable', async () => {
    const { phone, network, clock, mission } = await createSyncFixture();
    network.setConnected(false);
    await phone.addPhoto(mission);

    await clock.advanceTime(15_000);

    expect(await phone.listItems()).toEqual([]);
  });

  test('is not sent while every request succeeds', async () => {
    const { phone, faults, clock, mission } = await createSyncFixture();

    await phone.addPhoto(mission);
    await clock.advanceTime(5 * MINUTE_MS);

    expect(faults.listRequests('fetchHealth')).toEqual([]);
  });

  test('keeps the backoff while the functions are down and Firestore answers', async () => {
    const { phone, faults, clock, mission } = await createSyncFixture();
    faults.setFault('unreachable', ({ name }) =>
      ['upload', 'fetchHealth'].includes(name),
    );
    await phone.addPhoto(mission);
    await clock.advanceTime(0);

    await phone.changeStatuses(mission, 'arrived', 'in_progress');
    await clock.advanceTime(2 * MINUTE_MS);

    expect(await phone.listItems()).toMatchObject([{ retryCount: 3 }]);
  });

  test.each([
    ['captivePortal', false],
    ['http500', true],
  ])('under the fault %s sets isOnline=%s', async (fault, expectedIsOnline) => {
    const { phone, faults, clock, mission } = await createSyncFixture();
    faults.setFault(fault);

    await phone.addPhoto(mission);
    await clock.advanceTime(0);

    expect(phone.selectState(selectIsOnline)).toBe(expectedIsOnline);
  });

  test('is ignored when it fails after a change of network', async () => {
    const { phone, faults, network, clock } = await createSyncFixture();
    faults.setFault('noAnswer');
    network.setConnected(false);
    await clock.advanceTime(16_000);

    faults.setFault('none');
    network.setConnected(true);
    await clock.advanceTime(20_000);

    expect(phone.selectState(selectIsOnline)).toBe(true);
  });
});

describe('a refused record', () => {
  /** Three scans, queued offline. The backend refuses every commit that has the second. */
  async function createRefusalFixture() {
    const fixture = await createSyncFixture();
    const { phone, faults, network, clock, mission } = fixture;
    network.setConnected(false);
    await phone.addExtraItem(mission);
    const refusedScan = await phone.addExtraItem(mission);
    await phone.addExtraItem(mission);
    const hasRefusedScan = ({ name, args }) =>
      name === 'commitRecords' &&
      args[0].entries.some(entry => entry.id === refusedScan.id);
    faults.setFault('refusal', hasRefusedScan);

    network.setConnected(true);
    await clock.advanceTime(0);
    return { ...fixture, refusedScan, hasRefusedScan };
  }

  test('stays in the queue while the rest of its batch is sent', async () => {
    const { phone, backend, refusedScan } = await createRefusalFixture();

    expect(backend.listDocuments('itemScans')).toHaveLength(2);
    expect(await phone.listItems()).toMatchObject([
      { id: refusedScan.id, errorCode: 'refused', retryCount: 1 },
    ]);
  });

  test('is sent once the backend accepts it', async () => {
    const { backend, faults, clock } = await createRefusalFixture();

    faults.setFault('none');
    await clock.advanceTime(5000);

    expect(backend.listDocuments('itemScans')).toHaveLength(3);
  });

  test('is retried alone, after newer records', async () => {
    const { phone, faults, network, clock, mission } =
      await createRefusalFixture();
    network.setConnected(false);
    await phone.addExtraItem(mission);
    await phone.addExtraItem(mission);
    faults.requests.length = 0;

    network.setConnected(true);
    await clock.advanceTime(0);

    const commits = faults.listRequests('commitRecords');
    expect(commits.map(({ args }) => args[0].entries.length)).toEqual([2, 1]);
  });

  test('holds back nothing when its retry meets a transport failure', async () => {
    const { phone, faults, clock, mission, refusedScan, hasRefusedScan } =
      await createRefusalFixture();
    faults.setFault('http500', hasRefusedScan);
    await clock.advanceTime(5000);

    await phone.changeStatuses(mission, 'arrived');
    await clock.advanceTime(0);

    expect(await phone.listItems()).toMatchObject([
      { id: refusedScan.id, retryCount: 2 },
    ]);
  });
});
