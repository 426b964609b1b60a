import { buildMission } from '../../../dev/seed/builders';
import { saveMissions } from '../../../dev/seed/consoleWrites';
import {
  goBack,
  openMission,
  pressStatuses,
} from '../../e2e/pages/missionPages';
import {
  createDriverDay,
  createEmployer,
  createManager,
} from '../../helpers/emulatorFixtures';
import { createWorkingDay } from '../workingDay';

export async function captureTracking({ phone, capture }) {
  const { t } = phone;
  const { driver, missions } = await createWorkingDay({
    driver: { vehicleProfile: 'truck', truckHeightM: 3.8, truckWeightT: 12 },
  });
  await phone.signIn(driver, { acceptsLocationNotice: false });
  await phone.showsText(t('tracking.notice.title'));
  await capture('location-notice');
  await phone.pressButton(t('tracking.notice.decline'));
  await capture('today-before-start');

  await phone.pressButton(t('tracking.startDay'));
  await phone.pressButton(t('tracking.notice.accept'));
  await phone.showsText(t('tracking.label.shared'));
  await capture('today-location-shared');

  await phone.pressButton(t('tracking.label.shared'));
  await phone.showsText(/^[1-9]\spositions?$/);
  await capture('your-data');
  await phone.pressButton(t('rights.row'));
  await capture('your-data-rights');
  await phone.page.keyboard.press('Escape');
  await goBack(phone);

  await phone.openTab('Settings');
  await capture('settings-driver');
  await phone.pressButton(t('tracking.pause'));
  await phone.openTab('Today');
  await capture('today-tracking-paused');

  await phone.setControls({
    isAirplaneMode: true,
    permissions: { backgroundLocation: 'denied' },
  });
  await openMission(phone, missions[5]);
  await pressStatuses(phone, 'arrived');
  await phone.showsText(t('tracking.resumeOffer.title'));
  await capture('tracking-resume-offer');
  await phone.pressButton(t('tracking.resume'));
  await pressStatuses(phone, 'in_progress');
  await goBack(phone);
  await phone.getText(t('tracking.offBanner')).scrollIntoViewIfNeeded();
  await capture('today-tracking-off');

  await phone.openTab('Settings');
  await phone.pressButton(t('signOut.action'));
  await phone.showsText(t('signOut.pendingWarning', { count: 2 }));
  await capture('sign-out-warning');
}

export async function captureMissionAfterLastOne({ phone, capture }) {
  const { t } = phone;
  const { employer, driver, missions } = await createDriverDay({
    missions: [{ status: 'in_progress' }],
  });
  await phone.signIn(driver);
  await openMission(phone, missions[0]);
  await pressStatuses(phone, 'completed');
  await phone.pressButton(t('mission.backToToday'));
  await saveMissions([buildMission({ employer, driver, sequence: 2 })]);
  await phone.pressButton(t('common.refresh'));
  await phone.getText(t('tracking.title.notShared')).scrollIntoViewIfNeeded();
  await capture('today-tracking-resumable');
}

export async function captureManagerSettings({ phone, capture }) {
  await phone.signIn(await createManager(await createEmployer()));
  await phone.openTab('Settings');
  await capture('settings-manager');
  await phone.pressButton(phone.t('signOut.action'));
  await capture('sign-out');
}
