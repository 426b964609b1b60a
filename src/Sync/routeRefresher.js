import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';
import pLimit from 'p-limit';
import { loadMissions } from '../Database/loadMissions';
import { countActionItems } from '../Database/queueItemsTable';
import { getErrorCode } from '../Domain/errors';
import { isMissionListed } from '../Domain/missionListing';
import { resetFutureUpdateTimes } from '../Domain/missionMerge';
import { addDays, getWorkDate } from '../Domain/workDay';
import {
  malformedMissionsCounted,
  missionsLoaded,
  routeChanged,
  selectListedMissions,
} from '../Redux/missionsSlice';
import { selectAccessErrorCode, selectAccount } from '../Redux/sessionSlice';
import { queueCounted } from '../Redux/syncSlice';
import { refreshAccount } from './accountRefresh';
import { buildStatusReplays, planDownloadMerge } from './downloadMerge';
import { downloadMissionBundles, isLiveDocument } from './missionDownload';
import { planRecordRestore } from './sentRecords';

const MAX_CONSOLE_CLOCK_LAG_MS = 120_000;

/** Recent changes are read again, because the console may take `updatedAt` from its own clock. */
function getUpdatedAfterMs({ missionDocuments, queriedAtMs }) {
  const updateTimes = missionDocuments.map(({ updatedAt }) => updatedAt);
  const latestUpdateMs = max(updateTimes.filter(Number.isFinite)) ?? 0;
  return Math.min(latestUpdateMs, queriedAtMs - MAX_CONSOLE_CLOCK_LAG_MS);
}

/** Keeps the account and the route of a signed-in user up to date, one refresh at a time. */
export function createRouteRefresher(scope) {
  const { clock, database, missionAPI, recordAPI } = scope.services;
  const runSerially = pLimit(1);
  /** `{ dates, queriedAtMs, missionDocuments, incompleteIds }` of the last download, or null. */
  let serverView = null;

  function getRouteQuery() {
    const state = scope.getState();
    const nowMs = clock.now();
    const { user: driver, employer } = selectAccount(state);
    const workDate = getWorkDate(nowMs, employer.timeZone);
    const listedMissions = selectListedMissions(state, nowMs);
    const listedDates = listedMissions.map(mission => mission.date);
    const dates = uniq([addDays(workDate, -1), workDate, ...listedDates]);
    const listedIds = new Set(listedMissions.map(mission => mission.id));
    return { state, driver, dates, today: { workDate, nowMs }, listedIds };
  }

  async function saveDownload(stateBeforeQuery, download) {
    const missions = download.bundles.map(bundle => bundle.mission);
    const recordInserts = await planRecordRestore(recordAPI, {
      state: stateBeforeQuery,
      missions,
    });
    const statusReplays = buildStatusReplays(stateBeforeQuery, missions);

    await scope.runExclusive(async () => {
      const { statements, routeChanges } = planDownloadMerge(
        scope.getState(),
        download,
      );
      statements.push(...recordInserts, ...statusReplays);
      if (statements.length > 0) {
        await database.executeBatch(statements);
        scope.dispatch(missionsLoaded(await loadMissions(database)));
        scope.dispatch(queueCounted(await countActionItems(database)));
        scope.dispatch(routeChanged(routeChanges));
      }
    });
  }

  /** Merges `changedDocuments`, and removes the listed missions that `missionDocuments` lacks. */
  async function applyDocuments(
    routeQuery,
    { missionDocuments, changedDocuments },
  ) {
    const { state, dates, today, listedIds } = routeQuery;
    const { bundles, malformedIds, incompleteIds } =
      await downloadMissionBundles(missionAPI, {
        missionDocuments: changedDocuments,
        isMissionNeeded: mission =>
          listedIds.has(mission.id) || isMissionListed(mission, today),
        state,
      });

    const liveIds = new Set(
      missionDocuments.filter(isLiveDocument).map(({ id }) => id),
    );
    const removedIds = [...listedIds].filter(id => !liveIds.has(id));
    await saveDownload(state, { bundles, removedIds, today });

    scope.dispatch(malformedMissionsCounted(malformedIds.length));
    serverView = {
      dates,
      queriedAtMs: today.nowMs,
      missionDocuments,
      incompleteIds,
    };
  }

  async function downloadAllMissions() {
    if (selectAccount(scope.getState()).user.role !== 'driver') {
      return;
    }
    const routeQuery = getRouteQuery();
    const missionDocuments = resetFutureUpdateTimes(
      await missionAPI.fetchMissions(routeQuery),
      clock.now(),
    );
    await applyDocuments(routeQuery, {
      missionDocuments,
      changedDocuments: missionDocuments,
    });
  }

  async function downloadInFull() {
    serverView = null;
    try {
      await refreshAccount(scope);
    } catch (error) {
      // A malformed user or employer record must not block route changes.
      if (getErrorCode(error) === 'accountIncomplete') {
        await downloadAllMissions();
      }
      throw error;
    }
    await downloadAllMissions();
  }

  /** Reads only the missions with a newer `updatedAt`. Returns false when that is not enough. */
  async function downloadChanges() {
    const routeQuery = getRouteQuery();
    const hasAccess = selectAccessErrorCode(routeQuery.state) === null;
    if (!hasAccess || !isEqual(routeQuery.dates, serverView?.dates)) {
      return false;
    }
    const { missionDocuments: knownDocuments, incompleteIds } = serverView;
    const updatedAfterMs = getUpdatedAfterMs(serverView);
    const [fetchedDocuments, missionCount] = await Promise.all([
      missionAPI.fetchUpdatedMissions({ ...routeQuery, updatedAfterMs }),
      missionAPI.countMissions(routeQuery),
    ]);
    const updatedDocuments = resetFutureUpdateTimes(
      fetchedDocuments,
      clock.now(),
    );

    // A reassignment or a hard deletion shows only in the count.
    const missionDocuments = unionBy(updatedDocuments, knownDocuments, 'id');
    if (missionDocuments.length !== missionCount) {
      return false;
    }
    // The repair of an item or a template may not raise the mission's `updatedAt`.
    const incompleteDocuments = knownDocuments.filter(({ id }) =>
      incompleteIds.includes(id),
    );
    await applyDocuments(routeQuery, {
      missionDocuments,
      changedDocuments: unionBy(updatedDocuments, incompleteDocuments, 'id'),
    });
    return true;
  }

  async function checkForChanges() {
    try {
      if (await downloadChanges()) {
        return;
      }
    } catch (error) {
      // A refusal may come from a change to the account, which only the full download reads.
      if (getErrorCode(error) !== 'refused') {
        throw error;
      }
    }
    await downloadInFull();
  }

  return {
    downloadInFull: () => runSerially(downloadInFull),
    checkForChanges: () => runSerially(checkForChanges),
  };
}
