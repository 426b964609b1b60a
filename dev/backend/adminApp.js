import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../environment';
import { ADMIN_VARIABLES } from './localEnvironment';

/** Points this process's default Admin SDK app at the emulators and returns its handles. */
export function connectAdminApp() {
  if (getApps().length === 0) {
    Object.assign(process.env, ADMIN_VARIABLES);
    initializeApp({ projectId: PROJECT_ID });
  }
  return { auth: getAuth(), firestore: getFirestore() };
}
