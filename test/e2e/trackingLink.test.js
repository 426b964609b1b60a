import { updateMission } from '../../dev/seed/consoleWrites';
import { createDriverDay } from '../helpers/emulatorFixtures';
import { getTrackingUrl } from '../helpers/trackingLinkFixtures';
import { waitUntil } from '../helpers/waitUntil';
import { openMission } from './pages/missionPages';
import { openPhone } from './pages/phone';
import { completeMission, openCustomerPage } from './pages/trackingLinkPages';

const REFRESH_INTERVAL_MS = 30_000;

async function openStartedMission() {
  const { driver, missions } = await createDriverDay({
    missions: [{ status: 'in_progress' }, {}],
  });
  const phone = await openPhone();
  await phone.signIn(driver);
  await openMission(phone, missions[0]);
  return { phone, mission: missions[0] };
}

async function findSharedMessage(phone) {
  const events = await phone.listDeviceEvents();
  return events.find(({ type }) => type === 'share')?.detail;
}

async function openTrackingPage() {
  const { missions } = await createDriverDay();
  const page = await openCustomerPage(await openPhone());
  const requestUrls = [];
  const consoleMessages = [];
  page.on('request', request => requestUrls.push(request.url()));
  page.on('console', message => consoleMessages.push(message.text()));
  await page.clock.install();
  await page.goto(getTrackingUrl(missions[0]));
  return { page, mission: missions[0], requestUrls, consoleMessages };
}

test('Send link shares a message with the tracking URL', async () => {
  const { phone, mission } = await openStartedMission();

  await phone.pressButton('Send link');

  expect(await waitUntil(() => findSharedMessage(phone))).toBe(
    `Hello, this is Transports Valmont. You can follow our arrival time here: ${getTrackingUrl(mission)}`,
  );
});

test.each([
  [
    'offline',
    phone => phone.setControls({ isAirplaneMode: true }),
    /needs a connection/,
  ],
  ['on a closed mission', completeMission, /nothing left to track/],
])(
  'Send link explains why it shares nothing %s',
  async (_description, prepareState, expectedText) => {
    const { phone } = await openStartedMission();
    await prepareState(phone);

    await phone.pressButton('Send link');

    expect(await phone.showsText(expectedText)).toBe(true);
    expect(await findSharedMessage(phone)).toBeUndefined();
  },
);

test('the tracking page loads no other resource and respects its own CSP', async () => {
  const { mission, requestUrls, consoleMessages } = await openTrackingPage();

  expect(requestUrls).toEqual([getTrackingUrl(mission)]);
  expect(consoleMessages).toEqual([]);
});

test('the tracking page keeps refreshing itself after a network failure', async () => {
  const { page, mission } = await openTrackingPage();
  await page.context().setOffline(true);
  await Promise.all([
    page.waitForEvent('requestfailed'),
    page.clock.runFor(REFRESH_INTERVAL_MS),
  ]);
  await page.context().setOffline(false);
  await updateMission(mission.id, { status: 'arrived' });

  await page.clock.runFor(REFRESH_INTERVAL_MS);

  await page.getByText('Your visit is planned').waitFor({ state: 'detached' });
  expect(await page.getByRole('heading').innerText()).toBe(
    'Your driver has arrived',
  );
});
