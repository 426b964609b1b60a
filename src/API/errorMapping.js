import { AppError } from '../Domain/errors';

const AUTH_ERROR_CODES = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/missing-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/weak-password': 'weakPassword',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/user-token-expired': 'sessionExpired',
  'auth/network-request-failed': 'offline',
};

// Firestore Lite reports both a failed fetch and an unparsable response as `unknown`.
const STATUS_ERROR_CODES = {
  unknown: 'offline',
  'deadline-exceeded': 'timeout',
  'already-exists': 'refused',
  'failed-precondition': 'refused',
  'invalid-argument': 'refused',
  'not-found': 'refused',
  'out-of-range': 'refused',
  'permission-denied': 'refused',
};

/** Converts a Firebase error to an AppError. A function can name the code in `details.errorCode`. */
export function mapFirebaseError(error) {
  if (error.name !== 'FirebaseError') {
    return error;
  }
  const errorCode =
    error.details?.errorCode ??
    AUTH_ERROR_CODES[error.code] ??
    STATUS_ERROR_CODES[error.code.replace('functions/', '')] ??
    'server';
  return new AppError(
    errorCode,
    `Firebase request failed: code=${error.code}`,
    { cause: error },
  );
}
