import { decode } from '@googlemaps/polyline-codec';
import { getDistance, getPathLength } from 'geolib';
import sumBy from 'lodash/sumBy';
import { DEPOT, getTownAddress } from '../../dev/town/townAddresses';
import { MAX_ROUTE_LEG_COUNT } from '../../src/Domain/limits';
import { createFakeRouter } from '../fakes/fakeRouter';
import { createDriverRouter } from '../helpers/routingFixtures';

const LEG = { origin: DEPOT, destination: getTownAddress(0) };
const LEG_TO_OCEAN = { origin: DEPOT, destination: { lat: 45, lon: -20 } };

describe.each([
  ['fake Router', createFakeRouter],
  ['Router on Valhalla', createDriverRouter],
])('%s', (_name, createRouter) => {
  async function computeRoutes(legs, language = 'en') {
    const router = await createRouter();
    return router.computeRoutes({ legs, language });
  }

  async function computeRoute(language) {
    const [{ route }] = await computeRoutes([LEG], language);
    const points = decode(route.polyline, 6).map(([lat, lon]) => ({
      lat,
      lon,
    }));
    return { route, points };
  }

  test('returns the documented fields', async () => {
    const { route } = await computeRoute();

    expect({ ...route, maneuvers: route.maneuvers.slice(0, 1) }).toEqual({
      polyline: expect.any(String),
      distanceM: expect.any(Number),
      durationS: expect.any(Number),
      destinationGapM: expect.any(Number),
      vehicle: { profile: 'car', heightM: null, weightT: null },
      restrictions: [],
      maneuvers: [
        {
          type: 'depart',
          instruction: expect.any(String),
          spokenAlert: null,
          spokenInstruction: expect.any(String),
          shapeIndex: 0,
          distanceM: expect.any(Number),
          durationS: expect.any(Number),
        },
      ],
    });
  });

  test('draws a polyline from the origin to the destination', async () => {
    const { points } = await computeRoute();

    expect(getDistance(points[0], LEG.origin)).toBeLessThan(15);
    expect(getDistance(points.at(-1), LEG.destination)).toBeLessThan(15);
  });

  test('gives distances in metres that match the polyline', async () => {
    const { route, points } = await computeRoute();

    const lengthM = getPathLength(points);
    expect(route.distanceM / lengthM).toBeCloseTo(1, 1);
    expect(sumBy(route.maneuvers, 'distanceM') / lengthM).toBeCloseTo(1, 1);
  });

  test('arrives at the last point of the polyline', async () => {
    const { route, points } = await computeRoute();

    expect(route.maneuvers.at(-1)).toMatchObject({
      type: 'arrive',
      shapeIndex: points.length - 1,
      distanceM: 0,
    });
  });

  test.each([
    ['en', /^Turn (left|right) onto Rue Molière\.$/],
    ['fr', /^Tournez à (gauche|droite) dans Rue Molière\.$/],
  ])('writes instructions in %s', async (language, expectedPattern) => {
    const { route } = await computeRoute(language);

    expect(route.maneuvers.at(-2).instruction).toMatch(expectedPattern);
  });

  test('fails an unreachable leg alone', async () => {
    expect(await computeRoutes([LEG, LEG_TO_OCEAN, LEG])).toEqual([
      { route: expect.any(Object) },
      { errorCode: 'noRoute' },
      { route: expect.any(Object) },
    ]);
  });

  test('refuses more than MAX_ROUTE_LEG_COUNT legs', async () => {
    const legs = Array(MAX_ROUTE_LEG_COUNT + 1).fill(LEG);

    await expect(computeRoutes(legs)).rejects.toMatchObject({
      code: 'refused',
    });
  });
});
