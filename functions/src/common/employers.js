import { getFirestore } from 'firebase-admin/firestore';
import { employerSchema } from '../../../src/Domain/documentSchemas';
import { readSnapshot } from '../../../src/Domain/documentSnapshot';

/** Returns the employer with defaults applied. The document itself is optional. */
export async function fetchEmployer(employerId) {
  const snapshot = await getFirestore()
    .collection('employers')
    .doc(employerId)
    .get();
  return employerSchema.parse(readSnapshot(snapshot));
}
