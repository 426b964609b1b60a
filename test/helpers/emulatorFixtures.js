import { connectAdminApp } from '../../dev/backend/adminApp';
import {
  buildEmployer,
  buildMission,
  buildUser,
} from '../../dev/seed/builders';
import {
  saveDocument,
  saveMissions,
  saveUser,
} from '../../dev/seed/consoleWrites';
import { readSnapshot } from '../../src/Domain/documentSnapshot';

// Every fixture has its own employer, so that tests share one backend without clearing it.

/** Returns a zone in which it is now between 10:00 and 11:00, so that no test crosses midnight. */
function getMorningTimeZone() {
  const hoursAheadOfMorning = new Date().getUTCHours() - 10;
  const zoneNumber =
    hoursAheadOfMorning > 12 ? hoursAheadOfMorning - 24 : hoursAheadOfMorning;
  return `Etc/GMT${zoneNumber < 0 ? '' : '+'}${zoneNumber}`;
}

export async function createEmployer(overrides) {
  const employer = buildEmployer({
    timeZone: getMorningTimeZone(),
    ...overrides,
  });
  await saveDocument('employers', employer);
  return employer;
}

export async function createUser(employer, overrides) {
  const user = buildUser({ employer, ...overrides });
  await saveUser(user);
  return user;
}

export function createManager(employer) {
  return createUser(employer, {
    role: 'manager',
    displayName: 'Claire Dubois',
  });
}

/**
 * Creates an employer, a driver and one mission for each entry of `missions` (arguments of
 * `buildMission`). With `formTemplate`, every mission references it.
 */
export async function createDriverDay({
  missions = [{}],
  driver: driverFields,
  formTemplate,
} = {}) {
  const employer = await createEmployer();
  const driver = await createUser(employer, driverFields);
  const formTemplateId = formTemplate ? `${employer.id}-template` : null;
  if (formTemplate) {
    await saveDocument('formTemplates', {
      id: formTemplateId,
      employerId: employer.id,
      ...formTemplate,
    });
  }
  const builtMissions = missions.map((fields, index) =>
    buildMission({
      employer,
      driver,
      formTemplateId,
      sequence: index + 1,
      ...fields,
    }),
  );
  await saveMissions(builtMissions);
  return { employer, driver, missions: builtMissions };
}

export async function getServerDocument(collectionName, documentId) {
  const snapshot = await connectAdminApp()
    .firestore.collection(collectionName)
    .doc(documentId)
    .get();
  return snapshot.exists ? readSnapshot(snapshot) : null;
}

export async function listDriverDocuments(collectionName, driver) {
  const { firestore } = connectAdminApp();
  const snapshot = await firestore
    .collection(collectionName)
    .where('driverId', '==', driver.id)
    .get();
  return snapshot.docs.map(readSnapshot);
}
