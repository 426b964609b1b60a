import { buildAccountUpsert } from '../Database/accountTable';
import { isMissionListed } from '../Domain/missionListing';
import { addDays, getWorkDate } from '../Domain/workDay';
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
  const dates = [addDays(workDate, -1), workDate];

  const downloadRoute = async () =>
    downloadMissionBundles(missionAPI, {
      missionDocuments: await missionAPI.fetchMissions({ driver, dates }),
      isMissionNeeded: mission => isMissionListed(mission, { workDate, nowMs }),
      getStoredTemplateId: () => null,
      onProgress,
    });
  const [{ bundles, malformedIds }, sentRecords] = await Promise.all([
    downloadRoute(),
    downloadSentRecords(recordAPI, { account, sinceDate: dates[0] }),
  ]);
  scope.dispatch(malformedMissionsCounted(malformedIds.length));

  const missions = bundles.map(bundle => bundle.mission);
  const { statements } = planDownloadMerge(scope.getState(), {
    bundles,
    removedIds: [],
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
