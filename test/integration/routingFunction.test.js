import { httpsCallable } from 'firebase/functions';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { DEPOT, getTownAddress } from '../../dev/town/townAddresses';
import { TOWN_LEGS } from '../../dev/town/townLegs';
import { MAX_ROUTE_LEG_COUNT } from '../../src/Domain/limits';
import { createEmulatorServices } from '../helpers/emulatorApp';
import { createDriverRouter } from '../helpers/routingFixtures';

const CAR = { vehicleProfile: 'car' };
const TRUCK = { vehicleProfile: 'truck', truckHeightM: 3.8, truckWeightT: 12 };
const TRUCK_AT_LIMITS = { ...TRUCK, truckHeightM: 3.2, truckWeightT: 7.5 };
const LEG_TO_COUNTRYSIDE = {
  origin: DEPOT,
  destination: { lat: 47.25, lon: 2.36 },
};

async function computeLeg(leg, driverFields, language = 'en') {
  const router = await createDriverRouter(driverFields);
  const [result] = await router.computeRoutes({ legs: [leg], language });
  return result;
}

describe.each([
  ['the 3.2 m bridge', TOWN_LEGS.underLowBridge, { truckHeightM: 3.3 }],
  ['the 7.5 t limit', TOWN_LEGS.overWeightLimit, { truckWeightT: 7.6 }],
])('%s', (_name, leg, excess) => {
  test.each([
    ['a car', CAR],
    ['a truck at the limit', TRUCK_AT_LIMITS],
  ])('is on the route of %s', async (_vehicleName, vehicleFields) => {
    const { route } = await computeLeg(leg, vehicleFields);

    expect(route.distanceM).toBeLessThan(300);
  });

  test('is avoided by a truck over the limit', async () => {
    const { route } = await computeLeg(leg, { ...TRUCK_AT_LIMITS, ...excess });

    expect(route.distanceM).toBeGreaterThan(1000);
  });
});

test('reports a height limit on the last street', async () => {
  const { route } = await computeLeg(TOWN_LEGS.endingUnderLowBridge, TRUCK);

  expect(route.restrictions).toEqual([
    { position: 'destination', type: 'height', limit: 3.2 },
  ]);
});

test('reports a weight limit on the first street', async () => {
  const { route } = await computeLeg(TOWN_LEGS.startingOnWeightLimit, TRUCK);

  expect(route.restrictions).toEqual([
    { position: 'origin', type: 'weight', limit: 7.5 },
  ]);
});

test('keeps each limit with its own leg after an unreachable one', async () => {
  const router = await createDriverRouter(TRUCK);
  const legs = [
    LEG_TO_COUNTRYSIDE,
    TOWN_LEGS.endingUnderLowBridge,
    TOWN_LEGS.throughRoundabout,
  ];

  expect(await router.computeRoutes({ legs, language: 'en' })).toMatchObject([
    { errorCode: 'noRoute' },
    { route: { restrictions: [{ limit: 3.2 }] } },
    { route: { restrictions: [] } },
  ]);
});

test('reports no limit that the truck respects', async () => {
  const { route } = await computeLeg(
    TOWN_LEGS.endingUnderLowBridge,
    TRUCK_AT_LIMITS,
  );

  expect(route.restrictions).toEqual([]);
});

test('stops a truck before an archway and gives the remaining distance', async () => {
  const { route } = await computeLeg(TOWN_LEGS.endingBehindArchway, TRUCK);

  expect(route.destinationGapM).toBeGreaterThan(100);
  expect(route.restrictions).toEqual([]);
});

test('gives the remaining distance to an address away from any road', async () => {
  const { route } = await computeLeg(TOWN_LEGS.endingInField, CAR);

  expect(route.destinationGapM).toBeCloseTo(200, -2);
});

test('finds no route to an address kilometres from any road', async () => {
  expect(await computeLeg(LEG_TO_COUNTRYSIDE, TRUCK)).toEqual({
    errorCode: 'noRoute',
  });
});

test('goes round the block rather than against a one-way street', async () => {
  const { route } = await computeLeg(TOWN_LEGS.againstOneWay, CAR);

  expect(route.maneuvers.map(({ type }) => type)).toEqual([
    'depart',
    'right',
    'right',
    'right',
    'right',
    'arrive',
  ]);
});

test('counts roundabout exits for right-hand traffic, in correct French', async () => {
  const { route } = await computeLeg(TOWN_LEGS.throughRoundabout, CAR, 'fr');

  const firstExit = expect.stringContaining('la 1re sortie');
  expect(route.maneuvers[1]).toMatchObject({
    type: 'roundabout',
    instruction: firstExit,
    spokenAlert: firstExit,
    spokenInstruction: firstExit,
  });
});

test.each([
  [180, 'Drive south'],
  [359.8, 'Drive north'],
])('departs along headingDeg=%d', async (headingDeg, expectedInstruction) => {
  const { origin, destination } = TOWN_LEGS.throughRoundabout;

  const { route } = await computeLeg(
    { origin: { ...origin, headingDeg }, destination },
    CAR,
  );

  expect(route.maneuvers[0].instruction).toContain(expectedInstruction);
});

test('gives no route to a truck whose height is missing', async () => {
  const request = computeLeg(TOWN_LEGS.underLowBridge, {
    ...TRUCK,
    truckHeightM: null,
  });

  await expect(request).rejects.toMatchObject({ code: 'truckProfileInvalid' });
});

test('refuses a latitude out of range', async () => {
  const leg = { ...TOWN_LEGS.endingInField, destination: { lat: 91, lon: 2 } };

  await expect(computeLeg(leg, CAR)).rejects.toMatchObject({ code: 'refused' });
});

test('refuses a signed-out caller', async () => {
  const { firebase } = await createEmulatorServices();
  const computeRoutes = httpsCallable(firebase.functions, 'computeRoutes');

  await expect(
    computeRoutes({ legs: [TOWN_LEGS.underLowBridge], language: 'en' }),
  ).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test('reaches each of the 300 town addresses from the previous one', async () => {
  const router = await createDriverRouter(CAR);
  const allLegs = range(300).map(index => ({
    origin: getTownAddress(index),
    destination: getTownAddress(index + 1),
  }));

  const results = await Promise.all(
    chunk(allLegs, MAX_ROUTE_LEG_COUNT).map(legs =>
      router.computeRoutes({ legs, language: 'en' }),
    ),
  );

  expect(
    results.flat().filter(({ route }) => route?.destinationGapM < 15),
  ).toHaveLength(300);
});
