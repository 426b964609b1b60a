import isEqual from 'lodash/isEqual';
import { buildAccountUpsert } from '../Database/accountTable';
import { AppError } from '../Domain/errors';
import {
  accessRestored,
  accountUpdated,
  selectAccount,
} from '../Redux/sessionSlice';

/** Downloads and stores the account. A success shows that the backend accepts the user again. */
export async function refreshAccount(scope) {
  const { authAPI, database } = scope.services;
  const account = await authAPI.fetchAccount();
  const storedAccount = selectAccount(scope.getState());
  // An address can be given to a new account, which must not take over this one's unsent work.
  if (account.user.id !== storedAccount.user.id) {
    await authAPI.signOut();
    throw new AppError(
      'accountDisabled',
      'Firebase Auth user differs from the stored account',
    );
  }
  if (!isEqual(account, storedAccount)) {
    await database.executeBatch([buildAccountUpsert(account)]);
    scope.dispatch(accountUpdated(account));
  }
  scope.dispatch(accessRestored());
  return account;
}
