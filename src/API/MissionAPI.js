import {
  collection,
  getCount,
  query,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import sum from 'lodash/sum';
import { formTemplateSchema } from '../Domain/documentSchemas';
import { getErrorCode } from '../Domain/errors';
import { runDriverQueries } from './driverQueries';

function queryMissions({ driver, dates }, runQuery) {
  return runDriverQueries({ driver, field: 'date', values: dates }, runQuery);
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
