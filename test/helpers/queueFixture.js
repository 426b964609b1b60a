import { createSyncFixture } from './syncFixture';

export async function createOfflineFixture(options) {
  const fixture = await createSyncFixture(options);
  fixture.network.setConnected(false);
  return fixture;
}

export function listCommits(faults) {
  return faults
    .listRequests('commitRecords')
    .map(({ args }) => args[0].entries);
}

export async function repeatAction(count, performAction) {
  const results = [];
  for (let index = 0; index < count; index += 1) {
    results.push(await performAction(index));
  }
  return results;
}
