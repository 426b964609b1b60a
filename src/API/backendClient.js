import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
} from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { readSnapshot } from '../Domain/documentSnapshot';
import { AppError } from '../Domain/errors';
import { mapFirebaseError } from './errorMapping';
import { runWithTimeout } from './requestTimeout';

const REQUEST_TIMEOUT_MS = 20_000;

/** The one path to the backend: every request has a timeout and fails with an AppError. */
export function createBackendClient({ firebase, clock }) {
  const { auth, firestore, functions } = firebase;

  async function sendPublicRequest(request) {
    try {
      return await runWithTimeout(request, {
        clock,
        timeoutMs: REQUEST_TIMEOUT_MS,
      });
    } catch (error) {
      throw mapFirebaseError(error);
    }
  }

  // Without a token, the SDKs send the request anonymously and the cause looks like a refusal.
  function sendRequest(request) {
    return sendPublicRequest(async () => {
      await auth.authStateReady();
      const authUser = auth.currentUser;
      if (!authUser) {
        throw new AppError(
          'sessionExpired',
          'Firebase Auth has no current user',
        );
      }
      await authUser.getIdToken();
      return request(authUser);
    });
  }

  async function callFunction(functionName, data) {
    const result = await sendRequest(() =>
      httpsCallable(functions, functionName)(data),
    );
    return result.data;
  }

  async function fetchDocument(collectionName, documentId) {
    const snapshot = await sendRequest(() =>
      getDoc(doc(firestore, collectionName, documentId)),
    );
    return snapshot.exists() ? readSnapshot(snapshot) : null;
  }

  async function fetchDocuments(collectionName, constraints) {
    const documentQuery = query(
      collection(firestore, collectionName),
      ...constraints,
    );
    const snapshot = await sendRequest(() => getDocs(documentQuery));
    return snapshot.docs.map(readSnapshot);
  }

  return {
    firebase,
    sendPublicRequest,
    sendRequest,
    callFunction,
    fetchDocument,
    fetchDocuments,
  };
}
