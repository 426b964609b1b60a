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

/**
 * The later `updatedAt` wins, except that the status only moves forward and the server alone
 * decides deletion. Both `updatedAt` values come from the server.
 */
export function mergeMission(localMission, remoteMission) {
  const newerMission =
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
