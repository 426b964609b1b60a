import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

/** Returns a moment in `timeZone`. `time` is epoch milliseconds or an ISO 8601 string. */
export function getZonedTime(time, timeZone) {
  return moment.tz(time, timeZone);
}

export function isKnownTimeZone(timeZone) {
  return moment.tz.zone(timeZone) !== null;
}
