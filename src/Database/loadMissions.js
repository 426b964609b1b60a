import cloneDeep from 'lodash/cloneDeep';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import { EMPTY_MISSION_DETAILS } from '../Domain/missionDetails';
import { listExpectedItems } from './expectedItemsTable';
import { listFormTemplates } from './formTemplatesTable';
import { listMissions } from './missionsTable';
import { listActionItemIds } from './queueItemsTable';
import { RECORD_TABLES } from './recordTables';

/** Reads every stored mission with its details. A record is `synced` when it has no queue item. */
export async function loadMissions(database) {
  const missionsById = keyBy(await listMissions(database), 'id');
  const detailsByMissionId = mapValues(missionsById, () =>
    cloneDeep(EMPTY_MISSION_DETAILS),
  );

  for (const item of await listExpectedItems(database)) {
    detailsByMissionId[item.missionId].expectedItems.push(item);
  }
  for (const { missionId, ...formTemplate } of await listFormTemplates(
    database,
  )) {
    detailsByMissionId[missionId].formTemplate = formTemplate;
  }

  const pendingIds = new Set(await listActionItemIds(database));
  for (const [collection, table] of Object.entries(RECORD_TABLES)) {
    for (const record of await table.listRecords(database)) {
      const synced = !pendingIds.has(record.id);
      detailsByMissionId[record.missionId]?.[collection].push({
        ...record,
        synced,
      });
    }
  }
  return { missionsById, detailsByMissionId };
}
