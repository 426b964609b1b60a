import { getTownAddress } from '../../../dev/town/townAddresses';
import { TOWN_LEGS } from '../../../dev/town/townLegs';
import { getTrackPosition } from '../../../src/Domain/routeTrack';
import { goBack, openMission } from '../../e2e/pages/missionPages';
import {
  driveAlong,
  moveVehicle,
  openNavigation,
  waitForFirstTurn,
  waitForTrack,
} from '../../e2e/pages/navigationPages';
import { createDriverDay } from '../../helpers/emulatorFixtures';
import { waitUntil } from '../../helpers/waitUntil';

const TRUCK = { vehicleProfile: 'truck', truckHeightM: 3.8, truckWeightT: 12 };
const TILE_IDLE_MS = 1000;

/** Returns a function that resolves once the page has stopped loading tiles. */
function watchTileRequests({ page }) {
  const openRequests = new Set();
  let lastEventMs = 0;
  const createListener = method => request => {
    if (request.url().includes('/getMapTile/')) {
      openRequests[method](request);
      lastEventMs = Date.now();
    }
  };
  page.on('request', createListener('add'));
  page.on('requestfinished', createListener('delete'));
  page.on('requestfailed', createListener('delete'));

  return function waitForTiles() {
    lastEventMs = Date.now();
    return waitUntil(
      () => openRequests.size === 0 && Date.now() - lastEventMs > TILE_IDLE_MS,
    );
  };
}

async function signInToTruck({ phone, capture }, missionFields) {
  const { driver, missions } = await createDriverDay({
    missions: missionFields,
    driver: TRUCK,
  });
  const waitForTiles = watchTileRequests(phone);
  await phone.signIn(driver);

  async function captureMap(stateName) {
    await waitForTiles();
    await capture(`navigation-${stateName}`);
  }
  return { missions, waitForTiles, captureMap };
}

async function startGuidance(phone, mission) {
  const [track] = await Promise.all([
    waitForTrack(phone, mission),
    openNavigation(phone, mission),
  ]);
  return track;
}

export async function captureGuidance({ phone, capture }) {
  const { t, page } = phone;
  const { missions, captureMap } = await signInToTruck({ phone, capture }, [
    { sequence: 6, slotIndex: 0, ...getTownAddress(2) },
  ]);
  const track = await startGuidance(phone, missions[0]);
  await waitForFirstTurn(phone, track);
  await driveAlong(phone, track, { endM: 150 });
  await captureMap('guidance');

  await phone.pressButton(t('guidance.turns'));
  await captureMap('turn-list');
  await phone.pressButton(t('guidance.backToMap'));

  await phone.pressButton(t('guidance.mute'));
  await phone.pressButton(t('guidance.overview'));
  await captureMap('overview');
  await phone.pressButton(t('guidance.unmute'));
  await phone.pressButton(t('guidance.follow'));

  await phone.setControls({ gpsSignal: 'lost' });
  await phone.showsText(t('guidance.signalLost.title'));
  await captureMap('signal-lost');
  await phone.setControls({ gpsSignal: 'good' });

  await moveVehicle(
    phone,
    getTrackPosition(track, track.maneuvers[2].offsetM - 120),
  );
  await captureMap('roundabout');

  // The request gets no answer.
  await page.route(/computeRoutes/, () => {});
  await moveVehicle(phone, { ...getTownAddress(3), headingDeg: 10 });
  await phone.showsText(t('guidance.recalculating.title'));
  await captureMap('recalculating');

  await moveVehicle(phone, getTrackPosition(track, track.lengthM - 24));
  await phone.showsText(t('guidance.arrived'));
  await captureMap('arrival');
}

export async function captureOffline({ phone, capture }) {
  const { t } = phone;
  const [track, { missions, waitForTiles, captureMap }] = await Promise.all([
    waitForTrack(phone, getTownAddress(1)),
    signInToTruck({ phone, capture }, [{}, {}]),
  ]);
  await waitForTiles();
  await phone.setControls({ isAirplaneMode: true });

  await openNavigation(phone, missions[0]);
  await phone.showsText(t('guidance.offline.title'));
  await captureMap('no-route');
  await goBack(phone);
  await goBack(phone);

  await moveVehicle(phone, missions[0]);
  await openMission(phone, missions[1]);
  await captureMap('thumbnail');
  await phone.pressButton(t('mission.navigate'));
  await waitForFirstTurn(phone, track);
  await driveAlong(phone, track, { endM: track.lengthM / 2 });
  await captureMap('cached-route');

  await moveVehicle(phone, getTownAddress(3));
  await phone.showsText(t('guidance.offRoute.title'));
  await captureMap('off-cached-route');
  await phone.pressButton(t('guidance.exit'));

  await phone.setControls({ permissions: { location: 'denied' } });
  await phone.pressButton(t('mission.navigate'));
  await phone.showsText(t('guidance.locationDenied.hint'));
  await captureMap('location-denied-cached-route');
  await phone.pressButton(t('guidance.exit'));
  await goBack(phone);

  await openNavigation(phone, missions[0]);
  await phone.showsText(t('guidance.locationDenied.message'));
  await captureMap('location-denied');
}

export async function captureTruckRestriction({ phone, capture }) {
  const { destination } = TOWN_LEGS.endingUnderLowBridge;
  const { missions, captureMap } = await signInToTruck({ phone, capture }, [
    destination,
  ]);
  const track = await startGuidance(phone, missions[0]);
  await waitForFirstTurn(phone, track);
  await captureMap('truck-restriction');
}

export async function captureShortRoute({ phone, capture }) {
  const { destination } = TOWN_LEGS.endingBehindArchway;
  const { missions, captureMap } = await signInToTruck({ phone, capture }, [
    destination,
  ]);
  const track = await startGuidance(phone, missions[0]);
  await phone.showsText(phone.t('guidance.arrival'));
  await moveVehicle(phone, getTrackPosition(track, track.lengthM - 70));
  await captureMap('ends-short');
}
