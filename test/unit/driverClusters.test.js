import { indexDriverClusters } from '../../src/Domain/driverClusters';

const buildDriver = (id, lon) => ({ id, coordinates: { lat: 47.2, lon } });

// About 150 m apart.
const NEIGHBOURS = [buildDriver('west', 2.3), buildDriver('east', 2.302)];

test('groups drivers whose pins would overlap', () => {
  const distantDriver = buildDriver('distant', 3);

  const clusters = indexDriverClusters([...NEIGHBOURS, distantDriver])(12);

  expect(clusters.map(cluster => cluster.drivers)).toEqual([
    NEIGHBOURS,
    [distantDriver],
  ]);
});

test('separates a group at its split zoom', () => {
  const listClusters = indexDriverClusters(NEIGHBOURS);

  const [{ splitZoom }] = listClusters(12);

  expect(listClusters(splitZoom - 1)).toHaveLength(1);
  expect(listClusters(splitZoom)).toHaveLength(2);
});

test('gives no split zoom to drivers at the same position', () => {
  const drivers = [buildDriver('first', 2.3), buildDriver('second', 2.3)];

  expect(indexDriverClusters(drivers)(12)).toMatchObject([{ splitZoom: null }]);
});
