import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { countMissions, getDoneCount } from './fleetCounters';
import { isMissionListed } from './missionListing';
import { isOngoingStatus } from './missionStatus';
import { getWorkDate } from './workDay';

/** A phone reports every 30 s, parked or not, so this is several missed reports. */
const STALE_POSITION_AGE_MS = 3 * 60_000;

/** Every value of a driver's `activity`. A lower rank needs the manager's attention sooner. */
const ACTIVITY_RANKS = {
  stale: 0,
  off: 0,
  live: 1,
  paused: 1,
  noPosition: 1,
  notStarted: 2,
  finished: 3,
  noMissions: 4,
};

export function isPositionStale(ageMs) {
  return ageMs > STALE_POSITION_AGE_MS;
}

/** Converts the phone's `nowMs` to the clock that computed a summary, which arrived at `receivedAt`. */
export function getServerNowMs({ data: summary, receivedAt }, nowMs) {
  return summary ? summary.computedAt + Math.max(0, nowMs - receivedAt) : nowMs;
}

/** Returns `position` unless it belongs to a work day before that of the driver's `missions`. */
function getCurrentPosition({ position, missions, timeZone }) {
  if (!position || missions.length === 0) {
    return null;
  }
  const firstDate = minBy(missions, 'date').date;
  if (getWorkDate(position.receivedAt, timeZone) < firstDate) {
    return null;
  }
  // A phone whose clock is ahead must not look up to date after it has stopped reporting.
  return { ...position, at: Math.min(position.at, position.receivedAt) };
}

function getActivity({ counts, position, nowMs }) {
  if (counts.total === 0) {
    return 'noMissions';
  }
  if (getDoneCount(counts) === counts.total) {
    return 'finished';
  }
  if (!position) {
    return counts.planned === counts.total ? 'notStarted' : 'noPosition';
  }
  if (position.trackingState !== 'active') {
    return position.trackingState === 'paused' ? 'paused' : 'off';
  }
  if (isPositionStale(nowMs - position.at)) {
    return 'stale';
  }
  return Number.isFinite(position.lat) ? 'live' : 'noPosition';
}

function summarizeDriver({ id, displayName, missions, nowMs, ...tracking }) {
  const counts = countMissions(missions, nowMs);
  const position = getCurrentPosition({ ...tracking, missions });
  const activity = getActivity({ counts, position, nowMs });
  const isTracked = activity === 'live' || activity === 'stale';
  const ongoingMission = sortBy(missions, 'slotEnd')
    .filter(mission => isOngoingStatus(mission.status))
    .pop();

  return {
    id,
    displayName,
    counts,
    activity,
    currentCustomerName: ongoingMission?.customerName ?? null,
    positionAt: isTracked ? position.at : null,
    coordinates:
      isTracked && Number.isFinite(position.lat)
        ? { lat: position.lat, lon: position.lon }
        : null,
  };
}

function sortByAttention(drivers) {
  return sortBy(drivers, [
    driver => -driver.counts.delayed,
    driver => ACTIVITY_RANKS[driver.activity],
    driver => deburr(driver.displayName).toLowerCase(),
    'id',
  ]);
}

/**
 * Returns the Fleet board at `nowMs`. A disabled or unknown driver is included only while missions
 * are still assigned to them; the `displayName` of an unknown one is null.
 */
export function buildFleetSummary({
  drivers,
  missions,
  positions,
  timeZone,
  nowMs,
}) {
  const workDate = getWorkDate(nowMs, timeZone);
  const listedMissions = missions.filter(mission =>
    isMissionListed(mission, { workDate, nowMs }),
  );
  const missionsByDriverId = groupBy(listedMissions, 'driverId');
  const positionsByDriverId = keyBy(positions, 'driverId');
  const driversById = keyBy(drivers, 'id');
  const driverIds = union(
    drivers.filter(driver => !driver.disabled).map(driver => driver.id),
    Object.keys(missionsByDriverId),
  );

  const driverSummaries = driverIds.map(id =>
    summarizeDriver({
      id,
      displayName: driversById[id]?.displayName ?? null,
      missions: missionsByDriverId[id] ?? [],
      position: positionsByDriverId[id],
      timeZone,
      nowMs,
    }),
  );
  return {
    workDate,
    computedAt: nowMs,
    counts: countMissions(listedMissions, nowMs),
    drivers: sortByAttention(driverSummaries),
  };
}
