import { buildMission } from '../../dev/seed/builders';
import { createSyncFixture } from './syncFixture';

export const CHECK_INTERVAL_MS = 60_000;

/** After one full download, so that the next periodic check is incremental. */
export async function createRouteFixture(options) {
  const fixture = await createSyncFixture(options);
  const { phone, faults, backend, clock, employer, user } = fixture;
  await phone.refreshRoute();
  faults.requests.length = 0;

  function addMission() {
    const mission = buildMission({
      employer,
      driver: user,
      nowMs: clock.now(),
      sequence: 9,
    });
    backend.saveMission(mission);
    return mission;
  }
  return { ...fixture, addMission };
}

export const listMissionIds = phone =>
  phone.listMissions().map(mission => mission.id);
