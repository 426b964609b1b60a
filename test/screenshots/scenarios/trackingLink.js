import { openMission } from '../../e2e/pages/missionPages';
import {
  completeMission,
  openCustomerPage,
} from '../../e2e/pages/trackingLinkPages';
import { createDriverDay } from '../../helpers/emulatorFixtures';
import {
  getTrackingUrl,
  saveDriverPosition,
} from '../../helpers/trackingLinkFixtures';

export async function captureTrackingPage({ phone, capture, variant }) {
  const page = await openCustomerPage(phone, {
    ...variant,
    deviceScaleFactor: 2,
  });
  const { driver, missions } = await createDriverDay({
    missions: [
      { status: 'completed' },
      { status: 'partial', statusReason: 'Damaged' },
      { status: 'failed', statusReason: 'Customer absent' },
      { status: 'arrived' },
      { slotIndex: -3 },
      { slotIndex: 1 },
    ],
  });
  const [completed, partial, failed, arrived, late, planned] = missions;

  async function captureState(stateName, mission) {
    await page.goto(getTrackingUrl(mission));
    await capture(`tracking-page-${stateName}`, { page });
  }

  await captureState('planned', planned);
  await saveDriverPosition(driver);
  await captureState('on-the-way', planned);
  await captureState('late', late);
  await captureState('arrived', arrived);
  await captureState('closed', completed);
  await captureState('closed-partial', partial);
  await captureState('closed-failed', failed);
  await captureState('expired', { trackingToken: 'unknown' });
}

export async function captureLinkRefusals({ phone, capture }) {
  const { t } = phone;
  const { driver, missions } = await createDriverDay({
    missions: [{ status: 'in_progress' }, {}],
  });
  await phone.signIn(driver);
  await openMission(phone, missions[0]);

  await phone.setControls({ isAirplaneMode: true });
  await phone.pressButton(t('trackingLink.send'));
  await phone.showsText(t('errors.trackingLinkOffline'));
  await capture('tracking-link-offline');

  await phone.setControls({ isAirplaneMode: false });
  await completeMission(phone);
  await phone.pressButton(t('trackingLink.send'));
  await phone.showsText(t('errors.trackingLinkClosed'));
  await capture('tracking-link-closed');
}
