/** A failure that the user can be told about. `code` selects the `errors.<code>` translation. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

const TRANSPORT_ERROR_CODES = ['offline', 'timeout', 'server'];
const ACCESS_ERROR_CODES = ['sessionExpired', 'accountDisabled'];

// SQLite, POSIX and Foundation report a full disk only through these message fragments.
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space/i;

export function getErrorCode(error) {
  if (error instanceof AppError) {
    return error.code;
  }
  return STORAGE_FULL_PATTERN.test(error?.message)
    ? 'storageFull'
    : 'unexpected';
}

/** True when the backend gave no verdict on the request. */
export function isTransportErrorCode(errorCode) {
  return TRANSPORT_ERROR_CODES.includes(errorCode);
}

/** True when no request can succeed until the account or the session is restored. */
export function isAccessErrorCode(errorCode) {
  return ACCESS_ERROR_CODES.includes(errorCode);
}
