import noop from 'lodash/noop';
import omit from 'lodash/omit';
import { updateMission } from '../../../dev/seed/consoleWrites';
import {
  saveAttachment,
  saveDriverPosition,
} from '../../../dev/seed/driverWrites';
import { drawPhoto } from '../../../dev/seed/proofFiles';
import { SIMULATED_DRIVERS } from '../../../dev/seed/simulatedDrivers';
import { DEPOT } from '../../../dev/town/townAddresses';
import {
  getCounter,
  openDriverMissions,
  openMissionReview,
  refreshFleet,
} from '../../e2e/pages/fleetPages';
import { goBack } from '../../e2e/pages/missionPages';
import { createFleet } from '../../helpers/fleetFixtures';

const DRIVER_SEEDS = SIMULATED_DRIVERS.map(driver => omit(driver, 'id'));
const LONG_NAME =
  'Marie-Bénédicte de La Rochefoucauld-Montmorency du Châtelard';

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

function waitForImages({ page }) {
  return page.waitForFunction(
    () =>
      document.images.length > 0 &&
      [...document.images].every(image => image.complete),
  );
}

export async function captureBoard({ phone, capture }) {
  const { t, page } = phone;
  const { manager, drivers } = await createFleet([
    ...DRIVER_SEEDS,
    {
      displayName: LONG_NAME,
      route: { missionCount: 4 },
      position: { trackingState: 'off' },
    },
    { displayName: 'Noah Blanc' },
  ]);

  const summaryRoute = new Promise(resolve =>
    page.route(/getFleetSummary/, resolve, { times: 1 }),
  );
  await phone.signIn(manager);
  await capture('fleet-board-loading');
  await (await summaryRoute).continue();
  await phone.showsText(drivers[0].user.displayName);
  await capture('fleet-board-working-day');

  await getCounter(phone, 'delayed').click();
  await phone.showsText(t('status.late'));
  await capture('fleet-board-filtered');
  await goBack(phone);

  await phone.pressButton(t('common.search'));
  await phone.getField(t('fleet.searchPlaceholder')).fill('an');
  await capture('fleet-board-search');
  await phone.pressButton(t('common.closeSearch'));

  await openDriverMissions(phone, drivers[0].user);
  await phone.showsText(drivers[0].missions[0].customerName);
  await capture('fleet-board-driver-missions');
  await goBack(phone);

  await phone.setControls({ isAirplaneMode: true });
  await phone.setControls({ clockOffsetMs: 12 * 60_000 });
  await phone.showsText(
    new RegExp(` · .*${t('format.minutes', { minutes: '1[23]' })}`),
  );
  await capture('fleet-board-offline');
}

export async function captureStaleBoard({ phone, capture }) {
  const { manager, drivers } = await createFleet(DRIVER_SEEDS.slice(3));
  await phone.signIn(manager);
  await phone.showsText(drivers[0].user.displayName);

  await phone.page.route(/getFleetSummary/, noop);
  await phone.setControls({ clockOffsetMs: 12 * 60_000 });
  await phone.showsText(phone.t('fleet.updating'));
  await capture('fleet-board-updating');
}

export async function captureEmptyFleet({ phone, capture }) {
  const { t } = phone;
  await phone.signIn((await createFleet([{}])).manager);
  await phone.showsText(t('fleet.emptyMessage'));
  await capture('fleet-board-empty');

  await phone.openTab('DriverMap');
  await phone.showsText(t('fleet.map.noPositionsTitle'));
  await capture('driver-map-empty');
}

export async function captureEmptyLists({ phone, capture }) {
  const { t } = phone;
  const { manager } = await createFleet([{ route: { missionCount: 1 } }]);
  await phone.signIn(manager);
  await getCounter(phone, 'delayed').click();
  await phone.showsText(t('fleet.counters.delayed.emptyTitle'));
  await capture('fleet-board-filtered-empty');
  await goBack(phone);

  await phone.setControls({ isAirplaneMode: true });
  await getCounter(phone, 'completed').click();
  await phone.showsText(t('fleet.loadFailedTitle'));
  await capture('fleet-board-load-failed');
}

export async function captureReview({ phone, capture }) {
  const { t } = phone;
  const { manager, drivers } = await createFleet([
    DRIVER_SEEDS[1],
    { displayName: 'Hugo Petit' },
  ]);
  const [{ user: driver, missions }, { user: otherDriver }] = drivers;
  const mission = missions.find(({ status }) => status === 'partial');
  await phone.signIn(manager);
  await openMissionReview(phone, { driver, mission });
  await waitForImages(phone);
  await capture('fleet-mission-with-proofs');
  await scrollToTop(phone.getText(t('fleet.review.timeline')));
  await capture('fleet-mission-timeline');
  await scrollToTop(phone.getText(t('items.extra')));
  await capture('fleet-mission-proof-files');
  await scrollToTop(phone.getText('Le client'));
  await capture('fleet-mission-form');

  await saveAttachment(mission, {
    kind: 'photo',
    content: drawPhoto(1),
    remoteKey: null,
  });
  await updateMission(mission.id, { driverId: otherDriver.id });
  const authorTitle = t('fleet.review.capturedBy', {
    name: driver.displayName,
  });
  await phone.showsText(authorTitle);
  await scrollToTop(phone.getText(t('items.extra')));
  await capture('fleet-mission-uploading');
  await scrollToTop(phone.getText(otherDriver.displayName));
  await capture('fleet-mission-reassigned');
}

export async function captureMap({ phone, capture }) {
  const { t } = phone;
  const { manager, drivers } = await createFleet(DRIVER_SEEDS);
  await phone.signIn(manager);
  await phone.openTab('DriverMap');
  await phone.showsText(t('status.planned'));
  await waitForImages(phone);
  await capture('driver-map-fleet');

  await phone.pressButton(drivers[1].user.displayName);
  await phone.getButton(/^Mission 16,/).waitFor();
  await waitForImages(phone);
  await capture('driver-map-driver-selected');

  await phone.setControls({ isAirplaneMode: true });
  await capture('driver-map-offline');

  await phone.pressButton(t('fleet.map.legend'));
  await capture('driver-map-legend');
}

export async function captureMorningMap({ phone, capture }) {
  const { t } = phone;
  const { manager, drivers } = await createFleet([
    { displayName: 'Léa Martin', route: { missionCount: 5 } },
    {
      displayName: 'Hugo Petit',
      route: { missionCount: 4, firstCustomerIndex: 14 },
    },
  ]);
  await phone.signIn(manager);
  await phone.openTab('DriverMap');
  await phone.showsText(t('status.planned'));
  await waitForImages(phone);
  await capture('driver-map-no-positions');

  await Promise.all(drivers.map(({ user }) => saveDriverPosition(user, DEPOT)));
  await refreshFleet(phone);
  await phone.showsText(t('fleet.map.locatedCount', { count: 2 }));
  await capture('driver-map-cluster');
  await phone.pressButton(t('fleet.driverCount', { count: 2 }));
  await capture('driver-map-cluster-sheet');
}
