import { getAccount } from '../Database/accountTable';
import { loadMissions } from '../Database/loadMissions';
import { migrateDatabase } from '../Database/migrateDatabase';
import { countActionItems } from '../Database/queueItemsTable';
import { getErrorCode } from '../Domain/errors';
import { missionsLoaded } from '../Redux/missionsSlice';
import {
  selectAccount,
  sessionReset,
  signedIn,
  signedOut,
  startFailed,
} from '../Redux/sessionSlice';
import { queueCounted } from '../Redux/syncSlice';
import { runFirstDownload } from '../Sync/firstDownload';
import { createControllers } from './createControllers';
import { isWipePending, markWipePending, wipeLocalData } from './localWipe';
import { createSessionScope } from './sessionScope';

const PENDING_ITEMS_TIMEOUT_MS = 10_000;
const TRACKING_REPORT_TIMEOUT_MS = 3_000;

/** The one owner of start-up, sign-in and sign-out. Every other controller lives for one session. */
export function createSessionController({ services, store, i18n }) {
  let scope = null;
  let controllers = null;

  async function enterSession(account, { isRouteFresh }) {
    const { database } = scope.services;
    scope.dispatch(missionsLoaded(await loadMissions(database)));
    scope.dispatch(queueCounted(await countActionItems(database)));
    await Promise.all([
      controllers.account.restoreState(),
      controllers.tracking.restoreState(),
    ]);
    scope.dispatch(signedIn(account));
    if (scope.isOpen()) {
      Object.values(controllers).forEach(controller =>
        controller.start?.({ isRouteFresh }),
      );
    }
  }

  async function stop() {
    await scope?.close();
  }

  /** Closing the current scope stops every writer, so a wipe comes after it. */
  async function openSession({ isSignOut }) {
    await stop();
    store.dispatch(sessionReset());
    scope = createSessionScope({ services, store, i18n });
    controllers = createControllers(scope);
    try {
      if (isSignOut || (await isWipePending(services))) {
        await wipeLocalData(services);
      }
      await migrateDatabase(scope.services.database);
      const account = await getAccount(scope.services.database);
      if (account) {
        await enterSession(account, { isRouteFresh: false });
      } else {
        scope.dispatch(signedOut());
      }
    } catch (error) {
      scope.dispatch(startFailed(getErrorCode(error)));
    }
  }

  /** Opens the stored session, if any, from SQLite alone. It does not wait for Firebase Auth. */
  function start() {
    return openSession({ isSignOut: false });
  }

  async function downloadAccount(onProgress) {
    try {
      return await runFirstDownload(scope, { onProgress });
    } catch (error) {
      // Sign-in has no sign-out button, so nothing else would remove the token from the keychain.
      await services.authAPI.signOut();
      throw error;
    }
  }

  /** `onProgress` gets `{ downloadedCount, totalCount }`; `totalCount` is null until it is known. */
  async function signIn({ email, password, onProgress = () => {} }) {
    await services.authAPI.signIn({
      email: email.trim().toLowerCase(),
      password,
    });
    onProgress({ downloadedCount: 0, totalCount: null });
    const account = await downloadAccount(onProgress);
    try {
      await enterSession(account, { isRouteFresh: true });
      await controllers.tracking.startDay();
    } catch (error) {
      // This user's day is stored, so Sign-in must not stay open for another user.
      scope.dispatch(startFailed(getErrorCode(error)));
    }
  }

  /** Renews an expired session. It takes no e-mail address: another user must sign out first. */
  async function renewSession({ password }) {
    const { sync } = controllers;
    const { email } = selectAccount(scope.getState());
    await services.authAPI.signIn({ email, password });
    await sync.refreshRoute();
  }

  /** Resolves when the background task has ended, in success or failure, or after `timeoutMs`. */
  function attemptTask(runTask, timeoutMs) {
    return new Promise(resolve => {
      const timerId = services.clock.setTimeout(resolve, timeoutMs);
      scope.runInBackground(runTask).then(() => {
        services.clock.clearTimeout(timerId);
        resolve();
      });
    });
  }

  /** Gives every queued item one more attempt, ahead of the sign-out warning. */
  function sendPendingItems() {
    return attemptTask(controllers.sync.retryNow, PENDING_ITEMS_TIMEOUT_MS);
  }

  async function signOut() {
    // A phone that is too full to store the marker must still be wiped.
    await scope.runInBackground(() => markWipePending(services));
    await attemptTask(
      controllers.tracking.stopForSignOut,
      TRACKING_REPORT_TIMEOUT_MS,
    );
    await openSession({ isSignOut: true });
  }

  return {
    start,
    stop,
    signIn,
    renewSession,
    sendPendingItems,
    signOut,
    getControllers: () => controllers,
  };
}
