import { buildFleetSummary } from '../../src/Domain/fleetSummary';
import { createFakeFleet } from '../fakes/fakeFleet';
import { createManualClock } from '../fakes/manualClock';

const clock = createManualClock();
const NOW_MS = clock.now();
const MINUTE_MS = 60_000;
const YESTERDAY_MS = NOW_MS - 24 * 60 * MINUTE_MS;
const LATE = { slotEnd: NOW_MS - 10 * MINUTE_MS };

function summarizeDrivers(drivers) {
  return buildFleetSummary({
    ...createFakeFleet({ clock, drivers }),
    timeZone: 'Europe/Paris',
    nowMs: NOW_MS,
  });
}

function summarizeDriver(driver) {
  return summarizeDrivers([{ missions: [{}], ...driver }]).drivers[0];
}

test('counts each status, with arrived and in progress as ongoing', () => {
  const statuses = [
    'planned',
    'arrived',
    'in_progress',
    'completed',
    'partial',
    'failed',
  ];

  const { counts } = summarizeDrivers(
    statuses.map(status => ({ missions: [{ status }] })),
  );

  expect(counts).toEqual({
    total: 6,
    planned: 1,
    ongoing: 2,
    completed: 1,
    partial: 1,
    failed: 1,
    delayed: 0,
  });
});

test.each([
  ['planned', 1],
  ['in_progress', 1],
  ['completed', 0],
  ['failed', 0],
])(
  'a mission that is %s past its slot adds %i to delayed',
  (status, expectedCount) => {
    const { counts } = summarizeDriver({ missions: [{ ...LATE, status }] });

    expect(counts.delayed).toBe(expectedCount);
  },
);

test.each([
  ['live', 'a recent fix', { position: {} }],
  [
    'stale',
    'a fix of 24 minutes ago',
    { position: { at: NOW_MS - 24 * MINUTE_MS } },
  ],
  [
    'stale',
    'an old fix from a phone whose clock is ahead',
    {
      position: { at: NOW_MS + MINUTE_MS, receivedAt: NOW_MS - 24 * MINUTE_MS },
    },
  ],
  [
    'paused',
    'a long pause',
    { position: { trackingState: 'paused', at: NOW_MS - 50 * MINUTE_MS } },
  ],
  ['off', 'tracking off', { position: { trackingState: 'off' } }],
  [
    'off',
    'a mission added after the last one',
    { position: { trackingState: 'finished' } },
  ],
  [
    'finished',
    'every mission closed',
    { missions: [{ status: 'failed' }], position: {} },
  ],
  [
    'noPosition',
    'tracking on and no fix yet',
    { position: { lat: null, lon: null } },
  ],
  [
    'noPosition',
    'work started and no report',
    { missions: [{ status: 'arrived' }] },
  ],
  ['notStarted', 'no report', {}],
  [
    'notStarted',
    'only a fix of yesterday',
    { position: { at: YESTERDAY_MS, receivedAt: YESTERDAY_MS } },
  ],
  ['noMissions', 'no mission', { missions: [], position: {} }],
])('a driver is %s with %s', (expectedActivity, _description, driver) => {
  expect(summarizeDriver(driver).activity).toBe(expectedActivity);
});

test('gives no coordinates for a driver whose day is finished', () => {
  const driver = summarizeDriver({
    missions: [{ status: 'completed' }],
    position: {},
  });

  expect(driver.coordinates).toBeNull();
});

test('lists late drivers first, then silent ones, and finished ones last', () => {
  const { drivers } = summarizeDrivers([
    { displayName: 'Finished', missions: [{ status: 'completed' }] },
    { displayName: 'Live', missions: [{}], position: {} },
    { displayName: 'One late', missions: [LATE], position: {} },
    { displayName: 'Silent', missions: [{}], position: { at: 0 } },
    { displayName: 'Two late', missions: [LATE, LATE], position: {} },
  ]);

  expect(drivers.map(driver => driver.displayName)).toEqual([
    'Two late',
    'One late',
    'Silent',
    'Live',
    'Finished',
  ]);
});

test('lists a disabled driver only while missions are assigned to them', () => {
  const { drivers } = summarizeDrivers([
    { displayName: 'Assigned', disabled: true, missions: [{}] },
    { displayName: 'Departed', disabled: true },
  ]);

  expect(drivers).toMatchObject([{ displayName: 'Assigned' }]);
});
