import { createArrivalEstimator } from '../../functions/src/tracking/arrivalEstimator';

const MINUTE_MS = 60_000;
const NOW_MS = Date.parse('2027-01-08T09:00Z');
const UNREACHABLE = { lon: -20 };

/** Every leg takes 10 minutes. */
function createFixture(missionFields) {
  const missions = missionFields.map((fields, index) => ({
    id: `mission-${index}`,
    driverId: 'driver',
    date: '2027-01-08',
    sequence: index + 1,
    status: 'planned',
    slotStart: NOW_MS,
    lat: 48 + index,
    lon: 2,
    ...fields,
  }));
  const computeDurationS = jest.fn(async ({ leg }) =>
    [leg.origin.lon, leg.destination.lon].includes(UNREACHABLE.lon)
      ? null
      : 600,
  );
  const estimateArrivalMs = createArrivalEstimator({
    fetchOpenRoute: async () => ({
      vehicle: { profile: 'car' },
      openMissions: missions,
    }),
    computeDurationS,
  });

  async function getMinutesToArrival(missionIndex, nowMs = NOW_MS) {
    const position = { lat: 47, lon: 2 };
    const arrivalMs = await estimateArrivalMs({
      mission: missions[missionIndex],
      position,
      nowMs,
    });
    return arrivalMs && (arrivalMs - nowMs) / MINUTE_MS;
  }

  return { getMinutesToArrival, computeDurationS };
}

test('gives the driving time for the next stop', async () => {
  expect(await createFixture([{}]).getMinutesToArrival(0)).toBe(10);
});

test('adds the drive and 5 minutes on site for each earlier stop', async () => {
  expect(await createFixture([{}, {}, {}, {}]).getMinutesToArrival(2)).toBe(40);
});

test('orders the stops by sequence', async () => {
  expect(
    await createFixture([{ sequence: 9 }, {}]).getMinutesToArrival(0),
  ).toBe(25);
});

test('waits for the slot of an earlier stop', async () => {
  const { getMinutesToArrival } = createFixture([
    { slotStart: NOW_MS + 60 * MINUTE_MS },
    {},
  ]);

  expect(await getMinutesToArrival(1)).toBe(75);
});

test('finishes a mission started out of sequence first', async () => {
  expect(
    await createFixture([{}, { status: 'arrived' }]).getMinutesToArrival(0),
  ).toBe(15);
});

test('gives no estimate for an unreachable stop', async () => {
  expect(await createFixture([UNREACHABLE]).getMinutesToArrival(0)).toBeNull();
});

test('still estimates the stops after an unreachable one', async () => {
  expect(await createFixture([UNREACHABLE, {}]).getMinutesToArrival(1)).toBe(
    15,
  );
});

test('routes each leg once for simultaneous and repeated views', async () => {
  const { getMinutesToArrival, computeDurationS } = createFixture([{}, {}, {}]);

  await Promise.all([getMinutesToArrival(1), getMinutesToArrival(2)]);
  await getMinutesToArrival(2, NOW_MS + 30_000);

  expect(computeDurationS).toHaveBeenCalledTimes(3);
});

test('routes only the leg from the driver again a minute later', async () => {
  const { getMinutesToArrival, computeDurationS } = createFixture([{}, {}, {}]);
  await getMinutesToArrival(2);
  computeDurationS.mockClear();

  await getMinutesToArrival(2, NOW_MS + MINUTE_MS);

  expect(computeDurationS).toHaveBeenCalledTimes(1);
});

test('does not cache an engine failure', async () => {
  const { getMinutesToArrival, computeDurationS } = createFixture([{}]);
  computeDurationS.mockRejectedValueOnce(new Error('Engine failed'));
  await expect(getMinutesToArrival(0)).rejects.toThrow('Engine failed');

  expect(await getMinutesToArrival(0)).toBe(10);
});
