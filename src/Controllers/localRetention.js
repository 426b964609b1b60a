import difference from 'lodash/difference';
import { listAttachments } from '../Database/attachmentsTable';
import { loadMissions } from '../Database/loadMissions';
import {
  buildMissionDeletion,
  listQueuedMissionIds,
} from '../Database/missionDeletion';
import { buildPositionFixesDelete } from '../Database/positionFixesTable';
import { listRecordsSince } from '../Domain/collectedData';
import { isMissionListed } from '../Domain/missionListing';
import {
  missionsLoaded,
  selectMissionDetails,
  selectMissionsById,
} from '../Redux/missionsSlice';

function listLocalPaths(attachments) {
  return attachments.map(({ localUri }) => localUri).filter(Boolean);
}

// A mission that was worked on after midnight belongs to today's data, and stays one more day.
function listEarlierMissionIds(state, today) {
  const hasRecordToday = ({ id }) =>
    listRecordsSince(selectMissionDetails(state, id), today.startMs).length > 0;
  return Object.values(selectMissionsById(state))
    .filter(
      mission =>
        mission.date < today.workDate &&
        !isMissionListed(mission, today) &&
        !hasRecordToday(mission),
    )
    .map(mission => mission.id);
}

/**
 * Deletes the missions of earlier days with their records, drafts and files, except those that
 * have an item in the queue. `today` is `{ workDate, startMs, nowMs }`.
 */
export function deleteEarlierDays(scope, today) {
  const { database, files } = scope.services;
  return scope.runExclusive(async () => {
    const state = scope.getState();
    const missionIds = difference(
      listEarlierMissionIds(state, today),
      await listQueuedMissionIds(database),
    );
    await database.executeBatch([
      buildPositionFixesDelete(today.startMs),
      ...missionIds.flatMap(buildMissionDeletion),
    ]);
    if (missionIds.length === 0) {
      return;
    }

    scope.dispatch(missionsLoaded(await loadMissions(database)));
    const attachments = missionIds.flatMap(
      missionId => selectMissionDetails(state, missionId).attachments,
    );
    await Promise.all(
      listLocalPaths(attachments).map(path => files.deleteFile(path)),
    );
  });
}

/**
 * Deletes the files that a process death left without a row. Only for start-up: later, a capture
 * that is being saved also has a file and no row yet.
 */
export async function deleteOrphanFiles({ database, files }) {
  const storedPaths = await files.listFiles('media');
  const referencedPaths = listLocalPaths(await listAttachments(database));
  await Promise.all(
    difference(storedPaths, referencedPaths).map(path =>
      files.deleteFile(path),
    ),
  );
}
