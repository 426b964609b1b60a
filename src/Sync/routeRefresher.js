import isEqual from 'lodash/isEqual';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';
import pLimit from 'p-limit';
import { buildAccountUpsert } from '../Database/accountTable';
import { loadMissions } from '../Database/loadMissions';
import { getErrorCode } from '../Domain/errors';
import { isMissionListed } from '../Domain/missionListing';
import { addDays, getWorkDate } from '../Domain/workDay';
import {
  malformedMissionsCounted,
  missionsLoaded,
  routeChanged,
  selectListedMissions,
  selectMissionDetails,
} from '../Redux/missionsSlice';
import {
  accessRestored,
  accountUpdated,
  selectAccount,
} from '../Redux/sessionSlice';
import { planDownloadMerge } from './downloadMerge';
import { downloadMissionBundles } from './missionDownload';

function getLatestUpdateMs(missionDocuments) {
  return Math.max(
    0,
    ...missionDocuments
      .map(({ updatedAt }) => updatedAt)
      .filter(Number.isFinite),
  );
}

/** Keeps the account and the route of a signed-in user up to date, one refresh at a time. */
export function createRouteRefresher(scope) {
  const { authAPI, clock, database, missionAPI } = scope.services;
  const runSerially = pLimit(1);
  /** `{ dates, missionDocuments }` as last seen on the server; null until a full download succeeds. */
  let serverView = null;

  function getRouteQuery() {
    const nowMs = clock.now();
    const { user: driver, employer } = selectAccount(scope.getState());
    const workDate = getWorkDate(nowMs, employer.timeZone);
    const listedMissions = selectListedMissions(scope.getState(), nowMs);
    const listedDates = listedMissions.map(mission => mission.date);
    const dates = uniq([addDays(workDate, -1), workDate, ...listedDates]);
    const listedIds = new Set(listedMissions.map(mission => mission.id));
    return { driver, dates, workDate, nowMs, listedIds };
  }

  function saveDownload(download) {
    return scope.runExclusive(async () => {
      const { statements, routeChanges } = planDownloadMerge(
        scope.getState(),
        download,
      );
      if (statements.length > 0) {
        await database.executeBatch(statements);
        scope.dispatch(missionsLoaded(await loadMissions(database)));
        scope.dispatch(routeChanged(routeChanges));
      }
    });
  }

  /** Merges `changedDocuments`, and removes the listed missions that `missionDocuments` lacks. */
  async function applyDocuments(
    routeQuery,
    { missionDocuments, changedDocuments },
  ) {
    const state = scope.getState();
    const { bundles, malformedIds } = await downloadMissionBundles(missionAPI, {
      missionDocuments: changedDocuments,
      isMissionNeeded: mission =>
        routeQuery.listedIds.has(mission.id) ||
        isMissionListed(mission, routeQuery),
      isTemplateNeeded: ({ id, formTemplateId }) =>
        formTemplateId !== null &&
        formTemplateId !== selectMissionDetails(state, id).formTemplate?.id,
    });

    const liveDocuments = missionDocuments.filter(
      ({ deleted }) => deleted !== true,
    );
    const liveIds = new Set(liveDocuments.map(({ id }) => id));
    const removedIds = [...routeQuery.listedIds].filter(
      missionId => !liveIds.has(missionId),
    );
    await saveDownload({ bundles, removedIds });

    scope.dispatch(malformedMissionsCounted(malformedIds.length));
    // The repair of a malformed mission may not raise its `updatedAt`, so keep downloading in full.
    serverView =
      malformedIds.length === 0
        ? { dates: routeQuery.dates, missionDocuments }
        : null;
  }

  async function refreshAccount() {
    const account = await authAPI.fetchAccount();
    if (!isEqual(account, selectAccount(scope.getState()))) {
      await database.executeBatch([buildAccountUpsert(account)]);
      scope.dispatch(accountUpdated(account));
    }
    scope.dispatch(accessRestored());
    return account;
  }

  async function downloadInFull() {
    serverView = null;
    const { user } = await refreshAccount();
    if (user.role === 'driver') {
      const routeQuery = getRouteQuery();
      const missionDocuments = await missionAPI.fetchMissions(routeQuery);
      await applyDocuments(routeQuery, {
        missionDocuments,
        changedDocuments: missionDocuments,
      });
    }
  }

  /** Reads only the missions with a newer `updatedAt`. Returns false when that is not enough. */
  async function downloadChanges() {
    const routeQuery = getRouteQuery();
    if (!isEqual(routeQuery.dates, serverView?.dates)) {
      return false;
    }
    const updatedAfterMs = getLatestUpdateMs(serverView.missionDocuments);
    const [changedDocuments, missionCount] = await Promise.all([
      missionAPI.fetchUpdatedMissions({ ...routeQuery, updatedAfterMs }),
      missionAPI.countMissions(routeQuery),
    ]);

    // A reassignment or a hard deletion shows only in the count.
    const missionDocuments = unionBy(
      changedDocuments,
      serverView.missionDocuments,
      'id',
    );
    if (missionDocuments.length !== missionCount) {
      return false;
    }
    await applyDocuments(routeQuery, { missionDocuments, changedDocuments });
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
