import { environment } from '../../dev/backend/localEnvironment';
import { NOTE_TEMPLATE } from '../helpers/driverPhone';
import {
  createDriverDay,
  getServerDocument,
} from '../helpers/emulatorFixtures';
import { createFleet } from '../helpers/fleetFixtures';
import { waitUntil } from '../helpers/waitUntil';
import { openDriverMissions } from './pages/fleetPages';
import {
  goBack,
  openMission,
  openTile,
  pressStatuses,
} from './pages/missionPages';
import { openPhone } from './pages/phone';
import { openSignOutSheet, readBrowserStorage } from './pages/privacyPages';
import {
  recordVoiceNote,
  serveBadgePhoto,
  signForDelivery,
  takePhoto,
} from './pages/proofPages';
import { scanItem } from './pages/scannerPages';

const FULL_DAY_TIMEOUT_MS = 180_000;

/** Returns the requested URLs that belong neither to the backend nor to the preview itself. */
function listExternalUrls({ requestedUrls }) {
  const { host, ports, previewUrl } = environment;
  const backendOrigins = [ports.auth, ports.firestore, ports.functions].map(
    port => `http://${host}:${port}`,
  );
  return requestedUrls.filter(
    url => ![previewUrl, ...backendOrigins].includes(new URL(url).origin),
  );
}

function waitForRequests({ requestedUrls }, functionNames) {
  return waitUntil(() =>
    functionNames.every(name => requestedUrls.some(url => url.includes(name))),
  );
}

test('acceptance 9: sign-out warns about 3 pending items, then leaves no mission and no token', async () => {
  const { driver, missions } = await createDriverDay({
    missions: [{ customerName: 'Garage Morel' }],
  });
  const phone = await openPhone();
  const listTraces = async () => {
    const storedText = await readBrowserStorage(phone);
    return ['Garage Morel', 'refreshToken', 'JFIF'].filter(text =>
      storedText.includes(text),
    );
  };
  await phone.signIn(driver);
  await phone.setControls({ isAirplaneMode: true });
  await openMission(phone, missions[0]);
  await pressStatuses(phone, 'arrived', 'in_progress');
  await takePhoto(phone);
  await goBack(phone);

  await openSignOutSheet(phone);
  expect(await phone.showsText('3 items not yet sent will be lost.')).toBe(
    true,
  );
  expect(await listTraces()).toHaveLength(3);

  await phone.pressButton('Sign out anyway');
  await phone.getButton('Sign in').waitFor();
  expect(await listTraces()).toEqual([]);
});

test(
  'a full day of work sends every request to our backend, except one for the badge photo',
  async () => {
    const phone = await openPhone();
    const badgePhotoUrl = await serveBadgePhoto(phone);
    const { driver, missions } = await createDriverDay({
      missions: [
        {
          signatureRequired: true,
          items: [{ code: 'JL-20481-01', label: 'Parcel' }],
        },
      ],
      driver: { badgePhotoUrl },
      formTemplate: NOTE_TEMPLATE,
    });
    const { t } = phone;

    await phone.signIn(driver);
    await openMission(phone, missions[0]);
    await phone.pressButton(t('trackingLink.send'));
    await phone.pressButton(t('mission.navigate'));
    await phone.page.getByTestId('guidance-instruction').waitFor();
    await pressStatuses(phone, 'arrived', 'in_progress');
    await openTile(phone, 'scan');
    await scanItem(phone, missions[0].items[0]);
    await phone.pressButton(t('common.done'));
    await takePhoto(phone);
    await recordVoiceNote(phone);
    await openTile(phone, 'form');
    await phone.getField('Note').fill('Done');
    await phone.pressButton(t('form.submit'));
    await signForDelivery(phone, { signerName: 'Paul Morel' });
    await pressStatuses(phone, 'completed');
    await phone.pressButton(t('mission.backToToday'));
    await phone.showsText(t('summary.allSent'), { timeout: 60_000 });
    await phone.openTab('Badge');
    await waitUntil(
      async () =>
        (await getServerDocument('driverPositions', driver.id))
          ?.trackingState === 'finished',
    );
    await waitForRequests(phone, [
      'computeRoutes',
      'getMapTile',
      'uploadMedia',
    ]);

    expect(listExternalUrls(phone)).toEqual([badgePhotoUrl]);
  },
  FULL_DAY_TIMEOUT_MS,
);

test('a manager’s board, map and review send every request to our backend', async () => {
  const { manager, drivers } = await createFleet([
    { route: { missionCount: 2 }, position: {} },
  ]);
  const phone = await openPhone();

  await phone.signIn(manager);
  await openDriverMissions(phone, drivers[0].user);
  await phone.pressButton('Show on map');
  await waitForRequests(phone, ['getFleetSummary', 'getMapTile']);
  await phone.pressButton(/^Mission 2,/);
  await phone.showsText(phone.t('fleet.review.assignedDriver'));

  expect(listExternalUrls(phone)).toEqual([]);
});
