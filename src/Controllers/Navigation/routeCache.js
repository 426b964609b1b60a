import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';
import {
  buildLegDelete,
  buildLegInsert,
  buildLiveLegDelete,
  getLegRoute,
  listLegKeys,
} from '../../Database/routeLegsTable';
import { MAX_ROUTE_LEG_COUNT } from '../../Domain/limits';
import { isClosedStatus } from '../../Domain/missionStatus';
import {
  getLegKey,
  getProfileKey,
  listPlannedLegs,
} from '../../Domain/offlinePlan';
import { selectListedMissions } from '../../Redux/missionsSlice';
import { selectAccount } from '../../Redux/sessionSlice';

/** The routes between Today's consecutive missions, and the last route from the vehicle. */
export function createRouteCache(scope) {
  const { clock, database, router } = scope.services;

  const listMissions = () =>
    selectListedMissions(scope.getState(), clock.now());

  function getKey(leg) {
    const { user } = selectAccount(scope.getState());
    return getLegKey(leg, getProfileKey(user, scope.i18n.language));
  }

  /** A route from the vehicle shows where the driver was, so it is kept only until the arrival. */
  function listUsefulKeys() {
    const missions = listMissions();
    const liveLegs = missions
      .filter(mission => mission.status === 'planned')
      .map(destination => ({ destination }));
    return [...liveLegs, ...listPlannedLegs(missions)].map(getKey);
  }

  async function evictRoutes() {
    const legKeys = difference(await listLegKeys(database), listUsefulKeys());
    if (legKeys.length > 0) {
      await database.executeBatch(legKeys.map(buildLegDelete));
    }
  }

  async function downloadLegs(legs) {
    const legKeys = legs.map(getKey);
    const results = await router.computeRoutes({
      legs,
      language: scope.i18n.language,
    });
    await database.executeBatch(
      results.map(({ route }, index) =>
        buildLegInsert({ legKey: legKeys[index], kind: 'planned', route }),
      ),
    );
  }

  /** Downloads each missing leg to an open mission, one request at a time, while `canContinue()`. */
  async function downloadRoutes({ canContinue }) {
    const cachedKeys = new Set(await listLegKeys(database));
    const missingLegs = listPlannedLegs(listMissions())
      .filter(leg => !isClosedStatus(leg.destination.status))
      .filter(leg => !cachedKeys.has(getKey(leg)));
    for (const legs of chunk(
      uniqBy(missingLegs, getKey),
      MAX_ROUTE_LEG_COUNT,
    )) {
      if (canContinue()) {
        await downloadLegs(legs);
      }
    }
  }

  /** Returns the cached routes in driving order. */
  async function listRoutes() {
    const cachedKeys = new Set(await listLegKeys(database));
    const routes = await Promise.all(
      listUsefulKeys()
        .filter(legKey => cachedKeys.has(legKey))
        .map(legKey => getLegRoute(database, legKey)),
    );
    return routes.filter(Boolean);
  }

  async function getPlannedRoute(missionId) {
    const leg = listPlannedLegs(listMissions()).find(
      ({ destination }) => destination.id === missionId,
    );
    return leg ? getLegRoute(database, getKey(leg)) : null;
  }

  function saveLiveRoute(destination, route) {
    return database.executeBatch([
      buildLiveLegDelete(),
      buildLegInsert({ legKey: getKey({ destination }), kind: 'live', route }),
    ]);
  }

  return {
    listUsefulKeys,
    evictRoutes,
    downloadRoutes,
    listRoutes,
    getPlannedRoute,
    getLiveRoute: destination => getLegRoute(database, getKey({ destination })),
    saveLiveRoute,
  };
}
