import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { BACKEND_REGION } from '../src/Domain/region';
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
  const functions = getFunctions(app, BACKEND_REGION);

  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, firestore, functions };
}
