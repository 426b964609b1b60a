import { getAuth } from 'firebase-admin/auth';
import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { fetchAccount, findAuthUser } from './account';

const CLAIM_NAMES = ['role', 'employerId'];

/**
 * Copies the claims, and `disabled` if `copiesDisabled`, from the user record to Auth, and returns
 * the account. It reads again after each write, because a concurrent event may hold a newer record.
 */
export async function synchronizeAuthUser(userId, { copiesDisabled }) {
  const account = await fetchAccount(userId);
  if (!account?.authUser) {
    return account;
  }
  const { user, authUser, validationError } = account;
  const disabled = user.disabled === true;
  const claims = pick(user, CLAIM_NAMES);

  if (copiesDisabled && authUser.disabled !== disabled) {
    await getAuth().updateUser(userId, { disabled });
  } else if (!validationError && !isMatch(authUser.customClaims, claims)) {
    await getAuth().setCustomUserClaims(userId, {
      ...authUser.customClaims,
      ...claims,
    });
  } else {
    return account;
  }
  return synchronizeAuthUser(userId, { copiesDisabled });
}

export async function removeClaims(userId) {
  const authUser = await findAuthUser({ uid: userId });
  if (authUser) {
    await getAuth().setCustomUserClaims(
      userId,
      omit(authUser.customClaims, CLAIM_NAMES),
    );
  }
}
