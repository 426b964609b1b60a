import { buildAccountUpsert } from '../Database/accountTable';
import {
  accessLost,
  accountUpdated,
  selectAccessErrorCode,
  selectAccount,
} from '../Redux/sessionSlice';

const ACCESS_ERROR_KEY = 'accessErrorCode';

/** The user's password, and whether the backend still accepts the account. */
export function createAccountController(scope, { sync }) {
  const { accountAPI, appState, authAPI, database, settings } = scope.services;

  function saveAccessErrorCode(errorCode) {
    return errorCode
      ? settings.setItem(ACCESS_ERROR_KEY, errorCode)
      : settings.removeItem(ACCESS_ERROR_KEY);
  }

  /** Without the stored code, an offline restart would track a disabled driver again. */
  async function restoreState() {
    const errorCode = await settings.getItem(ACCESS_ERROR_KEY);
    if (errorCode) {
      scope.dispatch(accessLost(errorCode));
    }
  }

  async function refreshPasswordState() {
    if (!selectAccount(scope.getState()).user.hasInitialPassword) {
      return;
    }
    const { hasInitialPassword } = await accountAPI.refreshPasswordState();
    if (!hasInitialPassword) {
      const { user, ...otherFields } = selectAccount(scope.getState());
      const account = { ...otherFields, user: { ...user, hasInitialPassword } };
      await database.executeBatch([buildAccountUpsert(account)]);
      scope.dispatch(accountUpdated(account));
    }
  }

  /** The sign-in verifies `currentPassword`, and also renews an expired session. */
  async function changePassword({ currentPassword, newPassword }) {
    const { email } = selectAccount(scope.getState());
    await authAPI.signIn({ email, password: currentPassword });
    await accountAPI.setPassword(newPassword);
    // The password has changed, so a failure of this request must not be reported.
    await scope.runInBackground(refreshPasswordState);
    scope.runInBackground(sync.refreshRoute);
  }

  function start() {
    scope.watchState(selectAccessErrorCode, saveAccessErrorCode);
    // The password may have changed outside the app, through a reset link.
    scope.runInBackground(refreshPasswordState);
    scope.onClose(
      appState.subscribe(isActive => {
        if (isActive) {
          scope.runInBackground(refreshPasswordState);
        }
      }),
    );
  }

  return {
    restoreState,
    start,
    changePassword,
    requestPasswordReset: email => accountAPI.requestPasswordReset(email),
  };
}
