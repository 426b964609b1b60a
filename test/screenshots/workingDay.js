import { saveDocument, saveMissions } from '../../dev/seed/consoleWrites';
import { DELIVERY_CHECK_TEMPLATE } from '../../dev/seed/formTemplates';
import { buildDeliveryRoute } from '../../dev/seed/sampleRoutes';
import { createEmployer, createUser } from '../helpers/emulatorFixtures';

const FIRST_STATUSES = [
  'completed',
  'completed',
  'completed',
  'completed',
  'in_progress',
];

/** A delivery round in mid-morning: mission 5 is in progress and late, with 3 items and a form. */
export async function createWorkingDay({
  missionCount = 14,
  driver: driverFields,
} = {}) {
  const employer = await createEmployer();
  const driver = await createUser(employer, driverFields);
  const formTemplateId = `${employer.id}-delivery`;
  await saveDocument('formTemplates', {
    id: formTemplateId,
    employerId: employer.id,
    ...DELIVERY_CHECK_TEMPLATE,
  });

  const route = buildDeliveryRoute({
    employer,
    driver,
    missionCount,
    formTemplateId,
    elapsedSlotCount: 6,
  });
  const missions = route.map((mission, index) => ({
    ...mission,
    status: FIRST_STATUSES[index] ?? 'planned',
  }));
  await saveMissions(missions);
  return { employer, driver, missions };
}
