import times from 'lodash/times';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { saveAttachment } from '../../dev/seed/driverWrites';
import { drawPhoto, drawSignature } from '../../dev/seed/proofFiles';
import { getRemoteKey } from '../../functions/src/media/mediaVolume';
import { systemClock } from '../../src/Platform/systemClock';
import { createFakeFleet } from '../fakes/fakeFleet';
import {
  createDriverDay,
  createManager,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';
import { createFleet, waitForFleetTotal } from '../helpers/fleetFixtures';
import {
  getCounter,
  getDriverRows,
  openDriverMissions,
  openMissionReview,
} from './pages/fleetPages';
import { listMissionCards } from './pages/missionPages';
import { openPhone } from './pages/phone';

test('acceptance 10: a mission in progress whose slot ended 10 minutes ago counts in delayed', async () => {
  const { employer, missions } = await createDriverDay({
    missions: [
      {
        status: 'in_progress',
        slotIndex: -3,
        slotEnd: Date.now() - 10 * 60_000,
      },
      { status: 'in_progress' },
    ],
  });
  await waitForFleetTotal(employer, 2);
  const phone = await openPhone();

  await phone.signIn(await createManager(employer));
  await phone.showsText('1 late');

  expect(await getCounter(phone, 'delayed').innerText()).toBe('1\nDelayed');
  await getCounter(phone, 'delayed').click();
  await phone.showsText('Late');
  expect(await listMissionCards(phone)).toEqual([
    expect.stringContaining(missions[0].customerName),
  ]);
});

test('the review shows a signature from the server with the name of its signer', async () => {
  const { manager, drivers } = await createFleet([
    { route: { missionCount: 1 } },
  ]);
  const [{ user: driver, missions }] = drivers;
  await saveAttachment(missions[0], {
    kind: 'signature',
    ...drawSignature('Camille Roy'),
  });
  const phone = await openPhone();
  await phone.signIn(manager);
  const download = phone.page.waitForResponse(/downloadMedia/);

  await openMissionReview(phone, { driver, mission: missions[0] });

  expect(await phone.showsText(/Camille Roy/)).toBe(true);
  expect((await download).headers()['content-type']).toBe('image/png');
});

test('the open viewer shows a photo once its upload ends', async () => {
  const { manager, drivers } = await createFleet([
    { route: { missionCount: 1 } },
  ]);
  const [{ user: driver, missions }] = drivers;
  await saveAttachment(missions[0], {
    kind: 'photo',
    content: drawPhoto(1),
    remoteKey: null,
  });
  const [photo] = await listDriverDocuments('attachments', driver);
  const phone = await openPhone();
  await phone.signIn(manager);
  await openMissionReview(phone, { driver, mission: missions[0] });
  await phone.pressButton(/^Photo 1,/);
  await phone.showsText(/Still on its way/);
  const download = phone.page.waitForResponse(/downloadMedia/);

  await connectAdminApp()
    .firestore.doc(`attachments/${photo.id}`)
    .update({ remoteKey: getRemoteKey(photo) });

  expect((await download).headers()['content-type']).toBe('image/jpeg');
});

test('a driver shown on the map has pins that open their missions', async () => {
  const { manager, drivers } = await createFleet([
    { route: { missionCount: 2 }, position: {} },
  ]);
  const phone = await openPhone();
  await phone.signIn(manager);
  await openDriverMissions(phone, drivers[0].user);
  await phone.pressButton('Show on map');
  await phone.getButton('See missions').waitFor();

  await phone.pressButton(/^Mission 2,/);

  expect(await phone.showsText(drivers[0].missions[1].address)).toBe(true);
});

test('the board renders only the rows near the viewport with 500 drivers', async () => {
  const { manager } = await createFleet([]);
  const { fleetAPI } = createFakeFleet({
    clock: systemClock,
    drivers: times(500, () => ({ missions: [{}] })),
  });
  const phone = await openPhone();
  await phone.page.route(/getFleetSummary/, async route =>
    route.fulfill({ json: { result: await fleetAPI.fetchSummary() } }),
  );

  await phone.signIn(manager);
  await phone.showsText('500 drivers · 500 missions');
  await getDriverRows(phone).nth(4).waitFor();

  expect(await getDriverRows(phone).count()).toBeLessThan(30);
});
