import { buildEmployer, buildUser } from './builders';
import { saveDocument, saveMissions, saveUser } from './consoleWrites';
import {
  DELIVERY_CHECK_TEMPLATE,
  SERVICE_REPORT_TEMPLATE,
} from './formTemplates';
import { buildDeliveryRoute, buildServiceRoute } from './sampleRoutes';

const TRUCK = { vehicleProfile: 'truck', truckHeightM: 3.8, truckWeightT: 12 };

const EMPLOYERS = [
  {
    employer: { id: 'valmont' },
    users: [
      { id: 'claire.dubois', displayName: 'Claire Dubois', role: 'manager' },
      {
        id: 'lea.martin',
        displayName: 'Léa Martin',
        route: { missionCount: 14, elapsedSlotCount: 2 },
      },
      {
        id: 'hugo.petit',
        displayName: 'Hugo Petit',
        route: { missionCount: 5, firstCustomerIndex: 14 },
      },
      {
        id: 'ines.moreau',
        displayName: 'Inès Moreau',
        route: { missionCount: 120, firstCustomerIndex: 100 },
      },
      { id: 'noah.blanc', displayName: 'Noah Blanc' },
      {
        id: 'marc.lefevre',
        displayName: 'Marc Lefèvre',
        ...TRUCK,
        route: { missionCount: 6, firstCustomerIndex: 24 },
      },
    ],
  },
  {
    employer: {
      id: 'armor',
      name: 'Armor Express',
      privacyContact: 'dpo@armor-express.example',
    },
    users: [
      { id: 'yann.leroux', displayName: 'Yann Leroux', role: 'manager' },
      {
        id: 'anna.riou',
        displayName: 'Anna Riou',
        route: { missionCount: 4, firstCustomerIndex: 40 },
      },
    ],
  },
];

async function seedEmployer({ employer: employerFields, users }) {
  const employer = buildEmployer(employerFields);
  const employerId = employer.id;
  const deliveryTemplate = {
    id: `${employerId}-delivery`,
    employerId,
    ...DELIVERY_CHECK_TEMPLATE,
  };
  const serviceTemplate = {
    id: `${employerId}-service`,
    employerId,
    ...SERVICE_REPORT_TEMPLATE,
  };
  await saveDocument('employers', employer);
  await saveDocument('formTemplates', deliveryTemplate);
  await saveDocument('formTemplates', serviceTemplate);

  for (const [index, { route, ...userFields }] of users.entries()) {
    const email = `${userFields.id}@example.fr`;
    const driver = buildUser({
      employer,
      email,
      badgeNumber: `TV-0${411 + index}`,
      ...userFields,
    });
    await saveUser(driver);
    if (route) {
      await saveMissions(
        driver.vehicleProfile === 'truck'
          ? buildServiceRoute({
              employer,
              driver,
              formTemplateId: serviceTemplate.id,
              ...route,
            })
          : buildDeliveryRoute({
              employer,
              driver,
              formTemplateId: deliveryTemplate.id,
              ...route,
            }),
      );
    }
  }
}

/** Seeds a working day around the current time. */
export async function seedDay() {
  for (const employer of EMPLOYERS) {
    await seedEmployer(employer);
  }
}
