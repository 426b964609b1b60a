import { setTimeout as delay } from 'node:timers/promises';
import { updateMission } from '../../../dev/seed/consoleWrites';
import { NOTE_TEMPLATE } from '../driverPhone';
import { getServerDocument, listDriverDocuments } from '../emulatorFixtures';
import {
  isAuthRequest,
  isCommitRequest,
  isUploadRequest,
} from '../networkProxy';
import { createProxiedFixture, deleteMission } from '../proxiedFixture';
import { SCENARIO_MISSION_COUNT } from './scenarioSteps';

const LONGEST_TIMEOUT_MS = 30_000;

/** Runs a scenario over HTTP, with the real SDKs, rules and functions. A tick is one millisecond. */
export async function createEmulatorTarget() {
  const fixture = await createProxiedFixture({
    missions: Array(SCENARIO_MISSION_COUNT).fill({}),
    formTemplate: NOTE_TEMPLATE,
  });
  const { clock, driver, phone, proxy } = fixture;

  return {
    ...fixture,
    faults: proxy,
    requestFilters: {
      any: request => !isAuthRequest(request),
      commit: isCommitRequest,
      upload: isUploadRequest,
    },
    server: {
      getMission: id => getServerDocument('missions', id),
      updateMission,
      deleteMission,
      listDocuments: collection => listDriverDocuments(collection, driver),
    },
    waitTicks: delay,
    // Advancing the clock through a backoff would also time out the real request that follows it.
    async drainQueue() {
      await clock.advanceTime(LONGEST_TIMEOUT_MS);
      await phone.retryNow();
    },
  };
}
