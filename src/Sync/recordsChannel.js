import keyBy from 'lodash/keyBy';
import { getErrorCode } from '../Domain/errors';
import { isClosedStatus, isStatusAhead } from '../Domain/missionStatus';
import { selectMission } from '../Redux/missionsSlice';
import { selectAccount } from '../Redux/sessionSlice';
import { createBatchWriter } from './batchWriter';
import { isLiveDocument } from './missionDownload';

/** The rules see only a commit's net change, so each mission gets its last status. */
function listMissionUpdates(items) {
  const events = items
    .filter(item => item.collection === 'statusEvents')
    .map(item => item.record);
  return Object.values(keyBy(events, 'missionId')).map(
    ({ missionId, to, reason }) => ({
      missionId,
      status: to,
      statusReason: reason,
    }),
  );
}

/** Sends statuses, scans and forms. Calls `onStatusConflict` when the server's mission state prevails. */
export function createRecordsChannel(scope, { onStatusConflict }) {
  const { missionAPI } = scope.services;
  const batchWriter = createBatchWriter(scope, 'records');

  async function isMissionUpdateObsolete({ missionId, to }) {
    const driver = selectAccount(scope.getState()).user;
    const { date } = selectMission(scope.getState(), missionId);
    const remoteMissions = await missionAPI.fetchMissions({
      driver,
      dates: [date],
    });
    const remoteMission = remoteMissions.find(
      mission => mission.id === missionId,
    );
    return (
      !remoteMission ||
      !isLiveDocument(remoteMission) ||
      isClosedStatus(remoteMission.status) ||
      isStatusAhead(remoteMission.status, to)
    );
  }

  // A refusal does not give its cause, so only a successful query may drop the mission update.
  async function resolveRefusedStatus(item, refusal) {
    await batchWriter.commitItems([item]);
    if (!(await isMissionUpdateObsolete(item.record))) {
      throw refusal;
    }
    onStatusConflict();
  }

  async function sendItems(items) {
    const missionUpdates = listMissionUpdates(items);
    try {
      await batchWriter.commitItems(items, missionUpdates);
    } catch (error) {
      const isSingleStatus = items.length === 1 && missionUpdates.length === 1;
      if (!isSingleStatus || getErrorCode(error) !== 'refused') {
        throw error;
      }
      await resolveRefusedStatus(items[0], error);
    }
    return items;
  }

  return {
    concurrency: 1,
    listNextItems: batchWriter.listNextBatch,
    sendItems,
  };
}
