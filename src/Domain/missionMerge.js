import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { isStatusAhead } from './missionStatus';

const PLANNING_FIELDS = [
  'date',
  'sequence',
  'customerName',
  'customerPhone',
  'address',
  'lat',
  'lon',
  'slotStart',
  'slotEnd',
  'instructions',
  'formTemplateId',
  'signatureRequired',
  'status',
];

const UNKNOWN_UPDATED_AT = 0;

/**
 * A console with a wrong clock or time zone writes an `updatedAt` that would outrank every later
 * change, so one after `nowMs` becomes unknown. Such a mission is read again at each check.
 */
export function resetFutureUpdateTimes(missionDocuments, nowMs) {
  return missionDocuments.map(missionDocument =>
    missionDocument.updatedAt > nowMs
      ? { ...missionDocument, updatedAt: UNKNOWN_UPDATED_AT }
      : missionDocument,
  );
}

/**
 * The later `updatedAt` wins, except that the status only moves forward and the server alone
 * decides deletion. Both `updatedAt` values come from the server. If either is unknown,
 * `remoteMission` wins.
 */
export function mergeMission(localMission, remoteMission) {
  const newerMission =
    remoteMission.updatedAt !== UNKNOWN_UPDATED_AT &&
    localMission.updatedAt > remoteMission.updatedAt
      ? localMission
      : remoteMission;
  const { status, statusReason } = isStatusAhead(
    localMission.status,
    remoteMission.status,
  )
    ? localMission
    : remoteMission;
  return {
    ...newerMission,
    status,
    statusReason,
    deleted: remoteMission.deleted,
  };
}

function getVisiblePlan({ mission, expectedItems }) {
  const requiredItems = expectedItems.filter(item => !item.extra);
  return {
    ...pick(mission, PLANNING_FIELDS),
    items: sortBy(requiredItems, 'id').map(item =>
      pick(item, ['id', 'code', 'label']),
    ),
  };
}

/** Compares two `{ mission, expectedItems }` versions on what a driver must be told about. */
export function hasMissionChanged(previousVersion, nextVersion) {
  return !isEqual(getVisiblePlan(previousVersion), getVisiblePlan(nextVersion));
}
