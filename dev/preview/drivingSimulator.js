import { getDistance } from 'geolib';
import last from 'lodash/last';
import minBy from 'lodash/minBy';
import { loadMissions } from '../../src/Database/loadMissions';
import { getLegRoute, listLegKeys } from '../../src/Database/routeLegsTable';
import { sortMissions } from '../../src/Domain/missionListing';
import { createTrack, getTrackPosition } from '../../src/Domain/routeTrack';
import { matchFix } from '../../src/Domain/trackMatching';
import { DEPOT } from '../town/townAddresses';
import { getVehiclePosition } from './fakes/fakeLocation';
import {
  getControls,
  setControls,
  subscribeToControl,
} from './previewControls';
import { DEFAULT_DRIVING_SPEED_KMH } from './drivingSpeed';

const STEP_INTERVAL_MS = 1000;

async function findDestination(database) {
  const { drivingTarget, drivingSequence } = getControls();
  if (drivingTarget === 'depot') {
    return DEPOT;
  }
  const { missionsById } = await loadMissions(database);
  return sortMissions(Object.values(missionsById))
    .filter(mission => !mission.deleted)
    .find(mission =>
      drivingSequence
        ? mission.sequence === Number(drivingSequence)
        : mission.status === 'planned',
    );
}

/** Airplane mode cuts the simulator's requests too, so it then takes a route that the app cached. */
async function listCandidateRoutes({ database, router }, leg) {
  try {
    const results = await router.computeRoutes({ legs: [leg], language: 'en' });
    return results.map(result => result.route);
  } catch {
    const legKeys = await listLegKeys(database);
    return Promise.all(legKeys.map(legKey => getLegRoute(database, legKey)));
  }
}

async function planTrack(services) {
  const origin = getVehiclePosition();
  const destination = await findDestination(services.database);
  if (!destination) {
    return undefined;
  }
  const routes = await listCandidateRoutes(services, { origin, destination });
  const tracks = routes
    .filter(Boolean)
    .map(createTrack)
    .filter(track => matchFix(track, origin) !== null);
  return minBy(tracks, track => getDistance(last(track.points), destination));
}

/** Moves the `position` control along the streets while the `drivingTarget` control is set. */
export function startDrivingSimulator(services) {
  let intervalId = null;

  function followTrack(track) {
    let offsetM = matchFix(track, getVehiclePosition());
    clearInterval(intervalId);
    intervalId = setInterval(() => {
      const { drivingSpeedKmh = DEFAULT_DRIVING_SPEED_KMH } = getControls();
      offsetM += (drivingSpeedKmh * STEP_INTERVAL_MS) / 3600;
      setControls({
        position: getTrackPosition(track, offsetM),
        ...(offsetM >= track.lengthM && { drivingTarget: null }),
      });
    }, STEP_INTERVAL_MS);
  }

  async function handleTargetChange(drivingTarget) {
    clearInterval(intervalId);
    if (!drivingTarget) {
      return;
    }
    const track = await planTrack(services);
    if (!track) {
      setControls({ drivingTarget: null, hasDrivingFailed: true });
    } else if (getControls().drivingTarget === drivingTarget) {
      followTrack(track);
    }
  }

  if (getControls().drivingTarget) {
    setControls({ drivingTarget: null });
  }
  subscribeToControl('drivingTarget', handleTargetChange);
}
