import { findCurrentMission } from '../../src/Domain/missionListing';
import { buildUser } from './builders';
import { saveDocument, saveMissions, saveUser } from './consoleWrites';
import { saveDriverPosition } from './driverWrites';
import {
  DELIVERY_CHECK_TEMPLATE,
  SERVICE_REPORT_TEMPLATE,
} from './formTemplates';
import { getStatusFields, saveMissionHistory } from './missionWork';
import { buildDeliveryRoute, buildServiceRoute } from './sampleRoutes';

const WORK_BY_VEHICLE_PROFILE = {
  car: {
    templateName: 'delivery',
    template: DELIVERY_CHECK_TEMPLATE,
    buildRoute: buildDeliveryRoute,
  },
  truck: {
    templateName: 'service',
    template: SERVICE_REPORT_TEMPLATE,
    buildRoute: buildServiceRoute,
  },
};

async function seedRoute({ employer, driver, route, statuses }) {
  const { templateName, template, buildRoute } =
    WORK_BY_VEHICLE_PROFILE[driver.vehicleProfile];
  const formTemplateId = `${employer.id}-${templateName}`;
  await saveDocument('formTemplates', {
    id: formTemplateId,
    employerId: employer.id,
    ...template,
  });

  const missions = buildRoute({
    employer,
    driver,
    formTemplateId,
    ...route,
  }).map((mission, index) => ({
    ...mission,
    ...getStatusFields(statuses[index] ?? 'planned'),
  }));
  await saveMissions(missions);
  await Promise.all(missions.map(saveMissionHistory));
  return missions;
}

/** Creates a login with its optional route, past work and position. Returns `{ user, missions }`. */
export async function seedUser(
  employer,
  { route, statuses = [], position, ...userFields },
) {
  const user = buildUser({ employer, ...userFields });
  await saveUser(user);
  const missions = route
    ? await seedRoute({ employer, driver: user, route, statuses })
    : [];

  if (position) {
    const { trackingState, ageMs = 0 } = position;
    const { lat, lon } = findCurrentMission(missions) ?? {};
    const at = new Date(Date.now() - ageMs);
    await saveDriverPosition(user, { trackingState, lat, lon, at });
  }
  return { user, missions };
}
