import {
  and,
  limit,
  or,
  orderBy,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import sortBy from 'lodash/sortBy';
import zipObject from 'lodash/zipObject';
import {
  expectedItemSchema,
  formTemplateSchema,
  missionSchema,
  userSchema,
} from '../Domain/documentSchemas';
import { getErrorCode } from '../Domain/errors';
import { COUNTER_STATUSES } from '../Domain/fleetCounters';
import {
  EMPTY_MISSION_DETAILS,
  MISSION_RECORD_COLLECTIONS,
} from '../Domain/missionDetails';
import { isMissionListed } from '../Domain/missionListing';
import { isClosedStatus, isOngoingStatus } from '../Domain/missionStatus';
import { addDays } from '../Domain/workDay';

const RECORD_TIME_FIELDS = {
  statusEvents: 'at',
  itemScans: 'scannedAt',
  formResponses: 'submittedAt',
  attachments: 'createdAt',
};

// The rules check the type of every record field, but cannot look inside a list.
const formResponseSchema = formTemplateSchema.pick({ fields: true }).loose();

function parseValidDocuments(documents, schema) {
  return documents.flatMap(document => schema.safeParse(document).data ?? []);
}

/** The query form of `isMissionListed` for one status: a mission matches one of the filters. */
function getListingFilters(status, { workDate, nowMs }) {
  const matchDate = (date, ...otherFilters) =>
    and(
      where('date', '==', date),
      where('status', '==', status),
      ...otherFilters,
    );
  const previousDate = addDays(workDate, -1);

  if (isClosedStatus(status)) {
    return [matchDate(workDate)];
  }
  if (isOngoingStatus(status)) {
    return [matchDate(workDate), matchDate(previousDate)];
  }
  const isWithinSlot = where('slotEnd', '>=', Timestamp.fromMillis(nowMs));
  return [matchDate(workDate), matchDate(previousDate, isWithinSlot)];
}

function getMissionConstraints(missionQuery) {
  const { employerId, driverId, counter, maxCount, nowMs } = missionQuery;
  const statuses = COUNTER_STATUSES[counter];
  const filters = [
    where('employerId', '==', employerId),
    or(...statuses.flatMap(status => getListingFilters(status, missionQuery))),
  ];
  if (driverId) {
    filters.push(where('driverId', '==', driverId));
  }
  if (counter === 'delayed') {
    filters.push(where('slotEnd', '<', Timestamp.fromMillis(nowMs)));
  }
  return [
    and(...filters),
    orderBy('slotEnd', statuses.every(isClosedStatus) ? 'desc' : 'asc'),
    ...(maxCount ? [limit(maxCount)] : []),
  ];
}

export function createFleetAPI(client) {
  /** Returns null for a missing or malformed document. The rules refuse a read of a missing one. */
  async function fetchOptionalDocument(collectionName, documentId, schema) {
    try {
      const document = await client.fetchDocument(collectionName, documentId);
      return schema.safeParse(document).data ?? null;
    } catch (error) {
      if (getErrorCode(error) === 'refused') {
        return null;
      }
      throw error;
    }
  }

  /**
   * `missionQuery` is `{ employerId, counter, workDate, nowMs }`, with an optional `driverId` and
   * `maxCount`. Closed missions come latest slot first, the others earliest slot first.
   * `nextMaxCount` is the `maxCount` that reads more of them, or null when the list is complete.
   */
  async function fetchMissions(missionQuery) {
    const documents = await client.fetchDocuments(
      'missions',
      getMissionConstraints(missionQuery),
    );
    // A query on `deleted` would miss the missions that lack the field.
    const missions = parseValidDocuments(documents, missionSchema).filter(
      mission => isMissionListed(mission, missionQuery),
    );
    // Each request reads the list from its start, so doubling keeps the total cost linear.
    const nextMaxCount =
      documents.length === missionQuery.maxCount ? documents.length * 2 : null;

    return nextMaxCount && missions.length === 0
      ? fetchMissions({ ...missionQuery, maxCount: nextMaxCount })
      : { missions, nextMaxCount };
  }

  /** Returns the shape of EMPTY_MISSION_DETAILS, with each record list in order of capture. */
  async function fetchMissionDetails({ employerId, missionId }) {
    const missionFilter = where('missionId', '==', missionId);
    const fetchRecords = async collectionName =>
      sortBy(
        await client.fetchDocuments(collectionName, [
          where('employerId', '==', employerId),
          missionFilter,
        ]),
        RECORD_TIME_FIELDS[collectionName],
      );

    const [itemDocuments, ...recordLists] = await Promise.all([
      client.fetchDocuments('expectedItems', [missionFilter]),
      ...MISSION_RECORD_COLLECTIONS.map(fetchRecords),
    ]);
    const records = zipObject(MISSION_RECORD_COLLECTIONS, recordLists);
    return {
      ...EMPTY_MISSION_DETAILS,
      ...records,
      formResponses: parseValidDocuments(
        records.formResponses,
        formResponseSchema,
      ),
      expectedItems: sortBy(
        parseValidDocuments(itemDocuments, expectedItemSchema),
        'extra',
      ),
    };
  }

  return {
    fetchSummary: () => client.callFunction('getFleetSummary'),
    fetchMissions,
    fetchMission: missionId =>
      fetchOptionalDocument('missions', missionId, missionSchema),
    fetchMissionDetails,
    fetchUser: userId => fetchOptionalDocument('users', userId, userSchema),
  };
}
