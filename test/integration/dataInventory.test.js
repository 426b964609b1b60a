import difference from 'lodash/difference';
import { USER_ID_FIELDS } from '../../admin/privacy/dataSubject';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { enqueuePasswordReset } from '../../functions/src/accounts/passwordReset';
import { createConsoleUser } from '../helpers/accountFixtures';
import { readInventory } from '../helpers/dataInventory';
import { NOTE_TEMPLATE, startDriverPhone } from '../helpers/driverPhone';
import { createEmulatorServices } from '../helpers/emulatorApp';
import {
  createDriverDay,
  getServerDocument,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';
import { POSITION } from '../helpers/storedWork';
import { waitUntil } from '../helpers/waitUntil';

const OWNER_FIELDS = ['employerId', 'driverId', 'userId', 'missionId'];

async function workMission(driver, mission) {
  const services = await createEmulatorServices();
  const phone = await startDriverPhone(services);
  await phone.signIn(driver);
  await phone.getSession().getControllers().tracking.startTracking();
  services.location.emitFix(POSITION);

  await phone.changeStatuses(mission, 'arrived', 'in_progress');
  await phone.scanItem(mission.items[0]);
  const { itemId } = await phone.addExtraItem(mission);
  await phone.addPhoto(mission);
  await phone.addSignature(mission);
  await phone.submitForm(mission);
  await phone.changeStatuses(mission, 'completed');

  await waitUntil(async () => (await phone.listItems()).length === 0);
  await waitUntil(() => getServerDocument('expectedItems', itemId));
  await waitUntil(
    async () =>
      (await listDriverDocuments('driverProgress', driver)).length > 0,
  );
}

/** Creates an account as the console does, then asks for a password reset. Returns its id. */
async function provisionUser(employer) {
  const user = await createConsoleUser(employer);
  await waitUntil(
    async () =>
      (await getServerDocument('emailDeliveries', `${user.id}-credentials`))
        ?.sentAt,
  );
  await enqueuePasswordReset({ email: user.email }, Date.now());
  return user.id;
}

/** Returns `collection.field` for every document, in any collection, that names one of `ownerIds`. */
async function listStoredFields(ownerIds) {
  const collections = await connectAdminApp().firestore.listCollections();
  const results = await Promise.all(
    collections.flatMap(collection =>
      OWNER_FIELDS.map(field => collection.where(field, 'in', ownerIds).get()),
    ),
  );
  return results
    .flatMap(({ docs }) => docs)
    .flatMap(snapshot =>
      Object.keys(snapshot.data()).map(
        field => `${snapshot.ref.parent.id}.${field}`,
      ),
    );
}

test('lists every Firestore field that a day of work and a new account write', async () => {
  const { employer, driver, missions } = await createDriverDay({
    missions: [{ items: [{ code: 'A1', label: 'Box' }] }],
    formTemplate: NOTE_TEMPLATE,
  });
  const [newUserId] = await Promise.all([
    provisionUser(employer),
    workMission(driver, missions[0]),
  ]);

  const storedFields = await listStoredFields([
    employer.id,
    driver.id,
    newUserId,
    missions[0].id,
  ]);

  const listedFields = Object.entries(readInventory('Firestore')).flatMap(
    ([name, fields]) => fields.map(field => `${name}.${field}`),
  );
  const storedCollectionNames = storedFields.map(field => field.split('.')[0]);
  expect(
    difference(Object.keys(USER_ID_FIELDS), storedCollectionNames),
  ).toEqual([]);
  expect(difference(storedFields, listedFields)).toEqual([]);
});

test('export and erasure know every listed collection that names a user', () => {
  const collectionNames = Object.entries(readInventory('Firestore'))
    .filter(
      ([, fields]) => fields.includes('driverId') || fields.includes('userId'),
    )
    .map(([name]) => name);

  expect(Object.keys(USER_ID_FIELDS).sort()).toEqual(
    [...collectionNames, 'users'].sort(),
  );
});
