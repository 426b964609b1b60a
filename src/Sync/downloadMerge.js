import { buildExpectedItemsReplacement } from '../Database/expectedItemsTable';
import { buildFormTemplateUpsert } from '../Database/formTemplatesTable';
import {
  buildMissionRemoval,
  buildMissionUpsert,
} from '../Database/missionsTable';
import { hasMissionChanged, mergeMission } from '../Domain/missionMerge';
import { selectMission, selectMissionDetails } from '../Redux/missionsSlice';

function getChangeType(state, nextVersion) {
  const missionId = nextVersion.mission.id;
  const mission = selectMission(state, missionId);
  if (!mission || mission.deleted) {
    return 'added';
  }
  const { expectedItems } = selectMissionDetails(state, missionId);
  return hasMissionChanged({ mission, expectedItems }, nextVersion)
    ? 'changed'
    : null;
}

/** Returns the SQL statements that merge a download into `state`, and the changes to announce. */
export function planDownloadMerge(state, { bundles, removedIds }) {
  const statements = removedIds.map(buildMissionRemoval);
  const routeChanges = Object.fromEntries(
    removedIds.map(missionId => [missionId, 'removed']),
  );

  for (const {
    mission: remoteMission,
    expectedItems,
    formTemplate,
  } of bundles) {
    const localMission = selectMission(state, remoteMission.id);
    const mission = localMission
      ? mergeMission(localMission, remoteMission)
      : remoteMission;

    statements.push(
      buildMissionUpsert(mission),
      ...buildExpectedItemsReplacement(mission.id, expectedItems),
    );
    if (formTemplate) {
      statements.push(buildFormTemplateUpsert(mission.id, formTemplate));
    }

    const changeType = getChangeType(state, { mission, expectedItems });
    if (changeType) {
      routeChanges[mission.id] = changeType;
    }
  }
  return { statements, routeChanges };
}
