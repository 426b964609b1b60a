import { seedUser } from '../../dev/seed/seedUser';
import { computeFleetSummary } from '../../functions/src/fleet/summary';
import { createEmployer, createManager } from './emulatorFixtures';
import { waitUntil } from './waitUntil';

/** Waits until the trigger has counted `missionCount` missions for the employer. */
export function waitForFleetTotal(employer, missionCount) {
  return waitUntil(async () => {
    const { counts } = await computeFleetSummary(employer.id, Date.now());
    return counts.total === missionCount;
  });
}

/** Creates an employer, a manager and a `{ user, missions }` for each argument of `seedUser`. */
export async function createFleet(driverSeeds) {
  const employer = await createEmployer();
  const manager = await createManager(employer);
  const drivers = await Promise.all(
    driverSeeds.map(driverSeed => seedUser(employer, driverSeed)),
  );
  await waitForFleetTotal(
    employer,
    drivers.flatMap(driver => driver.missions).length,
  );
  return { employer, manager, drivers };
}
