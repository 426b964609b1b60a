import { countPositionFixes } from '../Database/positionFixesTable';
import { countRecordsSince } from '../Domain/collectedData';
import { getWorkDate, getWorkDayStartMs } from '../Domain/workDay';
import { selectDetailsByMissionId } from '../Redux/missionsSlice';
import { selectAccount } from '../Redux/sessionSlice';

export function createPrivacyController(scope) {
  const { clock, database } = scope.services;

  /** Returns the counts of `countRecordsSince` for today, with `positions`. */
  async function countCollectedData() {
    const { timeZone } = selectAccount(scope.getState()).employer;
    const workDate = getWorkDate(clock.now(), timeZone);
    const dayStartMs = getWorkDayStartMs(workDate, timeZone);
    const positions = await countPositionFixes(database, dayStartMs);
    const detailsByMissionId = selectDetailsByMissionId(scope.getState());
    return { positions, ...countRecordsSince(detailsByMissionId, dayStartMs) };
  }

  return { countCollectedData };
}
