import { computeDestinationPoint } from 'geolib';
import {
  selectTrackingPrompt,
  selectTrackingStatus,
} from '../../src/Redux/trackingSlice';
import { signInOnFakes } from './fakeApp';
import { startApp } from './startApp';

export const ORIGIN = { lat: 45.76, lon: 4.84 };

export function getPointNorth(distanceM) {
  const point = computeDestinationPoint(ORIGIN, distanceM, 0);
  return { lat: point.latitude, lon: point.longitude };
}

export const getTrackingStatus = app =>
  selectTrackingStatus(app.store.getState());
export const getTrackingPrompt = app =>
  selectTrackingPrompt(app.store.getState());
export const listSentFixes = app => app.backend.listDocuments('positionFixes');
export const getSentPosition = app =>
  app.backend.getDocument('driverPositions', app.user.id);

export function advanceTime(app, durationMs = 0) {
  return app.services.clock.advanceTime(durationMs);
}

/** Sets the time of day, then lets the periodic checks run. */
export async function jumpToTime(app, isoTime) {
  app.services.clock.setTime(Date.parse(isoTime) - 60_000);
  await advanceTime(app, 60_000);
}

export async function emitFix(app, fix = ORIGIN) {
  app.services.location.emitFix({ at: app.services.clock.now(), ...fix });
  await advanceTime(app);
}

export function setOnline({ backend, services }, isOnline) {
  backend.setFailure(isOnline ? null : 'offline');
  services.network.setConnected(isOnline);
}

export async function changeStatuses(app, mission, ...statuses) {
  for (const to of statuses) {
    await app.controllers.missions.changeStatus({ missionId: mission.id, to });
  }
  await advanceTime(app);
}

/** `signInOnFakes`, with the location notice accepted. */
export async function startTrackedDay(options) {
  const app = await signInOnFakes(options);
  await app.controllers.tracking.startTracking();
  await advanceTime(app);
  return app;
}

export async function restartApp(app) {
  await app.session.stop();
  const restartedApp = { ...app, ...(await startApp(app.services)) };
  await advanceTime(app);
  return restartedApp;
}
