import { buildMission } from '../../../dev/seed/builders';
import { saveMissions, updateMission } from '../../../dev/seed/consoleWrites';
import {
  goBack,
  openMission,
  pressStatuses,
} from '../../e2e/pages/missionPages';
import { createDriverDay } from '../../helpers/emulatorFixtures';
import { createWorkingDay } from '../workingDay';

export async function captureSignIn({ phone, capture }) {
  const { t, page } = phone;
  const { driver } = await createWorkingDay();
  await phone.showsText(t('signIn.tagline'));
  await capture('sign-in-empty');

  await phone.submitSignIn({ ...driver, password: 'wrong-password' });
  await phone.showsText(t('errors.wrongCredentials'));
  await capture('sign-in-wrong-credentials');

  await phone.setControls({ isAirplaneMode: true });
  await phone.submitSignIn(driver);
  await phone.showsText(t('signIn.offline'));
  await capture('sign-in-offline');

  // The second of the two item queries gets no answer, and is then cut.
  await phone.setControls({ isAirplaneMode: false });
  const itemRoutes = [];
  await page.route(/runQuery/, route => {
    const isItemQuery = route.request().postData()?.includes('expectedItems');
    return isItemQuery && itemRoutes.push(route) > 1 ? null : route.continue();
  });
  await phone.submitSignIn(driver);
  await phone.showsText(/^[59]\/14 missions$/);
  await capture('sign-in-downloading');

  await itemRoutes[1].abort();
  await phone.showsText(t('signIn.downloadFailed'));
  await capture('sign-in-download-failed');
}

export async function captureToday({ phone, capture }) {
  const { t } = phone;
  const { employer, driver, missions } = await createWorkingDay();
  await phone.signIn(driver);
  await capture('today-working-day');

  await phone.pressButton(t('common.search'));
  await phone.getField(t('today.searchPlaceholder')).fill('ca');
  await capture('today-search');
  await phone.getField(t('today.searchPlaceholder')).fill('zzz');
  await capture('today-search-no-match');
  await phone.pressButton(t('common.closeSearch'));

  await saveMissions([buildMission({ employer, driver, sequence: 15 })]);
  await updateMission(missions[6].id, { instructions: 'Passer par le quai.' });
  await updateMission(missions[7].id, { deleted: true });
  await phone.pressButton(t('common.refresh'));
  await phone.showsText(t('routeChange.title'));
  await capture('today-route-changed');
  await phone.pressButton(t('common.dismiss'));

  await phone.setControls({ backendFault: 'noAnswer' });
  await openMission(phone, missions[5]);
  await pressStatuses(phone, 'arrived', 'in_progress');
  await goBack(phone);
  await capture('today-pending');
  await phone.setControls({ isAirplaneMode: true });
  await capture('today-offline');
}

export async function captureLongRoute({ phone, capture }) {
  await phone.signIn((await createWorkingDay({ missionCount: 120 })).driver);
  await capture('today-120-missions');
}

export async function captureEmptyDay({ phone, capture }) {
  await phone.signIn((await createDriverDay({ missions: [] })).driver);
  await capture('today-no-missions');
}

export async function captureFinishedDay({ phone, capture }) {
  const statuses = [
    ...Array(9).fill('completed'),
    'partial',
    'partial',
    'failed',
  ];
  await phone.signIn(
    (await createDriverDay({ missions: statuses.map(status => ({ status })) }))
      .driver,
  );
  await capture('today-all-finished');
}

export async function captureMissionStatuses({ phone, capture }) {
  const instructions = 'Livraison par la cour, sonner deux fois.';
  const { driver, missions } = await createDriverDay({
    missions: [{ instructions }, {}],
  });
  await phone.signIn(driver);
  await openMission(phone, missions[0]);
  await capture('mission-planned');
  for (const status of ['arrived', 'in_progress', 'completed']) {
    await pressStatuses(phone, status);
    await capture(`mission-${status.replace('_', '-')}`);
  }
}

export async function captureMissionProblems({ phone, capture }) {
  const { t } = phone;
  const { driver, missions } = await createWorkingDay();
  await phone.signIn(driver);
  await openMission(phone, missions[4]);
  await capture('mission-late');

  await pressStatuses(phone, 'completed');
  await capture('mission-completion-blocked');
  await phone.pressButton(t('blockers.markPartial'));
  await phone.getText(t('reasons.itemMissing')).click();
  await phone.pressButton(t('reasons.partialConfirm'));
  await capture('mission-partial');

  await phone.pressButton(t('mission.next', { sequence: 6 }));
  await pressStatuses(phone, 'arrived', 'failed');
  await phone.getText(t('reasons.customerAbsent')).click();
  await capture('mission-reason-sheet');
  await phone.pressButton(t('reasons.failedConfirm'));
  await capture('mission-failed');

  await phone.pressButton(t('mission.next', { sequence: 7 }));
  await updateMission(missions[6].id, { deleted: true });
  await phone.setControls({ isBackgrounded: true });
  await phone.setControls({ isBackgrounded: false });
  await phone.showsText(t('mission.removedTitle'));
  await capture('mission-removed');
}
