import {
  buildEmployer,
  buildMission,
  buildUser,
} from '../../dev/seed/builders';
import { AppError } from '../../src/Domain/errors';
import { countMissions } from '../../src/Domain/fleetCounters';
import { buildFleetSummary } from '../../src/Domain/fleetSummary';
import { EMPTY_MISSION_DETAILS } from '../../src/Domain/missionDetails';

/**
 * A `fleetAPI` over in-memory lists, which a test can change. Each of `drivers` has user fields,
 * `missions` (arguments of `buildMission`, with optional `details`) and an optional `position`.
 */
export function createFakeFleet({ clock, drivers: driverSeeds }) {
  const employer = buildEmployer();
  const nowMs = clock.now();
  const fleet = { drivers: [], missions: [], positions: [], errorCode: null };

  for (const { missions = [], position, ...userFields } of driverSeeds) {
    const driver = buildUser({ employer, ...userFields });
    fleet.drivers.push(driver);
    fleet.missions.push(
      ...missions.map((fields, index) =>
        buildMission({
          employer,
          driver,
          nowMs,
          sequence: index + 1,
          ...fields,
        }),
      ),
    );
    if (position) {
      fleet.positions.push({
        driverId: driver.id,
        trackingState: 'active',
        lat: 47.2,
        lon: 2.3,
        at: nowMs,
        receivedAt: nowMs,
        ...position,
      });
    }
  }

  const findMission = missionId =>
    fleet.missions.find(({ id }) => id === missionId) ?? null;

  // The response is a copy, as it would be over a network: Redux freezes what it receives.
  const createEndpoint = handleRequest => async request => {
    if (fleet.errorCode) {
      throw new AppError(
        fleet.errorCode,
        `Fake fleet failure: errorCode=${fleet.errorCode}`,
      );
    }
    return JSON.parse(JSON.stringify(handleRequest(request)));
  };

  function listMissions({ counter, driverId, maxCount }) {
    const missions = fleet.missions
      .filter(mission => !driverId || mission.driverId === driverId)
      .filter(mission => countMissions([mission], clock.now())[counter] === 1)
      .slice(0, maxCount);
    return {
      missions,
      nextMaxCount: missions.length === maxCount ? maxCount * 2 : null,
    };
  }

  fleet.fleetAPI = {
    fetchSummary: createEndpoint(() =>
      buildFleetSummary({
        ...fleet,
        timeZone: employer.timeZone,
        nowMs: clock.now(),
      }),
    ),
    fetchMissions: createEndpoint(listMissions),
    fetchMission: createEndpoint(findMission),
    fetchMissionDetails: createEndpoint(({ missionId }) => {
      const { items, details } = findMission(missionId);
      return { ...EMPTY_MISSION_DETAILS, expectedItems: items, ...details };
    }),
    fetchUser: createEndpoint(
      userId => fleet.drivers.find(({ id }) => id === userId) ?? null,
    ),
  };
  return fleet;
}
