import { setTimeout as delay } from 'node:timers/promises';
import { connectAdminApp } from '../backend/adminApp';
import { buildEmployer } from './builders';
import { saveDocument } from './consoleWrites';
import { seedUser } from './seedUser';
import { SIMULATED_DRIVERS } from './simulatedDrivers';

const TRIGGER_POLL_INTERVAL_MS = 500;
const TRIGGER_TIMEOUT_MS = 180_000;

const TRUCK = { vehicleProfile: 'truck', truckHeightM: 3.8, truckWeightT: 12 };

const EMPLOYERS = [
  {
    employer: { id: 'valmont' },
    users: [
      { id: 'claire.dubois', displayName: 'Claire Dubois', role: 'manager' },
      {
        id: 'lea.martin',
        displayName: 'Léa Martin',
        route: { missionCount: 14, elapsedSlotCount: 4 },
        statuses: ['completed', 'completed', 'failed', 'completed'],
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
      ...SIMULATED_DRIVERS,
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

/** The emulator runs one function at a time, so a sign-in would wait behind the seed's triggers. */
async function waitForDriverProgress(missions) {
  const { firestore } = connectAdminApp();
  const deadlineMs = Date.now() + TRIGGER_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const { docs } = await firestore.collection('driverProgress').get();
    const missionIds = new Set(
      docs.flatMap(snapshot => Object.keys(snapshot.get('missions') ?? {})),
    );
    if (missions.every(mission => missionIds.has(mission.id))) {
      return;
    }
    await delay(TRIGGER_POLL_INTERVAL_MS);
  }
  throw new Error(
    `updateDriverProgress did not handle every seeded mission: timeoutMs=${TRIGGER_TIMEOUT_MS}`,
  );
}

/** Seeds a working day around the current time. Returns `{ user, missions }` for each user. */
export async function seedDay() {
  const seededUsers = [];
  for (const { employer: employerFields, users } of EMPLOYERS) {
    const employer = buildEmployer(employerFields);
    await saveDocument('employers', employer);
    for (const [index, user] of users.entries()) {
      seededUsers.push(
        await seedUser(employer, {
          email: `${user.id}@example.fr`,
          badgeNumber: `TV-0${411 + index}`,
          ...user,
        }),
      );
    }
  }
  await waitForDriverProgress(seededUsers.flatMap(user => user.missions));
  return seededUsers;
}
