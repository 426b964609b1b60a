import { updateMission } from '../../dev/seed/consoleWrites';
import { addDays } from '../../src/Domain/workDay';
import { getZonedTime } from '../../src/Domain/zonedTime';
import {
  createDriverDay,
  createUser,
  getServerDocument,
} from '../helpers/emulatorFixtures';
import { createAuthenticatedServices } from '../helpers/routingFixtures';
import {
  getTrackingUrl,
  saveDriverPosition,
} from '../helpers/trackingLinkFixtures';
import { waitUntil } from '../helpers/waitUntil';

const PAST_DATE = '2025-01-06';

async function fetchPage(mission, acceptLanguage = 'en-GB') {
  const response = await fetch(getTrackingUrl(mission), {
    headers: { 'Accept-Language': acceptLanguage },
  });
  return { status: response.status, html: await response.text() };
}

async function fetchUrlAs(driver, mission) {
  const { trackingLinkAPI } = await createAuthenticatedServices(driver);
  return trackingLinkAPI.fetchTrackingUrl(mission.id);
}

function waitForToken(mission) {
  return waitUntil(
    async () => (await getServerDocument('missions', mission.id)).trackingToken,
  );
}

describe('token', () => {
  test('is created, 128 bits long, for each mission that has none', async () => {
    const { missions } = await createDriverDay({
      missions: [{ trackingToken: null }, { trackingToken: '' }],
    });

    const tokens = await Promise.all(missions.map(waitForToken));

    expect(tokens).toEqual(
      Array(2).fill(expect.stringMatching(/^[0-9a-f]{32}$/)),
    );
    expect(tokens[0]).not.toBe(tokens[1]);
  });

  test('is created on request when the console has removed it', async () => {
    const { driver, missions } = await createDriverDay();
    await updateMission(missions[0].id, { trackingToken: null });

    const response = await fetch(await fetchUrlAs(driver, missions[0]));

    expect(response.status).toBe(200);
  });
});

describe('link', () => {
  test('carries the token that the console supplied', async () => {
    const { driver, missions } = await createDriverDay();

    expect(await fetchUrlAs(driver, missions[0])).toBe(
      getTrackingUrl(missions[0]),
    );
  });

  test.each([
    [{ status: 'completed' }, 'trackingLinkClosed'],
    [{ deleted: true }, 'trackingLinkRemoved'],
    [{ date: PAST_DATE, status: 'arrived' }, 'trackingLinkExpired'],
  ])('is refused for a mission with %j', async (missionFields, code) => {
    const { driver, missions } = await createDriverDay({
      missions: [missionFields],
    });

    await expect(fetchUrlAs(driver, missions[0])).rejects.toMatchObject({
      code,
    });
  });

  test('is refused to another driver', async () => {
    const { employer, missions } = await createDriverDay();

    await expect(
      fetchUrlAs(await createUser(employer), missions[0]),
    ).rejects.toMatchObject({
      code: 'trackingLinkRemoved',
    });
  });
});

describe('page', () => {
  test('shows an ETA that counts the open stops before this one', async () => {
    const { employer, driver, missions } = await createDriverDay({
      missions: [
        { slotIndex: 9, status: 'completed' },
        { slotIndex: 9, deleted: true },
        { slotIndex: 4, customerIndex: 0 },
        { slotIndex: 3, customerIndex: 1 },
      ],
    });
    await saveDriverPosition(driver);

    const { html } = await fetchPage(missions[3]);

    // The previous stop starts with its slot and lasts 5 minutes; the short drive rounds up to 5.
    const expectedEta = getZonedTime(
      missions[2].slotStart,
      employer.timeZone,
    ).add(10, 'minutes');
    expect(html).toMatch(
      new RegExp(`Estimated arrival <.+>${expectedEta.format('HH:mm')}<`),
    );
  });

  test('shows the time slot when the driver has no position', async () => {
    const { missions } = await createDriverDay();

    expect((await fetchPage(missions[0])).html).toContain('Time slot');
  });

  test.each([
    ['old', { ageMs: 6 * 60_000 }],
    ['inaccurate', { accuracyM: 2000 }],
    ['paused', { trackingState: 'paused' }],
    ['not known yet', { lat: null, lon: null, accuracyM: null }],
    ['outside the routing data', { lat: 43.3, lon: 5.4 }],
  ])(
    'shows the time slot when the position is %s',
    async (_description, positionFields) => {
      const { driver, missions } = await createDriverDay();
      await saveDriverPosition(driver, positionFields);

      expect((await fetchPage(missions[0])).html).toContain('Time slot');
    },
  );

  test('shows the time slot when the truck profile is incomplete', async () => {
    const { driver, missions } = await createDriverDay({
      driver: { vehicleProfile: 'truck' },
    });
    await saveDriverPosition(driver);

    expect((await fetchPage(missions[0])).html).toContain('Time slot');
  });

  test('shows the time slot of a mission planned for tomorrow', async () => {
    const { driver, missions } = await createDriverDay();
    await saveDriverPosition(driver);
    await updateMission(missions[0].id, { date: addDays(missions[0].date, 1) });

    expect((await fetchPage(missions[0])).html).toContain('Time slot');
  });

  test.each(['planned', 'in_progress', 'failed'])(
    'reveals no personal data for status=%s',
    async status => {
      const { employer, driver, missions } = await createDriverDay({
        missions: [{ status, statusReason: 'Customer absent' }],
      });
      await saveDriverPosition(driver, { lat: 47.200012, lon: 2.300034 });
      const { id, customerName, customerPhone, address, lat, statusReason } =
        missions[0];

      const page = await fetchPage(missions[0]);

      const missionValues = [
        id,
        customerName,
        customerPhone,
        address,
        lat,
        statusReason,
      ];
      const driverValues = [
        driver.id,
        driver.displayName,
        employer.name,
        47.200012,
      ];
      expect(page.status).toBe(200);
      expect(
        [...missionValues, ...driverValues].filter(value =>
          page.html.includes(value),
        ),
      ).toEqual([]);
    },
  );

  test('is identical for unknown, empty, deleted and expired tokens', async () => {
    const { missions } = await createDriverDay({
      missions: [{ deleted: true }, { date: PAST_DATE }],
    });

    const unknownPage = await fetchPage({ trackingToken: 'unknown' });

    expect(unknownPage).toEqual({
      status: 404,
      html: expect.stringContaining('This link is no longer active'),
    });
    expect(await fetchPage({ trackingToken: '' })).toEqual(unknownPage);
    expect(await fetchPage(missions[0])).toEqual(unknownPage);
    expect(await fetchPage(missions[1])).toEqual(unknownPage);
  });

  test.each([
    ['fr-FR,fr;q=0.9,en;q=0.8', 'fr'],
    ['en-US,fr;q=0.5', 'en'],
    ['de-DE', 'en'],
  ])(
    'answers Accept-Language %s in %s',
    async (acceptLanguage, expectedLanguage) => {
      const { html } = await fetchPage(
        { trackingToken: 'unknown' },
        acceptLanguage,
      );

      expect(html).toContain(`<html lang="${expectedLanguage}">`);
    },
  );

  test('sends the privacy headers and no cookie', async () => {
    const { missions } = await createDriverDay();

    const { headers } = await fetch(getTrackingUrl(missions[0]));

    expect(headers.has('set-cookie')).toBe(false);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(/^default-src 'none';/),
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });
});
