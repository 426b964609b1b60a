import { Timestamp } from 'firebase-admin/firestore';
import { environment } from '../../dev/backend/localEnvironment';
import { saveDocument } from '../../dev/seed/consoleWrites';
import { DEPOT } from '../../dev/town/townAddresses';

export function getTrackingUrl({ trackingToken }) {
  return `${environment.functionsUrl}/trackMission?token=${trackingToken}`;
}

/** Stores a fix at the depot, taken `ageMs` ago and received now, as the driver's latest position. */
export function saveDriverPosition(driver, { ageMs = 0, ...overrides } = {}) {
  return saveDocument('driverPositions', {
    id: driver.id,
    driverId: driver.id,
    employerId: driver.employerId,
    ...DEPOT,
    accuracyM: 8,
    trackingState: 'active',
    at: Timestamp.fromMillis(Date.now() - ageMs),
    receivedAt: Timestamp.now(),
    ...overrides,
  });
}
