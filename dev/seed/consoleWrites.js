import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { connectAdminApp } from '../backend/adminApp';
import { TEST_PASSWORD } from './testLogins';

// The writes that the employer's console makes, for the seed, the tests and the benchmarks.

export async function saveDocument(collectionName, { id, ...fields }) {
  await connectAdminApp()
    .firestore.collection(collectionName)
    .doc(id)
    .set(fields);
}

/** Creates a login with TEST_PASSWORD. Its claims are set here, so it works without waiting for a trigger. */
export async function saveUser({ email, ...user }) {
  const { auth } = connectAdminApp();
  await auth.createUser({ uid: user.id, email, password: TEST_PASSWORD });
  await auth.setCustomUserClaims(user.id, {
    role: user.role,
    employerId: user.employerId,
  });
  await saveDocument('users', user);
}

/** Writes the results of `buildMission`, with their items. */
export async function saveMissions(missions) {
  const { firestore } = connectAdminApp();
  const batch = firestore.batch();
  for (const { id, items, ...mission } of missions) {
    batch.set(firestore.collection('missions').doc(id), {
      ...mission,
      slotStart: Timestamp.fromMillis(mission.slotStart),
      slotEnd: Timestamp.fromMillis(mission.slotEnd),
      updatedAt: FieldValue.serverTimestamp(),
    });
    for (const { id: itemId, ...item } of items) {
      batch.set(firestore.collection('expectedItems').doc(itemId), item);
    }
  }
  await batch.commit();
}

export async function updateMission(missionId, changes) {
  const reference = connectAdminApp()
    .firestore.collection('missions')
    .doc(missionId);
  await reference.update({
    ...changes,
    updatedAt: FieldValue.serverTimestamp(),
  });
}
