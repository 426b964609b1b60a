import isMatch from 'lodash/isMatch';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import { getErrorCode } from '../../../src/Domain/errors';
import { isStatusAhead } from '../../../src/Domain/missionStatus';
import { downloadMedia } from '../driverPhone';
import { DRIVER_ACTIONS, EVENTS } from './scenarioSteps';

const INPUT_REFUSAL_CODES = [
  'missionChanged',
  'missionClosed',
  'completionBlocked',
];
const COLLECTIONS = uniq(
  Object.values(DRIVER_ACTIONS).map(action => action.collection),
);

/** Returns the saved actions: none when the app refused the input, as on a closed mission. */
async function performDriverAction({ phone, missions, services }, step) {
  const { collection, perform } = DRIVER_ACTIONS[step.type];
  const mission = missions[step.missionIndex];
  try {
    const record = await perform(phone, mission, step);
    return [
      {
        collection,
        record,
        content: services.files.contentsByPath.get(record.localUri),
      },
    ];
  } catch (error) {
    if (!INPUT_REFUSAL_CODES.includes(getErrorCode(error))) {
      throw error;
    }
    return [];
  }
}

/** Returns the status of every mission on the phone, then on the server. */
async function readStatuses({ phone, server, missions }) {
  const serverMissions = await Promise.all(
    missions.map(({ id }) => server.getMission(id)),
  );
  return [...missions.map(phone.getMission), ...serverMissions].map(
    mission => mission?.status,
  );
}

function countStatusRegressions(statusHistory) {
  return statusHistory
    .slice(1)
    .filter((statuses, stepIndex) =>
      statuses.some((status, index) =>
        isStatusAhead(statusHistory[stepIndex][index], status),
      ),
    ).length;
}

async function isActionDelivered({ services }, { record, content }, documents) {
  const document = documents.find(({ id }) => id === record.id);
  if (!document || !isMatch(document, omit(record, 'localUri'))) {
    return false;
  }
  if (!content) {
    return true;
  }
  return (
    Boolean(document.remoteKey) &&
    content.equals(await downloadMedia(services.mediaStore, document.remoteKey))
  );
}

async function compareActions(target, actions) {
  let lostActionCount = 0;
  let duplicateActionCount = 0;
  for (const collection of COLLECTIONS) {
    const documents = await target.server.listDocuments(collection);
    const expectedActions = actions.filter(
      action => action.collection === collection,
    );
    const expectedIds = new Set(
      expectedActions.map(action => action.record.id),
    );
    for (const action of expectedActions) {
      lostActionCount += (await isActionDelivered(target, action, documents))
        ? 0
        : 1;
    }
    duplicateActionCount += documents.filter(
      ({ id }) => !expectedIds.has(id),
    ).length;
  }
  return { lostActionCount, duplicateActionCount };
}

/** Counts the missions whose presence, status or address differs between the phone and the server. */
async function countDivergentMissions({ phone, server, missions }) {
  let missionCount = 0;
  for (const mission of missions) {
    const { driverId, date, deleted, status, address } =
      (await server.getMission(mission.id)) ?? {};
    const isAssigned =
      driverId === mission.driverId && date === mission.date && !deleted;
    const expectedFields = isAssigned
      ? { deleted, status, address }
      : { deleted: true };
    const phoneMission = phone.getMission(mission) ?? { deleted: true };
    missionCount += isMatch(phoneMission, expectedFields) ? 0 : 1;
  }
  return missionCount;
}

async function playScenario(target, steps) {
  const { clock, faults, phone } = target;
  const startMs = clock.now();
  const actions = [];
  const statusHistory = [];
  for (const step of steps) {
    if (step.type in DRIVER_ACTIONS) {
      actions.push(...(await performDriverAction(target, step)));
    } else {
      await EVENTS[step.type]({ ...target, startMs }, step);
    }
    await target.waitTicks(step.pauseTickCount);
    statusHistory.push(await readStatuses(target));
  }

  faults.setFault('none');
  clock.setTime(startMs);
  await target.drainQueue();
  const [{ queuedItemCount }] = await target.services.database.query(
    'SELECT COUNT(*) AS queuedItemCount FROM queueItems',
  );
  statusHistory.push(await readStatuses(target));

  await faults.deliverHeldRequests();
  await phone.refreshRoute();
  await phone.retryNow();
  statusHistory.push(await readStatuses(target));

  return {
    actionCount: actions.length,
    ...(await compareActions(target, actions)),
    queuedItemCount,
    statusRegressionCount: countStatusRegressions(statusHistory),
    divergentMissionCount: await countDivergentMissions(target),
  };
}

/**
 * Plays `steps` on a new target, stops the faults, and compares the server with what the driver
 * did. Every returned count except `actionCount` must be 0.
 */
export async function runScenario(createTarget, steps) {
  const target = await createTarget();
  try {
    return await playScenario(target, steps);
  } finally {
    await target.phone.getSession().stop();
    await target.services.database.deleteDatabase();
  }
}
