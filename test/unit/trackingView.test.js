import { renderPage } from '../../functions/src/tracking/page/renderPage';
import {
  createTrackingView,
  isLinkExpired,
} from '../../functions/src/tracking/trackingView';

const timeZone = 'Europe/Paris';

function parseParisTime(time) {
  return Date.parse(`2027-07-01T${time}+02:00`);
}

/** The view of a mission whose slot is 10:00 to 11:00. */
function createView({ status = 'planned', now = '09:00', arrival }) {
  const mission = {
    status,
    slotStart: parseParisTime('10:00'),
    slotEnd: parseParisTime('11:00'),
  };
  const arrivalMs = arrival ? parseParisTime(arrival) : null;
  return createTrackingView(mission, {
    arrivalMs,
    timeZone,
    nowMs: parseParisTime(now),
  });
}

test.each([
  ['2027-10-31T22:59:59.999Z', false],
  ['2027-10-31T23:00Z', true],
])(
  'at %s, expiry of a link for the 25-hour 31 October is %s',
  (time, expected) => {
    expect(
      isLinkExpired(
        { date: '2027-10-31' },
        { timeZone, nowMs: Date.parse(time) },
      ),
    ).toBe(expected);
  },
);

test.each([
  ['is never before the slot', { arrival: '09:10' }, '10:00'],
  ['is rounded up to 5 minutes', { arrival: '10:21' }, '10:25'],
  ['is never in the past', { arrival: '10:20', now: '10:20:30' }, '10:25'],
])('the ETA %s', (_description, viewOptions, expectedTime) => {
  expect(createView(viewOptions).etaMs).toBe(parseParisTime(expectedTime));
});

test.each([
  [{ arrival: '11:00' }, false],
  [{ arrival: '11:01' }, true],
  [{ now: '11:01' }, true],
])('with %j, the late notice is %s', (viewOptions, expected) => {
  expect(
    renderPage(createView(viewOptions), 'en').includes('later than planned'),
  ).toBe(expected);
});

test.each([
  ['planned', 'Your visit is planned'],
  ['arrived', 'Your driver has arrived'],
  ['in_progress', 'Your driver has arrived'],
  ['completed', 'Your visit is complete'],
  ['partial', 'Your visit is partly complete'],
  ['failed', 'Your visit could not be completed'],
])('titles status=%s "%s"', (status, expectedTitle) => {
  expect(renderPage(createView({ status }), 'en')).toContain(
    `<h1>${expectedTitle}</h1>`,
  );
});

test("writes the slot in the employer's time zone", () => {
  expect(renderPage(createView({}), 'en')).toContain('10:00–11:00');
});

test('writes the date in French', () => {
  expect(renderPage(createView({}), 'fr')).toContain('Jeudi 1er juillet');
});

test.each([
  ['unavailable', true],
  ['expired', false],
])('refresh of the %s page is %s', (state, expected) => {
  expect(/<main[^>]+data-refreshes/.test(renderPage({ state }, 'en'))).toBe(
    expected,
  );
});
