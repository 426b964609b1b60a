import { createDriverDay, createManager } from '../helpers/emulatorFixtures';
import { waitForFleetTotal } from '../helpers/fleetFixtures';
import { openMissionReview } from './pages/fleetPages';
import {
  goBack,
  openMission,
  openTile,
  pressStatuses,
} from './pages/missionPages';
import { openPhone } from './pages/phone';
import { signForDelivery, takePhoto } from './pages/proofPages';
import { scanItem } from './pages/scannerPages';

const ITEMS = [
  { code: 'JL-20481-01', label: 'Parcel' },
  { code: '3760123450027', label: 'Cool box' },
];

async function completeMissionOffline() {
  const day = await createDriverDay({
    missions: [{ items: ITEMS, signatureRequired: true }, {}],
  });
  const phone = await openPhone();
  await phone.signIn(day.driver);
  await phone.setControls({ isAirplaneMode: true });

  await openMission(phone, day.missions[0]);
  await pressStatuses(phone, 'arrived', 'in_progress');
  await openTile(phone, 'scan');
  for (const item of ITEMS) {
    await scanItem(phone, item);
  }
  await phone.pressButton('Done');
  await takePhoto(phone);
  await signForDelivery(phone, { signerName: 'Claire Fontaine' });
  await pressStatuses(phone, 'completed');
  await phone.showsText('Next: mission 2');
  return { ...day, phone };
}

/** Waits until the image with this label has loaded, and returns its width in pixels. */
function getImageWidth({ page }, label) {
  const image = page.getByAltText(label).first();
  return image.evaluate(element =>
    element.decode().then(() => element.naturalWidth),
  );
}

test('acceptance 2: a mission completed offline shows as completed, with its actions pending', async () => {
  const { phone } = await completeMissionOffline();

  expect(await phone.showsText('Completed')).toBe(true);
  await goBack(phone);
  expect(await phone.showsText('Offline · 7 pending')).toBe(true);
});

test('acceptance 3: after reconnecting, nothing is pending and the manager sees the photo and signature', async () => {
  const { phone, employer, driver, missions } = await completeMissionOffline();
  await goBack(phone);

  await phone.setControls({ isAirplaneMode: false });

  expect(await phone.showsText('Synced', { timeout: 60_000 })).toBe(true);
  await waitForFleetTotal(employer, missions.length);
  const managerPhone = await openPhone();
  await managerPhone.signIn(await createManager(employer));
  await openMissionReview(managerPhone, { driver, mission: missions[0] });
  expect(await getImageWidth(managerPhone, /^Photo/)).toBeGreaterThan(0);
  expect(await getImageWidth(managerPhone, /Claire Fontaine/)).toBeGreaterThan(
    0,
  );
});
