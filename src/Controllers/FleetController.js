import uniq from 'lodash/uniq';
import zipObject from 'lodash/zipObject';
import {
  buildFleetSummaryDelete,
  buildFleetSummaryUpsert,
  getFleetSummary,
} from '../Database/fleetSummaryTable';
import { getErrorCode } from '../Domain/errors';
import { getServerNowMs } from '../Domain/fleetSummary';
import { MISSION_RECORD_COLLECTIONS } from '../Domain/missionDetails';
import { getWorkDate } from '../Domain/workDay';
import {
  getMissionListKey,
  getMissionReviewKey,
  resourceFailed,
  resourceReceived,
  resourceRestored,
  resourcesCleared,
  selectResource,
  SUMMARY_KEY,
} from '../Redux/fleetSlice';
import { selectAccount } from '../Redux/sessionSlice';

const REVOKED_ACCESS_ERROR_CODES = ['refused', 'accountDisabled'];

/** Reads what a manager sees into Redux. A refresh never rejects: its failure is part of the state. */
export function createFleetController(scope, { sync }) {
  const { clock, database, fleetAPI } = scope.services;
  const settledRequestIds = new Map();
  let requestCount = 0;

  /** Returns the outcome, `{ data, receivedAt }` or `{ errorCode }`. */
  async function sendRequest(fetchData) {
    try {
      return { data: await fetchData(), receivedAt: clock.now() };
    } catch (error) {
      // For a manager this reads only the account, which tells a lost connection from a lost access.
      scope.runInBackground(sync.refreshRoute);
      return { errorCode: getErrorCode(error) };
    }
  }

  /** Returns the outcome, or null when a later request for `key` has settled first. */
  async function refreshResource(key, fetchData) {
    requestCount += 1;
    const requestId = requestCount;
    const outcome = await sendRequest(fetchData);
    if (settledRequestIds.get(key) > requestId) {
      return null;
    }
    settledRequestIds.set(key, requestId);
    const createAction = outcome.errorCode ? resourceFailed : resourceReceived;
    scope.dispatch(createAction({ key, ...outcome }));
    return outcome;
  }

  function writeInBackground(statement) {
    return scope.runInBackground(() => database.executeBatch([statement]));
  }

  async function refreshSummary() {
    const outcome = await refreshResource(SUMMARY_KEY, () =>
      fleetAPI.fetchSummary(),
    );
    if (outcome?.data) {
      await writeInBackground(buildFleetSummaryUpsert(outcome));
    } else if (REVOKED_ACCESS_ERROR_CODES.includes(outcome?.errorCode)) {
      scope.dispatch(resourcesCleared());
      scope.dispatch(resourceFailed({ key: SUMMARY_KEY, ...outcome }));
      await writeInBackground(buildFleetSummaryDelete());
    }
  }

  async function fetchMissionList(listQuery) {
    const { employer } = selectAccount(scope.getState());
    const summary = selectResource(scope.getState(), SUMMARY_KEY);
    // On the phone's clock, the list of a counter could differ from its figure.
    const nowMs = getServerNowMs(summary, clock.now());
    const missionList = await fleetAPI.fetchMissions({
      ...listQuery,
      employerId: employer.id,
      workDate: getWorkDate(nowMs, employer.timeZone),
      nowMs,
    });
    return { ...missionList, listedAt: nowMs };
  }

  /** `listQuery.counter` is a key of COUNTER_STATUSES. Its `driverId` and `maxCount` are optional. */
  async function refreshMissionList(listQuery) {
    await refreshResource(getMissionListKey(listQuery), () =>
      fetchMissionList(listQuery),
    );
  }

  async function fetchDriverNames({ mission, details }) {
    const records = MISSION_RECORD_COLLECTIONS.flatMap(name => details[name]);
    const driverIds = uniq([mission, ...records].map(item => item.driverId));
    const drivers = await Promise.all(driverIds.map(fleetAPI.fetchUser));
    return zipObject(
      driverIds,
      drivers.map(driver => driver?.displayName ?? null),
    );
  }

  /** Returns `{ mission, details, driverNamesById }`, or `{ mission: null }` once it is gone. */
  async function fetchMissionReview(missionId) {
    const employerId = selectAccount(scope.getState()).employer.id;
    const mission = await fleetAPI.fetchMission(missionId);
    if (!mission) {
      return { mission };
    }
    const details = await fleetAPI.fetchMissionDetails({
      employerId,
      missionId,
    });
    const driverNamesById = await fetchDriverNames({ mission, details });
    return { mission, details, driverNamesById };
  }

  async function refreshMissionReview(missionId) {
    await refreshResource(getMissionReviewKey(missionId), () =>
      fetchMissionReview(missionId),
    );
  }

  async function restoreSummary() {
    const storedSummary = await getFleetSummary(database);
    if (storedSummary) {
      scope.dispatch(resourceRestored({ key: SUMMARY_KEY, ...storedSummary }));
    }
  }

  function start() {
    if (selectAccount(scope.getState()).user.role === 'manager') {
      scope.runInBackground(restoreSummary);
    }
  }

  return { start, refreshSummary, refreshMissionList, refreshMissionReview };
}
