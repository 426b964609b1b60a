import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { buildExpectedItemsReplacement } from '../Database/expectedItemsTable';
import { buildFormTemplateUpsert } from '../Database/formTemplatesTable';
import {
  buildMissionRemoval,
  buildMissionUpsert,
} from '../Database/missionsTable';
import { isMissionListed } from '../Domain/missionListing';
import { hasMissionChanged, mergeMission } from '../Domain/missionMerge';
import { isStatusAhead } from '../Domain/missionStatus';
import { selectMission, selectMissionDetails } from '../Redux/missionsSlice';
import { buildQueueInsert } from './queueStorage';

function getChangeType(localVersion, nextVersion, today) {
  const wasListed =
    localVersion.mission !== null &&
    isMissionListed(localVersion.mission, today);
  if (!isMissionListed(nextVersion.mission, today)) {
    return wasListed ? 'removed' : null;
  }
  if (!wasListed) {
    return 'added';
  }
  return hasMissionChanged(localVersion, nextVersion) ? 'changed' : null;
}

/** Writes only what differs, so that a download without changes holds up no user action. */
function buildBundleStatements(localVersion, nextVersion) {
  const { mission, expectedItems, formTemplate } = nextVersion;
  const statements = [];
  if (!isEqual(mission, localVersion.mission)) {
    statements.push(buildMissionUpsert(mission));
  }
  if (
    !isEqual(
      sortBy(expectedItems, 'id'),
      sortBy(localVersion.expectedItems, 'id'),
    )
  ) {
    statements.push(
      ...buildExpectedItemsReplacement(mission.id, expectedItems),
    );
  }
  if (formTemplate) {
    statements.push(buildFormTemplateUpsert(mission.id, formTemplate));
  }
  return statements;
}

/**
 * Returns the SQL statements that merge a download into `state`, and the changes to announce.
 * `today` is `{ workDate, nowMs }`.
 */
export function planDownloadMerge(state, { bundles, removedIds, today }) {
  const statements = removedIds.map(buildMissionRemoval);
  const routeChanges = Object.fromEntries(
    removedIds.map(missionId => [missionId, 'removed']),
  );

  for (const bundle of bundles) {
    const missionId = bundle.mission.id;
    const localVersion = {
      mission: selectMission(state, missionId),
      expectedItems: selectMissionDetails(state, missionId).expectedItems,
    };
    const nextVersion = localVersion.mission
      ? {
          ...bundle,
          mission: mergeMission(localVersion.mission, bundle.mission),
        }
      : bundle;

    statements.push(...buildBundleStatements(localVersion, nextVersion));
    const changeType = getChangeType(localVersion, nextVersion, today);
    if (changeType) {
      routeChanges[missionId] = changeType;
    }
  }
  return { statements, routeChanges };
}

/**
 * The update of a removed mission is dropped. If that mission comes back, the server's status is
 * behind for good, so its last event is queued again. `stateBeforeQuery` predates the download,
 * since an event that is acknowledged during the download is not in it yet.
 */
export function buildStatusReplays(stateBeforeQuery, remoteMissions) {
  return remoteMissions.flatMap(mission => {
    const { statusEvents } = selectMissionDetails(stateBeforeQuery, mission.id);
    const localStatus = selectMission(stateBeforeQuery, mission.id)?.status;
    const { synced, ...event } =
      statusEvents.find(({ to }) => to === localStatus) ?? {};
    return synced && isStatusAhead(localStatus, mission.status)
      ? [buildQueueInsert('statusEvents', event)]
      : [];
  });
}
