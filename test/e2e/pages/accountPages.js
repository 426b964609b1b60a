export async function fillPasswordChange(
  phone,
  { initialPassword, newPassword, confirmation = newPassword },
) {
  const { t } = phone;
  await phone
    .getField(t('changePassword.initialPassword'))
    .fill(initialPassword);
  await phone.getField(t('changePassword.newPassword')).fill(newPassword);
  await phone.getField(t('changePassword.confirmation')).fill(confirmation);
}

/** Answers Auth requests with an error that production returns and the emulator never does. */
function failAuthRequests({ page }, urlPattern, message) {
  return page.route(urlPattern, route =>
    route.fulfill({ status: 400, json: { error: { code: 400, message } } }),
  );
}

export function throttleSignIn(phone) {
  return failAuthRequests(
    phone,
    /accounts:signInWithPassword/,
    'TOO_MANY_ATTEMPTS_TRY_LATER',
  );
}

/** Restarts the app while Auth reports its stored token as revoked. */
export async function expireSession(phone) {
  const lookupPattern = /accounts:lookup/;
  await failAuthRequests(phone, lookupPattern, 'TOKEN_EXPIRED');
  await phone.page.reload();
  await phone.showsText(phone.t('access.sessionExpired.title'));
  await phone.page.unroute(lookupPattern);
}
