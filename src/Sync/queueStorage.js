import { buildRemoteKeyUpdate } from '../Database/attachmentsTable';
import { buildMissionStatusUpdate } from '../Database/missionsTable';
import { buildPositionFixInsert } from '../Database/positionFixesTable';
import {
  buildBackoffEnd,
  buildBackoffReset,
  buildLatestPositionDelete,
  buildQueueFailureUpdate,
  buildQueueItemDelete,
  buildQueueItemInsert,
  countActionItems,
} from '../Database/queueItemsTable';
import { RECORD_TABLES } from '../Database/recordTables';
import { replaceLoneSurrogates } from '../Domain/wellFormedText';
import { recordsSynced, requireMission } from '../Redux/missionsSlice';
import { positionQueued, queueCounted, recordQueued } from '../Redux/syncSlice';

export const CHANNELS_BY_COLLECTION = {
  statusEvents: 'records',
  itemScans: 'records',
  formResponses: 'records',
  attachments: 'media',
  positionFixes: 'positions',
  driverPositions: 'positions',
};

export function buildQueueInsert(collection, record) {
  const bytes =
    collection === 'attachments' ? record.bytes : JSON.stringify(record).length;
  const channel = CHANNELS_BY_COLLECTION[collection];
  return buildQueueItemInsert({ channel, collection, record, bytes });
}

/** Every write to the queue table, each followed by its Redux update under the session's write lock. */
export function createQueueStorage(scope) {
  const { database } = scope.services;
  /** True from a failed update, such as on a full disk, until the next `resetBackoff`. */
  let hasFailedUpdate = false;

  /**
   * Writes a mission record and its queue item in one transaction, and returns the record.
   * `createRecord` runs under the write lock, so the state that it validates cannot change.
   */
  function saveRecord(collection, createRecord) {
    return scope.runExclusive(async () => {
      const record = replaceLoneSurrogates(createRecord());
      requireMission(scope.getState(), record.missionId);
      const statements = [
        RECORD_TABLES[collection].buildInsert(record),
        buildQueueInsert(collection, record),
      ];
      if (collection === 'statusEvents') {
        statements.push(buildMissionStatusUpdate(record));
      }
      await database.executeBatch(statements);
      scope.dispatch(recordQueued({ collection, record }));
      return record;
    });
  }

  /** Replaces the queued `driverPosition`, and appends `positionFix` to the history when given. */
  function savePosition({ driverPosition, positionFix }) {
    const statements = [
      buildLatestPositionDelete(),
      buildQueueInsert('driverPositions', driverPosition),
    ];
    if (positionFix) {
      statements.push(
        buildPositionFixInsert(positionFix),
        buildQueueInsert('positionFixes', positionFix),
      );
    }
    return scope.runExclusive(async () => {
      await database.executeBatch(statements);
      scope.dispatch(positionQueued());
    });
  }

  function updateQueue(statements, syncedItems = []) {
    return scope.runExclusive(async () => {
      try {
        await database.executeBatch(statements);
      } catch (error) {
        hasFailedUpdate = true;
        throw error;
      }
      scope.dispatch(recordsSynced(syncedItems));
      scope.dispatch(queueCounted(await countActionItems(database)));
    });
  }

  /** Removes acknowledged items. An attachment's item carries its `remoteKey`. */
  function removeItems(items) {
    const remoteKeyUpdates = items
      .filter(item => item.remoteKey)
      .map(item => buildRemoteKeyUpdate(item.id, item.remoteKey));
    const deletes = items.map(buildQueueItemDelete);
    return updateQueue([...remoteKeyUpdates, ...deletes], items);
  }

  function resetBackoff() {
    hasFailedUpdate = false;
    return updateQueue([buildBackoffReset()]);
  }

  return {
    saveRecord,
    savePosition,
    removeItems,
    saveFailures: items => updateQueue(items.map(buildQueueFailureUpdate)),
    endBackoff: items => updateQueue(items.map(buildBackoffEnd)),
    resetBackoff,
    hasFailedUpdate: () => hasFailedUpdate,
  };
}
