import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { BACKEND_REGION } from '../Domain/region';

/** Returns the `firebase` handles and the `functionsUrl` of the operator's project. */
export function connectFirebase({ apiKey, projectId }, secureStorage) {
  const app = initializeApp(
    { apiKey, projectId },
    { automaticDataCollectionEnabled: false },
  );
  const functionsUrl = `https://${BACKEND_REGION}-${projectId}.cloudfunctions.net`;
  const firebase = {
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(secureStorage),
    }),
    firestore: getFirestore(app),
    // The SDK takes for a domain whatever `new URL` accepts, and React Native's URL accepts a
    // bare region name.
    functions: getFunctions(app, functionsUrl),
  };
  return { firebase, functionsUrl };
}
