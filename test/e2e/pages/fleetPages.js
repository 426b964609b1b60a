import { openMission } from './missionPages';

export function getDriverRows({ page }) {
  return page.getByTestId('driver-row').filter({ visible: true });
}

/** `counter` is 'completed', 'ongoing', 'delayed', 'planned', 'partial' or 'failed'. */
export function getCounter({ page }, counter) {
  return page.getByTestId(`counter-${counter}`);
}

export function refreshFleet(phone) {
  return phone.pressButton(new RegExp(`^${phone.t('common.refresh')}`));
}

export function openDriverMissions(phone, { displayName }) {
  return getDriverRows(phone).filter({ hasText: displayName }).first().click();
}

/** Goes from the Fleet board to the read-only detail of one of the driver's missions. */
export async function openMissionReview(phone, { driver, mission }) {
  await openDriverMissions(phone, driver);
  await openMission(phone, mission);
  await phone.showsText(phone.t('fleet.review.assignedDriver'));
}
