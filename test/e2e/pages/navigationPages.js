import { createTrack, getTrackPosition } from '../../../src/Domain/routeTrack';
import { openMission } from './missionPages';

// Each step is 2 s of the phone's clock at 54 km/h, however fast the test runs.
const STEP_DISTANCE_M = 30;
const STEP_DURATION_MS = 2000;
const RELOCATION_DURATION_MS = 60_000;

export async function openNavigation(phone, mission) {
  await openMission(phone, mission);
  await phone.pressButton(phone.t('mission.navigate'));
}

/** Resolves with the next route to `destination` that the backend sends to the phone. */
export async function waitForTrack({ page }, destination) {
  const findLegIndex = request =>
    request
      .postDataJSON()
      .data.legs.findIndex(leg => leg.destination.lat === destination.lat);
  const response = await page.waitForResponse(
    candidate =>
      candidate.url().endsWith('/computeRoutes') &&
      candidate.request().method() === 'POST' &&
      findLegIndex(candidate.request()) >= 0,
  );
  const { result } = await response.json();
  return createTrack(result[findLegIndex(response.request())].route);
}

/** Moves the vehicle, and the phone's clock with it, so that the speed stays plausible. */
export function moveVehicle(
  { page },
  position,
  durationMs = RELOCATION_DURATION_MS,
) {
  const { lat, lon, headingDeg = null } = position;
  return page.evaluate(
    step => {
      const controls = JSON.parse(localStorage['phone-1:controls']);
      window.setPreviewControls({
        position: step.position,
        clockOffsetMs: (controls.clockOffsetMs ?? 0) + step.durationMs,
      });
    },
    { position: { lat, lon, headingDeg }, durationMs },
  );
}

/** Drives along `track`, and returns the instruction on screen after each step. */
export async function driveAlong(
  phone,
  track,
  { startM = 0, endM = track.lengthM } = {},
) {
  const instructions = [];
  for (
    let offsetM = startM;
    offsetM < endM + STEP_DISTANCE_M;
    offsetM += STEP_DISTANCE_M
  ) {
    const position = getTrackPosition(track, Math.min(offsetM, endM));
    await moveVehicle(phone, position, STEP_DURATION_MS);
    instructions.push(
      await phone.page.getByTestId('guidance-instruction').textContent(),
    );
  }
  return instructions;
}

/** Resolves once the screen shows the first turn of `track`. */
export function waitForFirstTurn(phone, track) {
  return phone.showsText(track.maneuvers[1].instruction.replace(/\.$/, ''));
}

export async function listSpokenSentences(phone) {
  const deviceEvents = await phone.listDeviceEvents();
  return deviceEvents
    .filter(({ type }) => type === 'speech')
    .map(({ detail }) => detail.text);
}
