import { serveBadgePhoto } from '../../e2e/pages/proofPages';
import { createDriverDay } from '../../helpers/emulatorFixtures';

const THREE_YEARS_MS = 3 * 365 * 24 * 3_600_000;

async function openBadge(phone, driverFields) {
  const { driver } = await createDriverDay({ driver: driverFields });
  await phone.signIn(driver);
  await phone.openTab('Badge');
}

export async function captureBadgePhoto({ phone, capture }) {
  await openBadge(phone, { badgePhotoUrl: await serveBadgePhoto(phone) });
  await capture('badge-photo');

  await phone.setControls({
    isAirplaneMode: true,
    clockOffsetMs: THREE_YEARS_MS,
  });
  await phone.page.reload();
  await phone.openTab('Badge');
  await capture('badge-expired');
}

export async function captureBadgeInitials({ phone, capture }) {
  await openBadge(phone);
  await capture('badge-no-photo');
}
