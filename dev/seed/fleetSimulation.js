import {
  computeDestinationPoint,
  getDistance,
  getGreatCircleBearing,
} from 'geolib';
import { findCurrentMission } from '../../src/Domain/missionListing';
import { getNextStatuses } from '../../src/Domain/missionStatus';
import { updateMission } from './consoleWrites';
import { saveDriverPosition } from './driverWrites';
import { saveMissionStep } from './missionWork';
import { SIMULATED_DRIVERS } from './simulatedDrivers';

const STEP_INTERVAL_MS = 10_000;
const STEP_DISTANCE_M = 70;

function moveTowards(origin, destination) {
  const { latitude, longitude } = computeDestinationPoint(
    origin,
    STEP_DISTANCE_M,
    getGreatCircleBearing(origin, destination),
  );
  return { lat: latitude, lon: longitude };
}

/** Plays the phone of one result of `seedUser`, from its current mission on. */
export function createSimulatedPhone({ user, missions }) {
  let position = findCurrentMission(missions);

  function reportPosition() {
    const trackingState = findCurrentMission(missions) ? 'active' : 'finished';
    return saveDriverPosition(user, { ...position, trackingState });
  }

  /** Drives one step towards the current mission or, once there, moves it to its next status. */
  async function advanceRoute() {
    const mission = findCurrentMission(missions);
    if (!mission) {
      return;
    }
    if (getDistance(position, mission) > STEP_DISTANCE_M) {
      position = moveTowards(position, mission);
    } else {
      const [status] = getNextStatuses(mission.status);
      const step = { from: mission.status, to: status, at: new Date() };
      position = mission;
      mission.status = status;
      await saveMissionStep(mission, step);
      await updateMission(mission.id, { status });
    }
    await reportPosition();
  }

  return { reportPosition, advanceRoute };
}

/**
 * Keeps the simulated drivers of `seededUsers` reporting from where they are parked, except the
 * paused and the silent one. While `isMoving` is set, all of them work through their routes.
 */
export function startFleetSimulation(seededUsers) {
  const phones = SIMULATED_DRIVERS.map(({ id, position }) => ({
    ...createSimulatedPhone(seededUsers.find(({ user }) => user.id === id)),
    isReporting: !position.trackingState && !position.ageMs,
  }));
  const timerId = setInterval(
    () => Promise.all(phones.map(runStep)).catch(console.error),
    STEP_INTERVAL_MS,
  );
  const simulation = { isMoving: false, stop: () => clearInterval(timerId) };

  async function runStep(phone) {
    if (simulation.isMoving) {
      phone.isReporting = true;
      await phone.advanceRoute();
    } else if (phone.isReporting) {
      await phone.reportPosition();
    }
  }

  return simulation;
}
