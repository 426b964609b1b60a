import { loadMissions } from '../../../src/Database/loadMissions';
import { listMissionItems } from '../../../src/Domain/missionDetails';
import {
  findCurrentMission,
  sortMissions,
} from '../../../src/Domain/missionListing';
import { createFakeDatabase } from '../fakes/fakeStorage';

/** Returns the first unscanned item of the current mission, from a copy of the phone's database. */
export async function findNextItem() {
  const { missionsById, detailsByMissionId } = await loadMissions(
    await createFakeDatabase(),
  );
  const mission = findCurrentMission(
    sortMissions(Object.values(missionsById)).filter(({ deleted }) => !deleted),
  );
  if (!mission) {
    return undefined;
  }
  return listMissionItems(detailsByMissionId[mission.id]).find(
    item => item.scannedAt === null,
  );
}
