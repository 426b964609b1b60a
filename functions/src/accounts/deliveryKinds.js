import { getAuth } from 'firebase-admin/auth';
import {
  renderCredentialsEmail,
  renderPasswordResetEmail,
} from './emails/renderEmail';
import { isPasswordInUse, setInitialPassword } from './passwordState';

async function createCredentialsEmail(recipient) {
  const password = await setInitialPassword(recipient.user.id);
  return {
    message: renderCredentialsEmail(recipient, password),
    secret: password,
  };
}

async function createPasswordResetEmail(recipient) {
  const resetUrl = new URL(
    await getAuth().generatePasswordResetLink(recipient.email),
  );
  resetUrl.searchParams.set('lang', recipient.employer.language);
  return {
    message: renderPasswordResetEmail(recipient, resetUrl.href),
    secret: resetUrl.searchParams.get('oobCode'),
  };
}

/** `createEmail` runs for each attempt, because its `secret` is never stored. */
export const DELIVERY_KINDS = {
  credentials: {
    createEmail: createCredentialsEmail,
    isObsolete: isPasswordInUse,
  },
  passwordReset: {
    createEmail: createPasswordResetEmail,
    isObsolete: () => false,
  },
};
