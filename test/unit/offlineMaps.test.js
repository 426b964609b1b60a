import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { MAX_TILE_CACHE_BYTES } from '../../src/Controllers/MapTileController';
import { PREFETCH_DELAY_MS } from '../../src/Controllers/Navigation/dayPrefetcher';
import { listMapTiles } from '../../src/Database/mapTilesTable';
import { listLegKeys } from '../../src/Database/routeLegsTable';
import { AppError } from '../../src/Domain/errors';
import { getTileKey, listTilesAlong } from '../../src/Domain/mapTiles';
import { signInOnFakes } from '../helpers/fakeApp';
import { getPositionAt } from '../helpers/routeBuilders';
import { startApp } from '../helpers/startApp';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const DISTANT_MISSIONS = [getPositionAt([0, 0]), getPositionAt([0, 8000])];

/** Signs in with tile downloads that end at once. `tileServer` sets their size or their failure. */
async function signInWithTiles(missions = DISTANT_MISSIONS) {
  const app = await signInOnFakes({ missions });
  const { clock, files } = app.services;
  const tileServer = { bytes: 1000, failureCode: null };
  files.downloadFile = jest.fn(async ({ path }) => {
    if (tileServer.failureCode) {
      throw new AppError(tileServer.failureCode, 'Fake tile failure');
    }
    files.contentsByPath.set(path, 'tile');
    return { bytes: tileServer.bytes };
  });
  jest.spyOn(app.services.database, 'query');
  await app.session.stop();

  return {
    ...app,
    ...(await startApp(app.services)),
    tileServer,
    runPrefetch: () => clock.advanceTime(PREFETCH_DELAY_MS),
  };
}

const getTileAt = (offsetM, z) =>
  listTilesAlong([getPositionAt(offsetM)], { z, margin: 0 })[0];

describe('routes', () => {
  test('sign-in does not wait for them', async () => {
    const { services } = await signInOnFakes({ missions: DISTANT_MISSIONS });

    expect(services.router.requests).toEqual([]);
  });

  test('the 119 legs of 120 missions are cached with 3 requests', async () => {
    const { services, runPrefetch } = await signInWithTiles(
      times(120, () => ({})),
    );

    await runPrefetch();

    expect(await listLegKeys(services.database)).toHaveLength(119);
    expect(services.router.requests).toHaveLength(3);
  });

  test('a leg to a closed mission is not requested', async () => {
    const { services, runPrefetch } = await signInWithTiles([
      {},
      { status: 'completed' },
    ]);

    await runPrefetch();

    expect(services.router.requests).toEqual([]);
  });

  test('a car route is not used once the driver has a truck', async () => {
    const { backend, controllers, missions, user, runPrefetch } =
      await signInWithTiles();
    await runPrefetch();
    const handleLoad = jest.fn();

    backend.setDocument('users', {
      ...user,
      vehicleProfile: 'truck',
      truckHeightM: 3.8,
      truckWeightT: 12,
    });
    await controllers.sync.refreshRoute();
    await controllers.navigation.loadPlannedPoints(missions[1].id, handleLoad);

    expect(handleLoad).not.toHaveBeenCalled();
  });

  test('they are requested when the network returns', async () => {
    const { services, runPrefetch } = await signInWithTiles();
    services.network.setConnected(false);
    await runPrefetch();

    services.network.setConnected(true);
    await runPrefetch();

    expect(services.router.requests).toHaveLength(1);
  });

  test('a failed request is retried', async () => {
    const { services, runPrefetch } = await signInWithTiles();
    services.router.setFailureCode('server');
    await runPrefetch();

    services.router.setFailureCode(null);
    await services.clock.advanceTime(MINUTE_MS);

    expect(await listLegKeys(services.database)).toHaveLength(1);
  });

  test('they wait while work is being sent', async () => {
    const { controllers, missions, services, runPrefetch } =
      await signInWithTiles();
    services.recordAPI.commitRecords = () => new Promise(() => {});

    await controllers.missions.changeStatus({
      missionId: missions[0].id,
      to: 'arrived',
    });
    await runPrefetch();

    expect(services.router.requests).toEqual([]);
  });
});

describe('tiles', () => {
  test('offline, the middle of a leg is drawn from a file', async () => {
    const { controllers, runPrefetch } = await signInWithTiles();
    const tile = getTileAt([0, 4000], 16);

    await runPrefetch();

    expect(
      controllers.mapTiles.listTileImages([tile], { isOnline: false }),
    ).toEqual([
      { tile, uri: `file:///documents/mapTiles/${getTileKey(tile)}` },
    ]);
  });

  test('offline, a street away from the route is drawn from a coarser tile', async () => {
    const { controllers, runPrefetch } = await signInWithTiles();

    await runPrefetch();

    expect(
      controllers.mapTiles.listTileImages([getTileAt([5000, 4000], 16)], {
        isOnline: false,
      }),
    ).toMatchObject([{ tile: { z: 12 } }, { isRemote: true }]);
  });

  test('offline, a zoom that is not cached is drawn from the finer tiles', async () => {
    const { controllers, runPrefetch } = await signInWithTiles();

    await runPrefetch();

    const images = controllers.mapTiles.listTileImages(
      [getTileAt([0, 4000], 15)],
      { isOnline: false },
    );
    expect(images.at(-1).tile.z).toBe(16);
  });

  test('the cache stays within its size limit', async () => {
    const { services, tileServer, runPrefetch } = await signInWithTiles();
    tileServer.bytes = 0.4 * MAX_TILE_CACHE_BYTES;

    await runPrefetch();

    expect(sumBy(await listMapTiles(services.database), 'bytes')).toBe(
      2 * tileServer.bytes,
    );
    expect(services.files.contentsByPath.size).toBe(2);
  });

  test('the download stops at the first transport failure', async () => {
    const { services, tileServer, runPrefetch } = await signInWithTiles();
    tileServer.failureCode = 'timeout';

    await runPrefetch();

    expect(services.files.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('no detailed tile is requested where the archive has no coarse one', async () => {
    const { services, tileServer, runPrefetch } = await signInWithTiles();
    tileServer.failureCode = 'refused';

    await runPrefetch();

    const zooms = services.files.downloadFile.mock.calls.map(
      ([{ path }]) => path.split('/')[1],
    );
    expect(new Set(zooms)).toEqual(new Set(['10']));
  });
});

test('sending a record does not read the cached routes again', async () => {
  const { controllers, missions, services, runPrefetch } =
    await signInWithTiles();
  await runPrefetch();
  services.database.query.mockClear();

  await controllers.scans.addExtraItem({
    missionId: missions[0].id,
    code: 'XX',
    label: '',
    entryMethod: 'camera',
  });
  await services.clock.advanceTime(MINUTE_MS);

  expect(services.database.query).not.toHaveBeenCalledWith(
    expect.stringContaining('routeLegs'),
  );
});

test('a download that the network interrupted resumes', async () => {
  const { services, runPrefetch } = await signInWithTiles();
  services.files.downloadFile.mockImplementationOnce(async () => {
    services.network.setConnected(false);
    return { bytes: 1000 };
  });
  await runPrefetch();

  services.network.setConnected(true);
  await runPrefetch();

  expect((await listMapTiles(services.database)).length).toBeGreaterThan(1);
});

test('a restart downloads nothing again', async () => {
  const { services, session, runPrefetch } = await signInWithTiles();
  await runPrefetch();
  await session.stop();
  services.files.downloadFile.mockClear();

  await startApp(services);
  await runPrefetch();

  expect(services.router.requests).toHaveLength(1);
  expect(services.files.downloadFile).not.toHaveBeenCalled();
});

test('the routes and tiles of an earlier day are deleted', async () => {
  const { services, runPrefetch } = await signInWithTiles();
  await runPrefetch();

  services.clock.setTime(services.clock.now() + DAY_MS);
  await services.clock.advanceTime(5 * MINUTE_MS);

  expect(await listLegKeys(services.database)).toEqual([]);
  expect(await listMapTiles(services.database)).toEqual([]);
  expect(services.files.contentsByPath.size).toBe(0);
});
