import {
  doc,
  serverTimestamp,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { getDriverConstraints, runDriverQueries } from './driverQueries';

const TIME_FIELDS = {
  statusEvents: 'at',
  itemScans: 'scannedAt',
  formResponses: 'submittedAt',
  positionFixes: 'at',
  driverPositions: 'at',
};

export function createRecordAPI(client) {
  const { firestore } = client.firebase;

  /**
   * Writes `entries` (`{ collection, record }`) and `missionUpdates`
   * (`{ missionId, status, statusReason }`) in one atomic commit. A replay has no further effect.
   */
  function commitRecords({ driver, entries, missionUpdates }) {
    return client.sendRequest(() => {
      const batch = writeBatch(firestore);
      for (const { collection, record } of entries) {
        const { id, ...fields } = record;
        const timeField = TIME_FIELDS[collection];
        const documentId = collection === 'driverPositions' ? driver.id : id;
        batch.set(doc(firestore, collection, documentId), {
          ...fields,
          [timeField]: Timestamp.fromMillis(fields[timeField]),
          driverId: driver.id,
          employerId: driver.employerId,
          receivedAt: serverTimestamp(),
        });
      }
      for (const { missionId, status, statusReason } of missionUpdates) {
        batch.update(doc(firestore, 'missions', missionId), {
          status,
          statusReason,
          updatedAt: serverTimestamp(),
        });
      }
      return batch.commit();
    });
  }

  function fetchDriverRecords({ driver, collection, receivedSinceMs }) {
    return client.fetchDocuments(collection, [
      ...getDriverConstraints(driver),
      where('receivedAt', '>=', Timestamp.fromMillis(receivedSinceMs)),
    ]);
  }

  function fetchMissionRecords({ driver, collection, missionIds }) {
    return runDriverQueries(
      { driver, field: 'missionId', values: missionIds },
      constraints => client.fetchDocuments(collection, constraints),
    );
  }

  return { commitRecords, fetchDriverRecords, fetchMissionRecords };
}
