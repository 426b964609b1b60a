import { buildAccountUpsert } from '../Database/accountTable';
import { RECORD_TABLES } from '../Database/recordTables';
import { isMissionListed } from '../Domain/missionListing';
import { addDays, getWorkDate, getWorkDayStartMs } from '../Domain/workDay';
import { malformedMissionsCounted } from '../Redux/missionsSlice';
import { planDownloadMerge } from './downloadMerge';
import { downloadMissionBundles, downloadSentRecords } from './missionDownload';

async function downloadDriverDay(
  scope,
  { user: driver, employer },
  onProgress,
) {
  const { clock, missionAPI, recordAPI } = scope.services;
  const nowMs = clock.now();
  const workDate = getWorkDate(nowMs, employer.timeZone);
  const dates = [addDays(workDate, -1), workDate];

  const missionDocuments = await missionAPI.fetchMissions({ driver, dates });
  const { bundles, malformedIds } = await downloadMissionBundles(missionAPI, {
    missionDocuments,
    isMissionNeeded: mission => isMissionListed(mission, { workDate, nowMs }),
    isTemplateNeeded: mission => mission.formTemplateId !== null,
    onProgress,
  });
  const sentRecords = await downloadSentRecords(recordAPI, {
    driver,
    missionIds: new Set(bundles.map(bundle => bundle.mission.id)),
    receivedSinceMs: getWorkDayStartMs(dates[0], employer.timeZone),
  });

  scope.dispatch(malformedMissionsCounted(malformedIds.length));
  return [
    ...planDownloadMerge(scope.getState(), { bundles, removedIds: [] })
      .statements,
    ...sentRecords.map(({ collection, record }) =>
      RECORD_TABLES[collection].buildInsert(record),
    ),
  ];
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
