import { getZonedTime } from './zonedTime';

const WORK_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the `YYYY-MM-DD` date that contains `epochMs` in `timeZone`. */
export function getWorkDate(epochMs, timeZone) {
  return getZonedTime(epochMs, timeZone).format(WORK_DATE_FORMAT);
}

export function addDays(workDate, dayCount) {
  return getZonedTime(workDate, 'UTC')
    .add(dayCount, 'days')
    .format(WORK_DATE_FORMAT);
}

export function getWorkDayStartMs(workDate, timeZone) {
  return getZonedTime(workDate, timeZone).valueOf();
}

/** Returns the first instant of the day after `workDate`. */
export function getWorkDayEndMs(workDate, timeZone) {
  return getWorkDayStartMs(addDays(workDate, 1), timeZone);
}
