import { findCurrentMission } from '../../src/Domain/missionListing';
import { getNextStatuses } from '../../src/Domain/missionStatus';
import { updateMission } from './consoleWrites';
import { saveDriverPosition } from './driverWrites';
import { listDrivingPositions } from './drivingPositions';
import { saveMissionStep } from './missionWork';
import { SIMULATED_DRIVERS } from './simulatedDrivers';

const STEP_INTERVAL_MS = 10_000;

/** Simulates the phone of one result of `seedUser`, from its current mission on. */
export function createSimulatedPhone({ user, missions }) {
  let position = findCurrentMission(missions);
  let remainingPositions = [];

  function reportPosition() {
    const trackingState = findCurrentMission(missions) ? 'active' : 'finished';
    return saveDriverPosition(user, { ...position, trackingState });
  }

  async function advanceStatus(mission) {
    const [status] = getNextStatuses(mission.status);
    const step = { from: mission.status, to: status, at: new Date() };
    mission.status = status;
    await saveMissionStep(mission, step);
    await updateMission(mission.id, { status });

    const nextMission = findCurrentMission(missions);
    if (nextMission && nextMission !== mission) {
      remainingPositions = await listDrivingPositions(user, {
        origin: mission,
        destination: nextMission,
      });
    }
  }

  /** Drives one step towards the current mission or, once there, moves it to its next status. */
  async function advanceRoute() {
    const mission = findCurrentMission(missions);
    if (!mission) {
      return;
    }
    if (remainingPositions.length > 0) {
      position = remainingPositions.shift();
    } else {
      await advanceStatus(mission);
    }
    await reportPosition();
  }

  return { reportPosition, advanceRoute };
}

/**
 * Keeps the simulated drivers of `seededUsers` reporting from where they are parked, except the
 * paused and the stale one. While `isMoving` is set, all of them work through their routes.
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
