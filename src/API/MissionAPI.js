import {
  collection,
  getCount,
  query,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import { formTemplateSchema } from '../Domain/documentSchemas';
import { getErrorCode } from '../Domain/errors';

const MAX_IN_FILTER_VALUE_COUNT = 30;

/** A query must filter on every field that its rule compares. */
export function getDriverConstraints(driver) {
  return [
    where('employerId', '==', driver.employerId),
    where('driverId', '==', driver.id),
  ];
}

/** Calls `runQuery(constraints)` for as many queries as `dates` needs, and joins the results. */
async function queryMissions({ driver, dates }, runQuery) {
  const results = await Promise.all(
    chunk(dates, MAX_IN_FILTER_VALUE_COUNT).map(dateGroup =>
      runQuery([
        ...getDriverConstraints(driver),
        where('date', 'in', dateGroup),
      ]),
    ),
  );
  return results.flat();
}

/** Mission and item documents are returned unvalidated, so that one malformed mission can be reported. */
export function createMissionAPI(client) {
  function fetchMissions({ driver, dates }) {
    return queryMissions({ driver, dates }, constraints =>
      client.fetchDocuments('missions', constraints),
    );
  }

  function fetchUpdatedMissions({ driver, dates, updatedAfterMs }) {
    return queryMissions({ driver, dates }, constraints =>
      client.fetchDocuments('missions', [
        ...constraints,
        // Stored timestamps have microseconds, which `updatedAfterMs` has lost.
        where('updatedAt', '>=', Timestamp.fromMillis(updatedAfterMs + 1)),
      ]),
    );
  }

  async function countMissions({ driver, dates }) {
    const missions = collection(client.firebase.firestore, 'missions');
    const snapshots = await queryMissions({ driver, dates }, constraints =>
      client.sendRequest(() => getCount(query(missions, ...constraints))),
    );
    return sum(snapshots.map(snapshot => snapshot.data().count));
  }

  function fetchExpectedItems(missionIds) {
    return client.fetchDocuments('expectedItems', [
      where('missionId', 'in', missionIds),
    ]);
  }

  /** Returns null for a missing or malformed template. The rules refuse a read of a missing one. */
  async function fetchFormTemplate(templateId) {
    try {
      const templateDocument = await client.fetchDocument(
        'formTemplates',
        templateId,
      );
      return formTemplateSchema.safeParse(templateDocument).data ?? null;
    } catch (error) {
      if (getErrorCode(error) === 'refused') {
        return null;
      }
      throw error;
    }
  }

  return {
    fetchMissions,
    fetchUpdatedMissions,
    countMissions,
    fetchExpectedItems,
    fetchFormTemplate,
  };
}
