import { buildAccountUpsert } from '../Database/accountTable';
import { accountUpdated, selectAccount } from '../Redux/sessionSlice';

export function createAccountController(scope, { sync }) {
  const { accountAPI, appState, authAPI, database } = scope.services;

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

  // The password may have changed outside the app, through a reset link.
  function start() {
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
    start,
    changePassword,
    requestPasswordReset: email => accountAPI.requestPasswordReset(email),
  };
}
