import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { expectedItemSchema, missionSchema } from '../Domain/documentSchemas';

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

export function isLiveDocument(missionDocument) {
  return missionDocument.deleted !== true;
}

/**
 * Validates `missionDocuments` and downloads the items and templates of those that
 * `isMissionNeeded` accepts. A stored template is frozen, so it is not downloaded again.
 *
 * Returns `{ mission, expectedItems, formTemplate }` bundles, `malformedIds`, and `incompleteIds`,
 * which adds the missions whose template is missing.
 */
export async function downloadMissionBundles(
  missionAPI,
  {
    missionDocuments,
    isMissionNeeded,
    getStoredTemplateId,
    onProgress = () => {},
  },
) {
  const malformedIds = [];
  const missions = [];
  for (const missionDocument of missionDocuments.filter(isLiveDocument)) {
    const mission = missionSchema.safeParse(missionDocument).data;
    if (!mission) {
      malformedIds.push(missionDocument.id);
    } else if (isMissionNeeded(mission)) {
      missions.push(mission);
    }
  }

  const isTemplateNeeded = ({ id, formTemplateId }) =>
    formTemplateId !== null && formTemplateId !== getStoredTemplateId(id);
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

  const idsWithoutTemplate = bundles
    .filter(bundle => isTemplateNeeded(bundle.mission) && !bundle.formTemplate)
    .map(bundle => bundle.mission.id);
  const incompleteIds = [...malformedIds, ...idsWithoutTemplate];
  return { bundles, malformedIds, incompleteIds };
}
