import { getAccount } from '../Database/accountTable';
import { loadMissions } from '../Database/loadMissions';
import { migrateDatabase } from '../Database/migrateDatabase';
import { countActionItems } from '../Database/queueItemsTable';
import { getErrorCode } from '../Domain/errors';
import { missionsLoaded } from '../Redux/missionsSlice';
import {
  accessRestored,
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

/** The one owner of start-up, sign-in and sign-out. Every other controller lives for one session. */
export function createSessionController({ services, store, i18n }) {
  let scope = null;
  let controllers = null;

  async function enterSession(account, { isRouteFresh }) {
    const { database } = scope.services;
    scope.dispatch(missionsLoaded(await loadMissions(database)));
    scope.dispatch(queueCounted(await countActionItems(database)));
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

  /** Opens the stored session, if any, from SQLite alone. It does not wait for Firebase Auth. */
  async function start() {
    await stop();
    store.dispatch(sessionReset());
    scope = createSessionScope({ services, store, i18n });
    controllers = createControllers(scope);
    try {
      if (await isWipePending(services)) {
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

  /** `onProgress` gets `{ downloadedCount, totalCount }`; `totalCount` is null until it is known. */
  async function signIn({ email, password, onProgress = () => {} }) {
    await services.authAPI.signIn({
      email: email.trim().toLowerCase(),
      password,
    });
    onProgress({ downloadedCount: 0, totalCount: null });
    const account = await runFirstDownload(scope, { onProgress });
    await enterSession(account, { isRouteFresh: true });
  }

  /** Renews an expired session. It takes no e-mail address: another user must sign out first. */
  async function renewSession({ password }) {
    const { email } = selectAccount(scope.getState());
    await services.authAPI.signIn({ email, password });
    scope.dispatch(accessRestored());
    controllers.sync.synchronizeInBackground();
  }

  async function signOut() {
    await markWipePending(services);
    await start();
  }

  return {
    start,
    stop,
    signIn,
    renewSession,
    signOut,
    getControllers: () => controllers,
  };
}
