import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email('expected an e-mail address'));

function getNewPasswordError(newPassword, currentPassword) {
  if (newPassword.length < MIN_PASSWORD_LENGTH) {
    return 'tooShort';
  }
  if (newPassword.length > MAX_PASSWORD_LENGTH) {
    return 'tooLong';
  }
  return newPassword === currentPassword ? 'unchanged' : null;
}

/** Returns an error code, or null, for each of the three fields. */
export function validatePasswordChange({
  currentPassword,
  newPassword,
  confirmation,
}) {
  return {
    currentPassword: currentPassword === '' ? 'required' : null,
    newPassword: getNewPasswordError(newPassword, currentPassword),
    confirmation: confirmation === newPassword ? null : 'mismatch',
  };
}
