import { useEffect, useState, useSyncExternalStore } from 'react';
import { usePermission } from './usePermission';
import { useControllers, useServices } from './useRuntime';
import { useSyncStatus } from './useSync';

function getPhase({ track, progress, fix, isRequesting }, locationProblem) {
  if (locationProblem) {
    return locationProblem;
  }
  if (!fix) {
    return 'locating';
  }
  if (!track) {
    return 'calculating';
  }
  if (progress.isOffRoute) {
    return isRequesting ? 'recalculating' : 'offRoute';
  }
  return progress.hasArrived ? 'arrived' : 'guiding';
}

function getLocationProblem({ isSignalLost }, isLocationGranted) {
  if (isLocationGranted === false) {
    return 'locationDenied';
  }
  return isSignalLost ? 'signalLost' : null;
}

/**
 * Guides to `mission` while mounted. Returns the session's state, its `phase`, `isOnRoute` as of the
 * last fix, and `problemCode`: the reason why no new route can be had, or null.
 */
export const useGuidance = ({ id: missionId, lat, lon }) => {
  const { navigation } = useControllers();
  const { keepAwake } = useServices();
  const { isOnline } = useSyncStatus();
  const isLocationGranted = usePermission('location');
  const [session] = useState(() =>
    navigation.createGuidance({ missionId, lat, lon }),
  );
  const state = useSyncExternalStore(session.subscribe, session.getState);

  useEffect(() => {
    session.loadCache();
  }, [session]);

  useEffect(
    () => (isLocationGranted ? session.followVehicle() : undefined),
    [session, isLocationGranted],
  );

  useEffect(() => {
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [keepAwake]);

  const locationProblem = getLocationProblem(state, isLocationGranted);
  return {
    ...state,
    phase: getPhase(state, locationProblem),
    isOnRoute: Boolean(
      isLocationGranted &&
      state.progress?.position &&
      !state.progress.isOffRoute,
    ),
    problemCode: locationProblem ?? (isOnline ? state.errorCode : 'offline'),
    requestRoute: session.requestRoute,
    setMuted: session.setMuted,
  };
};
