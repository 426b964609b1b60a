import { randomBytes, randomUUID } from 'node:crypto';
import { getWorkDate } from '../../src/Domain/workDay';
import { getTownAddress } from '../town/townAddresses';
import { CUSTOMER_NAMES } from './sampleText';

const SLOT_STEP_MS = 30 * 60_000;
const SLOT_DURATION_MS = 60 * 60_000;

export function buildEmployer(overrides) {
  return {
    id: randomUUID(),
    name: 'Transports Valmont',
    timeZone: 'Europe/Paris',
    language: 'fr',
    privacyContact: 'dpo@transports-valmont.example',
    ...overrides,
  };
}

export function buildUser({ employer, ...overrides }) {
  const id = randomUUID();
  return {
    id,
    email: `user-${id.slice(0, 8)}@example.fr`,
    role: 'driver',
    displayName: 'Léa Martin',
    employerId: employer.id,
    badgeNumber: 'TV-0412',
    badgeValidUntil: `${new Date().getFullYear() + 1}-12-31`,
    vehicleProfile: 'car',
    ...overrides,
  };
}

/**
 * Returns a mission with its `items`, given as `{ code, label }`. The slot starts `slotIndex` half
 * hours after the half hour that contains `nowMs`, and lasts an hour.
 */
export function buildMission({
  employer,
  driver,
  nowMs = Date.now(),
  sequence = 1,
  slotIndex = sequence - 1,
  customerIndex = sequence - 1,
  items = [],
  id = randomUUID(),
  ...overrides
}) {
  const slotStart =
    (Math.floor(nowMs / SLOT_STEP_MS) + slotIndex) * SLOT_STEP_MS;
  return {
    id,
    employerId: employer.id,
    driverId: driver.id,
    date: getWorkDate(nowMs, employer.timeZone),
    sequence,
    customerName: CUSTOMER_NAMES[customerIndex % CUSTOMER_NAMES.length],
    // The French regulator reserves the 06 39 98 range for fiction.
    customerPhone: `06 39 98 10 ${10 + (customerIndex % 90)}`,
    ...getTownAddress(customerIndex),
    slotStart,
    slotEnd: slotStart + SLOT_DURATION_MS,
    instructions: '',
    formTemplateId: null,
    signatureRequired: false,
    status: 'planned',
    statusReason: null,
    trackingToken: randomBytes(16).toString('base64url'),
    deleted: false,
    items: items.map((item, index) => ({
      id: `${id}-${String(index).padStart(4, '0')}`,
      missionId: id,
      scannedAt: null,
      extra: false,
      ...item,
    })),
    ...overrides,
  };
}
