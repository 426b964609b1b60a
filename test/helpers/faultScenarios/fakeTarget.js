import { NOTE_TEMPLATE } from '../driverPhone';
import { createSyncFixture } from '../syncFixture';
import { SCENARIO_MISSION_COUNT } from './scenarioSteps';

const LONGEST_BACKOFF_AND_TIMEOUT_MS = 11 * 60_000;

/** Runs a scenario in memory, where a seed reproduces it exactly. A tick is one microtask. */
export async function createFakeTarget() {
  const fixture = await createSyncFixture({
    missions: Array(SCENARIO_MISSION_COUNT).fill({}),
    formTemplate: NOTE_TEMPLATE,
  });
  const { backend, clock } = fixture;

  return {
    ...fixture,
    requestFilters: {
      any: () => true,
      commit: ({ name }) => name === 'commitRecords',
      upload: ({ name }) => name === 'upload',
    },
    server: {
      getMission: id => backend.getDocument('missions', id),
      updateMission: backend.updateMission,
      deleteMission: id => backend.deleteDocument('missions', id),
      listDocuments: backend.listDocuments,
    },
    async waitTicks(tickCount) {
      for (let index = 0; index < tickCount; index += 1) {
        await Promise.resolve();
      }
    },
    // Time alone must drain the queue, without a tap or a network event.
    drainQueue: () => clock.advanceTime(LONGEST_BACKOFF_AND_TIMEOUT_MS),
  };
}
