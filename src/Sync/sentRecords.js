import sortBy from 'lodash/sortBy';
import { RECORD_TABLES } from '../Database/recordTables';
import { MISSION_RECORD_COLLECTIONS } from '../Domain/missionDetails';
import { MISSION_STATUSES } from '../Domain/missionStatus';
import { selectMission } from '../Redux/missionsSlice';
import { selectAccount } from '../Redux/sessionSlice';

// The records of one commit share their `receivedAt`, and the other phone's clock may have moved.
const SORT_KEYS = {
  statusEvents: event => MISSION_STATUSES.indexOf(event.to),
  itemScans: 'scannedAt',
  formResponses: 'revision',
  attachments: 'createdAt',
};

/**
 * Calls `fetchRecords(collection)` for what the driver sent earlier, and returns `{ collection,
 * record }` entries in the order of the work. It leaves out an attachment whose file never arrived.
 */
export async function downloadSentRecords(fetchRecords) {
  const entryGroups = await Promise.all(
    MISSION_RECORD_COLLECTIONS.map(async collection => {
      const records = await fetchRecords(collection);
      return sortBy(records, SORT_KEYS[collection])
        .filter(record => collection !== 'attachments' || record.remoteKey)
        .map(record => ({ collection, record }));
    }),
  );
  return entryGroups.flat();
}

/** Returns the SQL statements that store the `sentRecords` of `missions`. */
export function buildRecordInserts(sentRecords, missions) {
  const missionIds = new Set(missions.map(mission => mission.id));
  return sentRecords
    .filter(({ record }) => missionIds.has(record.missionId))
    .map(({ collection, record }) =>
      RECORD_TABLES[collection].buildInsert(record),
    );
}

/**
 * Returns the SQL statements that restore the records of the missions that `state` lacks, such as
 * one that was postponed from an earlier day, or was malformed or reassigned at sign-in.
 */
export async function planRecordRestore(recordAPI, { state, missions }) {
  const newMissions = missions.filter(({ id }) => !selectMission(state, id));
  if (newMissions.length === 0) {
    return [];
  }
  const driver = selectAccount(state).user;
  const missionIds = newMissions.map(mission => mission.id);
  const sentRecords = await downloadSentRecords(collection =>
    recordAPI.fetchMissionRecords({ driver, collection, missionIds }),
  );
  return buildRecordInserts(sentRecords, newMissions);
}
