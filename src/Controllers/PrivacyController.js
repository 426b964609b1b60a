import { countPositionFixes } from '../Database/positionFixesTable';
import { countRecordsSince } from '../Domain/collectedData';
import { getWorkDate, getWorkDayStartMs } from '../Domain/workDay';
import { selectDetailsByMissionId } from '../Redux/missionsSlice';
import { selectAccount } from '../Redux/sessionSlice';
import { deleteEarlierDays, deleteOrphanFiles } from './localRetention';

const CLEANUP_INTERVAL_MS = 15 * 60_000;

/** Counts what the phone has collected today, and deletes what it holds from earlier days. */
export function createPrivacyController(scope) {
  const { appState, clock, database } = scope.services;

  function getToday() {
    const nowMs = clock.now();
    const { timeZone } = selectAccount(scope.getState()).employer;
    const workDate = getWorkDate(nowMs, timeZone);
    return { nowMs, workDate, startMs: getWorkDayStartMs(workDate, timeZone) };
  }

  /** Returns the counts of `countRecordsSince` for today, with `positions`. */
  async function countCollectedData() {
    const { startMs } = getToday();
    const positions = await countPositionFixes(database, startMs);
    const detailsByMissionId = selectDetailsByMissionId(scope.getState());
    return { positions, ...countRecordsSince(detailsByMissionId, startMs) };
  }

  function runCleanup() {
    return deleteEarlierDays(scope, getToday());
  }

  function start() {
    scope.runInBackground(() => deleteOrphanFiles(scope.services));
    scope.runInBackground(runCleanup);
    scope.onClose(appState.subscribe(() => scope.runInBackground(runCleanup)));
    scope.repeatTask(CLEANUP_INTERVAL_MS, runCleanup);
  }

  return { start, countCollectedData };
}
