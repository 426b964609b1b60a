import { getTownAddress } from '../../dev/town/townAddresses';
import { createDriverDay } from '../helpers/emulatorFixtures';
import {
  driveAlong,
  listSpokenSentences,
  moveVehicle,
  openNavigation,
  waitForFirstTurn,
  waitForTrack,
} from './pages/navigationPages';
import { openPhone } from './pages/phone';

/** Starts guidance from the depot to the day's only mission. */
async function startGuidance() {
  const { driver, missions } = await createDriverDay();
  const [mission] = missions;
  const phone = await openPhone();
  await phone.signIn(driver);
  const [track] = await Promise.all([
    waitForTrack(phone, mission),
    openNavigation(phone, mission),
  ]);
  await waitForFirstTurn(phone, track);
  return { phone, mission, track };
}

test('a vehicle that goes offline halfway still gets each turn', async () => {
  const { phone, track } = await startGuidance();
  const halfwayM = track.lengthM / 2;
  const turns = track.maneuvers.slice(1, -1);

  const onlineTitles = await driveAlong(phone, track, { endM: halfwayM });
  await phone.setControls({ isAirplaneMode: true });
  await phone.page.context().setOffline(true);
  const offlineTitles = await driveAlong(phone, track, { startM: halfwayM });

  expect(turns.at(-1).offsetM).toBeGreaterThan(halfwayM);
  expect([...onlineTitles, ...offlineTitles].map(title => `${title}.`)).toEqual(
    expect.arrayContaining(turns.map(turn => turn.instruction)),
  );
  expect(await listSpokenSentences(phone)).toEqual(
    expect.arrayContaining(turns.map(turn => turn.spokenInstruction)),
  );
  expect(await phone.showsText('You have arrived')).toBe(true);
});

test('a vehicle that leaves the route gets a new one and arrives by it', async () => {
  const { phone, mission, track } = await startGuidance();
  await driveAlong(phone, track, { endM: 90 });

  const [newTrack] = await Promise.all([
    waitForTrack(phone, mission),
    moveVehicle(phone, getTownAddress(2)),
  ]);
  await waitForFirstTurn(phone, newTrack);
  await driveAlong(phone, newTrack);

  expect(newTrack.route.polyline).not.toBe(track.route.polyline);
  expect(await phone.showsText('You have arrived')).toBe(true);
});

test('spreading two fingers on the map loads more detailed tiles', async () => {
  const { phone } = await startGuidance();
  const devTools = await phone.page.context().newCDPSession(phone.page);
  const sendTouches = (type, spread) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-spread, spread].map((offset, id) => ({
        id,
        x: 195 + offset,
        y: 300,
      })),
    });

  await sendTouches('touchStart', 30);
  for (const spread of [40, 50, 70, 100, 140]) {
    await sendTouches('touchMove', spread);
  }

  await expect(
    phone.page
      .locator('img[src*="/getMapTile/17/"]')
      .first()
      .waitFor({ state: 'attached' }),
  ).resolves.toBeUndefined();
});

test('dragging the map moves it and stops it from following the vehicle', async () => {
  const { phone } = await startGuidance();
  const { mouse } = phone.page;
  const vehicle = phone.page.getByRole('img', { name: 'Your position' });
  const startBox = await vehicle.boundingBox();

  await mouse.move(100, 400);
  await mouse.down();
  await mouse.move(200, 400, { steps: 10 });
  await mouse.up();

  expect((await vehicle.boundingBox()).x).toBeGreaterThan(startBox.x + 60);
  expect(await phone.getButton('Follow my position').isVisible()).toBe(true);
});
