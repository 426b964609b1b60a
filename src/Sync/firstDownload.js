import { buildAccountUpsert } from '../Database/accountTable';
import { isMissionListed } from '../Domain/missionListing';
import { resetFutureUpdateTimes } from '../Domain/missionMerge';
import { addDays, getWorkDate, getWorkDayStartMs } from '../Domain/workDay';
import { malformedMissionsCounted } from '../Redux/missionsSlice';
import { planDownloadMerge } from './downloadMerge';
import { downloadMissionBundles } from './missionDownload';
import { buildRecordInserts, downloadSentRecords } from './sentRecords';

/** Returns the SQL statements that store the driver's day. */
async function downloadDriverDay(scope, account, onProgress) {
  const { user: driver, employer } = account;
  const { clock, missionAPI, recordAPI } = scope.services;
  const nowMs = clock.now();
  const workDate = getWorkDate(nowMs, employer.timeZone);
  const today = { workDate, nowMs };
  const dates = [addDays(workDate, -1), workDate];
  const receivedSinceMs = getWorkDayStartMs(dates[0], employer.timeZone);

  const downloadRoute = async () =>
    downloadMissionBundles(missionAPI, {
      missionDocuments: resetFutureUpdateTimes(
        await missionAPI.fetchMissions({ driver, dates }),
        clock.now(),
      ),
      isMissionNeeded: mission => isMissionListed(mission, today),
      state: scope.getState(),
      onProgress,
    });
  const [{ bundles, malformedIds }, sentRecords] = await Promise.all([
    downloadRoute(),
    downloadSentRecords(collection =>
      recordAPI.fetchDriverRecords({ driver, collection, receivedSinceMs }),
    ),
  ]);
  scope.dispatch(malformedMissionsCounted(malformedIds.length));

  const missions = bundles.map(bundle => bundle.mission);
  const { statements } = planDownloadMerge(scope.getState(), {
    bundles,
    removedIds: [],
    today,
  });
  return [...statements, ...buildRecordInserts(sentRecords, missions)];
}

/**
 * Downloads the account and, for a driver, the day with the work already sent from another phone.
 * It is all saved in one transaction, so an interruption leaves the database empty.
 */
export async function runFirstDownload(scope, { onProgress }) {
  const { authAPI, database } = scope.services;
  const account = await authAPI.fetchAccount();
  const dayStatements =
    account.user.role === 'driver'
      ? await downloadDriverDay(scope, account, onProgress)
      : [];
  await database.executeBatch([buildAccountUpsert(account), ...dayStatements]);
  return account;
}
