import {
  collection,
  getCount,
  query,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import { formTemplateSchema } from '../Domain/documentSchemas';
import { getErrorCode } from '../Domain/errors';

/** A query must filter on every field that its rule compares. */
export function getDriverConstraints(driver) {
  return [
    where('employerId', '==', driver.employerId),
    where('driverId', '==', driver.id),
  ];
}

function getMissionConstraints({ driver, dates }) {
  return [...getDriverConstraints(driver), where('date', 'in', dates)];
}

/** Mission and item documents are returned unvalidated, so that one malformed mission can be reported. */
export function createMissionAPI(client) {
  function fetchMissions({ driver, dates }) {
    return client.fetchDocuments(
      'missions',
      getMissionConstraints({ driver, dates }),
    );
  }

  function fetchUpdatedMissions({ driver, dates, updatedAfterMs }) {
    return client.fetchDocuments('missions', [
      ...getMissionConstraints({ driver, dates }),
      // Stored timestamps have microseconds, which `updatedAfterMs` has lost.
      where('updatedAt', '>=', Timestamp.fromMillis(updatedAfterMs + 1)),
    ]);
  }

  async function countMissions({ driver, dates }) {
    const missionQuery = query(
      collection(client.firebase.firestore, 'missions'),
      ...getMissionConstraints({ driver, dates }),
    );
    const snapshot = await client.sendRequest(() => getCount(missionQuery));
    return snapshot.data().count;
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
