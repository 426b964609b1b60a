import { getDistance } from 'geolib';
import {
  AppError,
  getErrorCode,
  isTransportErrorCode,
} from '../../Domain/errors';
import {
  advanceProgress,
  createInitialProgress,
} from '../../Domain/guidanceProgress';
import { createTrack } from '../../Domain/routeTrack';
import { matchFix } from '../../Domain/trackMatching';
import { selectIsOnline } from '../../Redux/syncSlice';
import { watchGuidanceLocation } from './guidanceLocation';
import { createVoiceGuidance } from './voiceGuidance';

const MUTE_SETTING_KEY = 'isGuidanceMuted';
const RETRY_DELAY_MS = 15_000;
const MIN_REROUTE_DISTANCE_M = 50;

const INITIAL_STATE = {
  isCacheLoaded: false,
  track: null,
  progress: null,
  /** True when `track` is in the database, and so survives a restart. */
  isRouteSaved: false,
  isRequesting: false,
  /** Why the last route request failed. */
  errorCode: null,
  fix: null,
  isSignalLost: false,
  isMuted: false,
};

/**
 * Guides to `destination`, `{ missionId, lat, lon }`. The state stays out of Redux: it changes every
 * second, concerns one screen, and must not outlive it.
 */
export function createGuidanceSession(
  scope,
  { destination, routeCache, tracking, onRouteSaved },
) {
  const { clock, router, settings } = scope.services;
  const voice = createVoiceGuidance(scope);
  const listeners = new Set();
  let state = INITIAL_STATE;
  let cachedTracks = [];
  let lastRequest = null;
  let isFollowing = false;

  function updateState(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function applyFix() {
    const { track, fix } = state;
    if (isFollowing && track && fix) {
      updateState({
        progress: advanceProgress(state.progress, { track, destination, fix }),
      });
      voice.announceProgress(state);
    }
  }

  function setTrack(track, { isRouteSaved }) {
    updateState({
      track,
      progress: createInitialProgress(track),
      isRouteSaved,
    });
    applyFix();
  }

  async function computeRoute(origin) {
    const [{ route, errorCode }] = await router.computeRoutes({
      legs: [{ origin, destination }],
      language: scope.i18n.language,
    });
    if (!route) {
      throw new AppError(errorCode, 'The router found no route');
    }
    return route;
  }

  // The route starts at the driver's position, so it is not stored unless tracking is on.
  async function saveRoute(route) {
    if (isFollowing && tracking.getRecordablePosition() !== null) {
      await routeCache.saveLiveRoute(destination, route);
      updateState({ isRouteSaved: true });
      onRouteSaved();
    }
  }

  async function requestRoute() {
    const origin = state.fix;
    if (!origin || state.isRequesting) {
      return;
    }
    updateState({ isRequesting: true });
    let errorCode = null;
    try {
      const route = await computeRoute(origin);
      setTrack(createTrack(route), { isRouteSaved: false });
      scope.runInBackground(() => saveRoute(route));
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    lastRequest = { origin, endedAt: clock.now() };
    updateState({ isRequesting: false, errorCode });
  }

  // A vehicle parked away from any road is off every route, and must not ask again and again.
  function isRequestDue() {
    if (!lastRequest) {
      return true;
    }
    const hasMoved =
      getDistance(lastRequest.origin, state.fix) >= MIN_REROUTE_DISTANCE_M;
    if (!state.errorCode) {
      return hasMoved;
    }
    const hasWaited =
      Math.abs(clock.now() - lastRequest.endedAt) >= RETRY_DELAY_MS;
    return hasWaited && (hasMoved || isTransportErrorCode(state.errorCode));
  }

  /** Takes a cached route that passes by the vehicle, which needs no network, or else asks for one. */
  function replaceRouteIfNeeded() {
    const { isCacheLoaded, track, progress, fix } = state;
    if (!isCacheLoaded || !fix || (track && !progress.isOffRoute)) {
      return;
    }
    const cachedTrack = cachedTracks.find(
      candidate => matchFix(candidate, fix) !== null,
    );
    if (cachedTrack) {
      cachedTracks = cachedTracks.filter(
        candidate => candidate !== cachedTrack,
      );
      setTrack(cachedTrack, { isRouteSaved: true });
    } else if (selectIsOnline(scope.getState()) && isRequestDue()) {
      requestRoute();
    }
  }

  function handleFix(fix) {
    if (scope.isOpen()) {
      updateState({ fix, isSignalLost: false });
      applyFix();
      replaceRouteIfNeeded();
    }
  }

  async function readStorage() {
    const [muteSetting, ...routes] = await Promise.all([
      settings.getItem(MUTE_SETTING_KEY),
      routeCache.getLiveRoute(destination),
      routeCache.getPlannedRoute(destination.missionId),
    ]);
    const [track, ...otherTracks] = routes.filter(Boolean).map(createTrack);
    cachedTracks = otherTracks;
    updateState({ isMuted: muteSetting === 'true' });
    if (track) {
      setTrack(track, { isRouteSaved: true });
    }
  }

  /** Shows the cached route, if any. It needs no location permission. */
  async function loadCache() {
    await scope.runInBackground(readStorage);
    updateState({ isCacheLoaded: true });
    await scope.runInBackground(replaceRouteIfNeeded);
  }

  /** Follows the vehicle until the returned function is called. */
  function followVehicle() {
    isFollowing = true;
    const stopLocation = watchGuidanceLocation(scope, {
      tracking,
      onFix: handleFix,
      onSignalLost: () => updateState({ isSignalLost: true }),
    });
    return function stopFollowing() {
      isFollowing = false;
      stopLocation();
      voice.stopSpeech();
    };
  }

  function setMuted(isMuted) {
    updateState({ isMuted });
    if (isMuted) {
      voice.stopSpeech();
    }
    return scope.runInBackground(() =>
      settings.setItem(MUTE_SETTING_KEY, String(isMuted)),
    );
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    getState: () => state,
    subscribe,
    loadCache,
    followVehicle,
    requestRoute,
    setMuted,
  };
}
