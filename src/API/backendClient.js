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
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './requestTimeout';

const TOKEN_REJECTION_CODES = ['unauthenticated', 'functions/unauthenticated'];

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
  async function authenticateUser({ signal, forceRefresh }) {
    await auth.authStateReady();
    const authUser = auth.currentUser;
    if (!authUser) {
      throw new AppError('sessionExpired', 'Firebase Auth has no current user');
    }
    await authUser.getIdToken(forceRefresh);
    // Auth can take a minute to answer. By then the request may be abandoned, or its user gone.
    if (signal.aborted || auth.currentUser?.uid !== authUser.uid) {
      throw new AppError('timeout', 'Request was abandoned before it was sent');
    }
    return authUser;
  }

  function sendRequest(request) {
    return sendPublicRequest(async ({ signal }) => {
      const authUser = await authenticateUser({ signal, forceRefresh: false });
      try {
        return await request(authUser);
      } catch (error) {
        if (!TOKEN_REJECTION_CODES.includes(error.code)) {
          throw error;
        }
        // Auth judges expiry by the phone's clock, so it keeps an expired token when that moves back.
        return request(await authenticateUser({ signal, forceRefresh: true }));
      }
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
