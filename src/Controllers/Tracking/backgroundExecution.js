import { hasQueuedPosition } from '../../Database/positionFixesTable';
import { isReceiverNeeded } from '../../Domain/trackingPolicy';
import { selectAccessErrorCode } from '../../Redux/sessionSlice';
import { selectPendingCount } from '../../Redux/syncSlice';
import { selectTrackingStatus } from '../../Redux/trackingSlice';
import { createCoalescedTask } from '../../Sync/coalescedTask';

/**
 * Runs Android's foreground service, without which a locked phone suspends the app: while the
 * receiver is on, and after that until the queue is empty.
 */
export function startBackgroundExecution(scope) {
  const { appState, database, foregroundService } = scope.services;
  /** 'tracking' or 'sending' while the service runs. */
  let serviceMode = null;

  async function hasItemsToSend() {
    const state = scope.getState();
    return (
      selectAccessErrorCode(state) === null &&
      (selectPendingCount(state) > 0 || (await hasQueuedPosition(database)))
    );
  }

  async function getRequiredMode() {
    // Android refuses to start the service from the background.
    if (serviceMode === null && !appState.isActive()) {
      return null;
    }
    if (isReceiverNeeded(selectTrackingStatus(scope.getState()))) {
      return 'tracking';
    }
    return serviceMode !== null && (await hasItemsToSend()) ? 'sending' : null;
  }

  async function applyMode(mode) {
    if (mode === serviceMode) {
      return;
    }
    if (mode === null) {
      await foregroundService.stop();
    } else {
      await foregroundService.start({
        title: scope.i18n.t(`tracking.service.${mode}.title`),
        description: scope.i18n.t(`tracking.service.${mode}.description`),
      });
    }
    serviceMode = mode;
  }

  const updateService = createCoalescedTask(async () =>
    applyMode(await getRequiredMode()),
  );
  const requestUpdate = () => scope.runInBackground(updateService);

  scope.subscribeToStore(requestUpdate);
  scope.onClose(appState.subscribe(requestUpdate));
  scope.onClose(async () => {
    // Waits for a start that is in progress. The update itself rejects in a closed scope.
    await Promise.allSettled([updateService()]);
    await applyMode(null);
  });
}
