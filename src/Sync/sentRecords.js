import sortBy from 'lodash/sortBy';
import { MISSION_RECORD_COLLECTIONS } from '../Domain/missionDetails';
import { MISSION_STATUSES } from '../Domain/missionStatus';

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
export async function downloadSentRecords(
  recordAPI,
  { driver, receivedSinceMs },
) {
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
