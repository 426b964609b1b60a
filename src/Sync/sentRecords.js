import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import { RECORD_TABLES } from '../Database/recordTables';
import { MISSION_RECORD_COLLECTIONS } from '../Domain/missionDetails';
import { MISSION_STATUSES } from '../Domain/missionStatus';
import { getWorkDayStartMs } from '../Domain/workDay';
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
 * Downloads what the driver sent earlier, as `{ collection, record }` entries in the order of the
 * work. It leaves out an attachment whose file never arrived.
 */
export async function downloadSentRecords(recordAPI, { account, sinceDate }) {
  const { user: driver, employer } = account;
  const receivedSinceMs = getWorkDayStartMs(sinceDate, employer.timeZone);
  const entryGroups = await Promise.all(
    MISSION_RECORD_COLLECTIONS.map(async collection => {
      const records = await recordAPI.fetchDriverRecords({
        driver,
        collection,
        receivedSinceMs,
      });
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
 * Returns the SQL statements that restore the records of the started missions that are new to the
 * phone in `state`, such as one that was malformed or reassigned at sign-in.
 */
export async function planRecordRestore(recordAPI, { state, missions }) {
  const startedMissions = missions.filter(
    ({ id, status }) => status !== 'planned' && !selectMission(state, id),
  );
  if (startedMissions.length === 0) {
    return [];
  }
  const sentRecords = await downloadSentRecords(recordAPI, {
    account: selectAccount(state),
    sinceDate: min(startedMissions.map(mission => mission.date)),
  });
  return buildRecordInserts(sentRecords, startedMissions);
}
