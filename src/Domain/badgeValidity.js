import { getWorkDate } from './workDay';

/** A badge is valid through the whole of its last day, in the employer's time zone. */
export function isBadgeExpired({ user, employer }, nowMs) {
  return (
    user.badgeValidUntil !== null &&
    getWorkDate(nowMs, employer.timeZone) > user.badgeValidUntil
  );
}
