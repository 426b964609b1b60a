import {
  REQUEST_TIMEOUT_MS,
  runWithTimeout,
} from '../../src/API/requestTimeout';
import { selectPendingCount } from '../../src/Redux/syncSlice';
import {
  createOfflineFixture,
  listCommits,
  repeatAction,
} from '../helpers/queueFixture';
import { createSyncFixture } from '../helpers/syncFixture';

function throttleCommits({ recordAPI, clock }, { msPerRecord }) {
  const { commitRecords } = recordAPI;
  const commitSlowly = async commit => {
    await new Promise(resolve =>
      clock.setTimeout(resolve, msPerRecord * commit.entries.length),
    );
    return commitRecords(commit);
  };
  recordAPI.commitRecords = commit =>
    runWithTimeout(() => commitSlowly(commit), {
      clock,
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
}

test('sends a backlog in insertion order, in a few commits', async () => {
  const { phone, faults, network, mission } = await createOfflineFixture();
  const scans = await repeatAction(350, () => phone.addExtraItem(mission));

  network.setConnected(true);
  await phone.drainItems();

  const commits = listCommits(faults);
  expect(commits).toHaveLength(2);
  expect(commits.flat().map(entry => entry.id)).toEqual(
    scans.map(scan => scan.id),
  );
});

test('holds a later record behind one that is in backoff', async () => {
  const { phone, faults, backend, mission } = await createSyncFixture();
  faults.setFault('http500', ({ name }) => name === 'commitRecords');
  await phone.addExtraItem(mission);
  await phone.drainItems();
  faults.setFault('none');

  await phone.addExtraItem(mission);
  await phone.drainItems();

  expect(backend.listDocuments('itemScans')).toEqual([]);
});

test('drains over a link that is too slow for a full batch', async () => {
  const { phone, services, network, clock, mission } =
    await createOfflineFixture();
  await repeatAction(200, () => phone.addExtraItem(mission));
  throttleCommits(services, { msPerRecord: 1000 });

  network.setConnected(true);
  await clock.advanceTime(300_000);

  expect(phone.selectState(selectPendingCount)).toBe(0);
});

test('returns to large batches after a series of timeouts', async () => {
  const { phone, faults, clock, mission } = await createSyncFixture();
  faults.setFault('noAnswer');
  await repeatAction(200, () => phone.addExtraItem(mission));
  await clock.advanceTime(300_000);
  faults.requests.length = 0;

  faults.setFault('none');
  await phone.retryNow();

  expect(listCommits(faults).flat()).toHaveLength(200);
  expect(listCommits(faults).length).toBeLessThan(10);
});
