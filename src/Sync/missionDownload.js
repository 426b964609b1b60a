import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { expectedItemSchema, missionSchema } from '../Domain/documentSchemas';
import { MISSION_RECORD_COLLECTIONS } from '../Domain/missionDetails';

/** The rules of one query may read 10 documents: these missions and `users/{uid}`. */
const MAX_MISSIONS_PER_ITEM_QUERY = 9;

const expectedItemsSchema = expectedItemSchema.array();

async function fetchItemsByMissionId(missionAPI, missions, onProgress) {
  const totalCount = missions.length;
  let downloadedCount = 0;
  onProgress({ downloadedCount, totalCount });

  const itemGroups = await Promise.all(
    chunk(missions, MAX_MISSIONS_PER_ITEM_QUERY).map(async missionGroup => {
      const items = await missionAPI.fetchExpectedItems(
        missionGroup.map(mission => mission.id),
      );
      downloadedCount += missionGroup.length;
      onProgress({ downloadedCount, totalCount });
      return items;
    }),
  );
  return groupBy(itemGroups.flat(), 'missionId');
}

async function fetchTemplatesById(missionAPI, missions) {
  const templateIds = uniq(missions.map(mission => mission.formTemplateId));
  const templates = await Promise.all(
    templateIds.map(id => missionAPI.fetchFormTemplate(id)),
  );
  return new Map(
    templateIds.map((templateId, index) => [templateId, templates[index]]),
  );
}

/**
 * Validates `missionDocuments` and downloads the items and templates of those that
 * `isMissionNeeded` accepts. Returns `{ mission, expectedItems, formTemplate }` bundles, where
 * `formTemplate` is null unless `isTemplateNeeded`, and the ids of malformed missions.
 */
export async function downloadMissionBundles(
  missionAPI,
  {
    missionDocuments,
    isMissionNeeded,
    isTemplateNeeded,
    onProgress = () => {},
  },
) {
  const malformedIds = [];
  const missions = [];
  for (const missionDocument of missionDocuments.filter(
    ({ deleted }) => deleted !== true,
  )) {
    const mission = missionSchema.safeParse(missionDocument).data;
    if (!mission) {
      malformedIds.push(missionDocument.id);
    } else if (isMissionNeeded(mission)) {
      missions.push(mission);
    }
  }

  const [itemsByMissionId, templatesById] = await Promise.all([
    fetchItemsByMissionId(missionAPI, missions, onProgress),
    fetchTemplatesById(missionAPI, missions.filter(isTemplateNeeded)),
  ]);

  const bundles = [];
  for (const mission of missions) {
    const expectedItems = expectedItemsSchema.safeParse(
      itemsByMissionId[mission.id] ?? [],
    ).data;
    const formTemplate = isTemplateNeeded(mission)
      ? templatesById.get(mission.formTemplateId)
      : null;
    if (expectedItems) {
      bundles.push({ mission, expectedItems, formTemplate });
    } else {
      malformedIds.push(mission.id);
    }
  }
  return { bundles, malformedIds };
}

/** Downloads what the driver sent earlier for `missionIds`, as `{ collection, record }` entries. */
export async function downloadSentRecords(
  recordAPI,
  { driver, missionIds, receivedSinceMs },
) {
  const entryGroups = await Promise.all(
    MISSION_RECORD_COLLECTIONS.map(async collection => {
      const records = await recordAPI.fetchDriverRecords({
        driver,
        collection,
        receivedSinceMs,
      });
      return records.map(record => ({ collection, record }));
    }),
  );
  const isFileMissing = ({ collection, record }) =>
    collection === 'attachments' && !record.remoteKey;
  return entryGroups
    .flat()
    .filter(
      entry => missionIds.has(entry.record.missionId) && !isFileMissing(entry),
    );
}
