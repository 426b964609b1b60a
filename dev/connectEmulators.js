import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
} from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { PROJECT_ID } from './environment';

/** Returns Firebase handles that point at the emulators of `environment`. */
export function connectEmulators({ environment, persistence, appName }) {
  const { host, ports } = environment;
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: 'emulator-api-key' },
    appName,
  );
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, environment.functionsUrl);

  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  return { auth, firestore, functions };
}
