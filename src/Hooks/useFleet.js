import min from 'lodash/min';
import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';
import {
  getMissionListKey,
  getMissionReviewKey,
  selectResource,
  SUMMARY_KEY,
} from '../Redux/fleetSlice';
import { selectAccessErrorCode } from '../Redux/sessionSlice';
import { selectIsOnline } from '../Redux/syncSlice';
import { useAsyncAction } from './useAsyncAction';
import { useIsScreenActive } from './useIsScreenActive';
import { useControllers, useServices } from './useRuntime';

const FLEET_REFRESH_INTERVAL_MS = 30_000;
const REVIEW_REFRESH_INTERVAL_MS = 10_000;

/**
 * Refreshes a resource while its screen is visible: at once, then every `intervalMs`. Returns
 * `{ data, receivedAt, errorCode }` with `refresh`, the async action of a pull or a tap.
 */
const usePolledResource = ({
  key,
  refreshResource,
  intervalMs = FLEET_REFRESH_INTERVAL_MS,
  isEnabled = true,
}) => {
  const { clock } = useServices();
  const resource = useSelector(state => selectResource(state, key));
  const isOnline = useSelector(selectIsOnline);
  const accessErrorCode = useSelector(selectAccessErrorCode);
  const isPolling = useIsScreenActive() && isEnabled;
  const refresh = useAsyncAction(refreshResource);

  // It also restarts when the connection or the session changes, so that a recovery shows at once.
  useEffect(() => {
    let timerId;
    const pollResource = () => {
      timerId = clock.setTimeout(pollResource, intervalMs);
      refreshResource();
    };
    if (isPolling) {
      pollResource();
    }
    return () => clock.clearTimeout(timerId);
  }, [
    clock,
    intervalMs,
    refreshResource,
    isPolling,
    isOnline,
    accessErrorCode,
  ]);

  const errorCode = isOnline ? resource.errorCode : 'offline';
  return { ...resource, errorCode, refresh };
};

/**
 * Returns one resource for a screen that shows several: the `data` of the first, the age of the
 * oldest, the first failure, and a `refresh` of them all.
 */
export function combineResources(resources) {
  return {
    data: resources[0].data,
    receivedAt: min(resources.map(({ receivedAt }) => receivedAt)) ?? null,
    errorCode: resources.find(({ errorCode }) => errorCode)?.errorCode ?? null,
    refresh: {
      isRunning: resources.some(({ refresh }) => refresh.isRunning),
      run: () => resources.forEach(({ refresh }) => refresh.run()),
    },
  };
}

/** `data` is the result of `buildFleetSummary`. It has no coordinates while `isRestored`. */
export const useFleetSummary = ({ isEnabled } = {}) =>
  usePolledResource({
    key: SUMMARY_KEY,
    refreshResource: useControllers().fleet.refreshSummary,
    isEnabled,
  });

/** `data` is `{ missions, nextMaxCount, listedAt }`; `listedAt` is on the server's clock. */
export const useFleetMissions = ({
  counter,
  driverId,
  maxCount,
  isEnabled,
}) => {
  const { fleet } = useControllers();
  return usePolledResource({
    key: getMissionListKey({ counter, driverId }),
    refreshResource: useCallback(
      () => fleet.refreshMissionList({ counter, driverId, maxCount }),
      [fleet, counter, driverId, maxCount],
    ),
    isEnabled,
  });
};

/** `data` is `{ mission, details, driverNamesById }`; `mission` is null once it is gone. */
export const useMissionReview = (missionId, { isEnabled } = {}) => {
  const { fleet } = useControllers();
  return usePolledResource({
    key: getMissionReviewKey(missionId),
    refreshResource: useCallback(
      () => fleet.refreshMissionReview(missionId),
      [fleet, missionId],
    ),
    intervalMs: REVIEW_REFRESH_INTERVAL_MS,
    isEnabled,
  });
};
