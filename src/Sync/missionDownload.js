import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { expectedItemSchema, missionSchema } from '../Domain/documentSchemas';
import { selectMission, selectMissionDetails } from '../Redux/missionsSlice';

/** The rules of one query may read 10 documents: these missions and `users/{uid}`. */
const MAX_MISSIONS_PER_ITEM_QUERY = 9;

const expectedItemsSchema = expectedItemSchema.array();
const statusSchema = missionSchema.pick({ status: true, statusReason: true });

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

/** Returns the stored version of a malformed mission with the server's status, or null. */
function getFallbackMission(state, missionDocument) {
  const storedMission = selectMission(state, missionDocument.id);
  const statusFields = statusSchema.safeParse(missionDocument).data;
  return storedMission && { ...storedMission, ...statusFields };
}

/**
 * Validates `missionDocuments` and downloads the items and templates of those that
 * `isMissionNeeded` accepts. A template in `state` is frozen, so it is not downloaded again. The
 * version in `state` replaces a malformed mission or item list.
 *
 * Returns `{ mission, expectedItems, formTemplate }` bundles, `malformedIds`, and `incompleteIds`,
 * which adds the missions whose template is missing.
 */
export async function downloadMissionBundles(
  missionAPI,
  { missionDocuments, isMissionNeeded, state, onProgress = () => {} },
) {
  const malformedIds = new Set();
  const missions = [];
  for (const missionDocument of missionDocuments.filter(isLiveDocument)) {
    const validMission = missionSchema.safeParse(missionDocument).data;
    if (!validMission) {
      malformedIds.add(missionDocument.id);
    }
    const mission = validMission ?? getFallbackMission(state, missionDocument);
    if (mission && isMissionNeeded(mission)) {
      missions.push(mission);
    }
  }

  const isTemplateNeeded = ({ id, formTemplateId }) =>
    formTemplateId !== null &&
    formTemplateId !== selectMissionDetails(state, id).formTemplate?.id;
  const [itemsByMissionId, templatesById] = await Promise.all([
    fetchItemsByMissionId(missionAPI, missions, onProgress),
    fetchTemplatesById(missionAPI, missions.filter(isTemplateNeeded)),
  ]);

  const bundles = [];
  for (const mission of missions) {
    const validItems = expectedItemsSchema.safeParse(
      itemsByMissionId[mission.id] ?? [],
    ).data;
    const formTemplate = isTemplateNeeded(mission)
      ? templatesById.get(mission.formTemplateId)
      : null;
    if (!validItems) {
      malformedIds.add(mission.id);
    }
    if (validItems || selectMission(state, mission.id)) {
      const expectedItems =
        validItems ?? selectMissionDetails(state, mission.id).expectedItems;
      bundles.push({ mission, expectedItems, formTemplate });
    }
  }

  const idsWithoutTemplate = bundles
    .filter(bundle => isTemplateNeeded(bundle.mission) && !bundle.formTemplate)
    .map(bundle => bundle.mission.id);
  const incompleteIds = [...malformedIds, ...idsWithoutTemplate];
  return { bundles, malformedIds: [...malformedIds], incompleteIds };
}
