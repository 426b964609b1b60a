import { httpsCallable } from 'firebase/functions';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { buildMission } from '../../dev/seed/builders';
import { saveMissions, updateMission } from '../../dev/seed/consoleWrites';
import { saveMissionRecord } from '../../dev/seed/driverWrites';
import { createSimulatedPhone } from '../../dev/seed/fleetSimulation';
import { COUNTER_STATUSES } from '../../src/Domain/fleetCounters';
import { MISSION_STATUSES } from '../../src/Domain/missionStatus';
import { addDays, getWorkDate } from '../../src/Domain/workDay';
import {
  createEmulatorServices,
  signInOnEmulators,
} from '../helpers/emulatorApp';
import { createFleet, waitForFleetTotal } from '../helpers/fleetFixtures';

const WORKING_DRIVER = {
  route: { missionCount: 2 },
  statuses: ['completed', 'in_progress'],
  position: {},
};

async function connectFleetAPI(user) {
  return (await signInOnEmulators(user)).services.fleetAPI;
}

describe('getFleetSummary', () => {
  test('gives a manager the progress and position of each driver', async () => {
    const { manager, drivers } = await createFleet([WORKING_DRIVER]);
    const { customerName, lat, lon } = drivers[0].missions[1];
    const fleetAPI = await connectFleetAPI(manager);

    expect((await fleetAPI.fetchSummary()).drivers).toEqual([
      {
        id: drivers[0].user.id,
        displayName: drivers[0].user.displayName,
        counts: expect.objectContaining({ total: 2, completed: 1, ongoing: 1 }),
        activity: 'live',
        currentCustomerName: customerName,
        positionAt: expect.any(Number),
        coordinates: { lat, lon },
      },
    ]);
  });

  test('refuses a caller who is not signed in', async () => {
    const { firebase } = await createEmulatorServices();

    await expect(
      httpsCallable(firebase.functions, 'getFleetSummary')(),
    ).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });

  test('refuses a driver', async () => {
    const { drivers } = await createFleet([{}]);
    const fleetAPI = await connectFleetAPI(drivers[0].user);

    await expect(fleetAPI.fetchSummary()).rejects.toMatchObject({
      code: 'refused',
    });
  });

  test.each([
    ['disabled', { disabled: true }],
    ['demoted', { role: 'driver' }],
  ])(
    'refuses a %s manager whose token is still valid',
    async (_state, changes) => {
      const { manager } = await createFleet([{}]);
      const fleetAPI = await connectFleetAPI(manager);

      await connectAdminApp()
        .firestore.doc(`users/${manager.id}`)
        .update(changes);

      await expect(fleetAPI.fetchSummary()).rejects.toMatchObject({
        code: 'refused',
      });
    },
  );

  test('gives nothing to the manager of another employer, even when asked by id', async () => {
    const { employer } = await createFleet([WORKING_DRIVER]);
    const { manager: otherManager } = await createFleet([]);
    const { firebase } = (await signInOnEmulators(otherManager)).services;

    const { data } = await httpsCallable(
      firebase.functions,
      'getFleetSummary',
    )({
      employerId: employer.id,
    });

    expect(data).toMatchObject({ counts: { total: 0 }, drivers: [] });
  });
});

describe('mission lists', () => {
  function getMissionQuery(employer, fields) {
    const nowMs = Date.now();
    const workDate = getWorkDate(nowMs, employer.timeZone);
    return { employerId: employer.id, workDate, nowMs, ...fields };
  }

  test('each counter lists as many missions as it counts', async () => {
    const { employer, manager, drivers } = await createFleet([{}]);
    const { workDate } = getMissionQuery(employer);
    const variants = [
      { deleted: true },
      ...[-2, -1, 1, 0].flatMap(dayCount =>
        [-4, 4].map(slotIndex => ({
          date: addDays(workDate, dayCount),
          slotIndex,
        })),
      ),
    ];
    await saveMissions(
      variants.flatMap(fields =>
        MISSION_STATUSES.map(status =>
          buildMission({
            employer,
            driver: drivers[0].user,
            status,
            ...fields,
          }),
        ),
      ),
    );
    // Today's 12, and of yesterday's the 4 started ones and the planned one within its slot.
    await waitForFleetTotal(employer, 17);
    const fleetAPI = await connectFleetAPI(manager);

    const listedCounts = {};
    for (const counter of Object.keys(COUNTER_STATUSES)) {
      const { missions } = await fleetAPI.fetchMissions(
        getMissionQuery(employer, { counter }),
      );
      listedCounts[counter] = missions.length;
    }

    expect(listedCounts).toEqual((await fleetAPI.fetchSummary()).counts);
  });

  test('a limited list holds the earliest slots and says that more remain', async () => {
    const { employer, manager } = await createFleet([
      { route: { missionCount: 3 } },
    ]);
    const fleetAPI = await connectFleetAPI(manager);

    expect(
      await fleetAPI.fetchMissions(
        getMissionQuery(employer, { counter: 'planned', maxCount: 2 }),
      ),
    ).toMatchObject({
      missions: [{ sequence: 1 }, { sequence: 2 }],
      nextMaxCount: 4,
    });
  });

  test('a limited list reads past a page of deleted missions', async () => {
    const { employer, manager, drivers } = await createFleet([
      { route: { missionCount: 2 } },
    ]);
    await updateMission(drivers[0].missions[0].id, { deleted: true });
    const fleetAPI = await connectFleetAPI(manager);

    const { missions } = await fleetAPI.fetchMissions(
      getMissionQuery(employer, { counter: 'planned', maxCount: 1 }),
    );

    expect(missions).toMatchObject([{ sequence: 2 }]);
  });

  test('a list by driver holds only the missions of that driver', async () => {
    const route = { missionCount: 1 };
    const { employer, manager, drivers } = await createFleet([
      { route },
      { route },
    ]);
    const fleetAPI = await connectFleetAPI(manager);

    const { missions } = await fleetAPI.fetchMissions(
      getMissionQuery(employer, {
        counter: 'total',
        driverId: drivers[1].user.id,
      }),
    );

    expect(missions).toMatchObject([{ id: drivers[1].missions[0].id }]);
  });
});

describe('mission review', () => {
  test('holds, in order, what a simulated phone has sent', async () => {
    const { employer, manager, drivers } = await createFleet([WORKING_DRIVER]);
    const fleetAPI = await connectFleetAPI(manager);

    await createSimulatedPhone(drivers[0]).advanceRoute();

    expect(
      await fleetAPI.fetchMissionDetails({
        employerId: employer.id,
        missionId: drivers[0].missions[1].id,
      }),
    ).toMatchObject({
      statusEvents: [
        { to: 'arrived' },
        { to: 'in_progress' },
        { to: 'completed' },
      ],
      itemScans: [{ extra: false }, { extra: false }],
      attachments: [{ kind: 'photo', remoteKey: expect.any(String) }],
    });
  });

  test('leaves out a form response whose fields are malformed', async () => {
    const { employer, manager, drivers } = await createFleet([
      { route: { missionCount: 1 } },
    ]);
    const [mission] = drivers[0].missions;
    await saveMissionRecord('formResponses', mission, {
      revision: 1,
      fields: [],
    });
    await saveMissionRecord('formResponses', mission, {
      revision: 2,
      fields: [null],
    });
    const fleetAPI = await connectFleetAPI(manager);

    const { formResponses } = await fleetAPI.fetchMissionDetails({
      employerId: employer.id,
      missionId: mission.id,
    });

    expect(formResponses).toMatchObject([{ revision: 1 }]);
  });

  test('has no mission for the manager of another employer', async () => {
    const { drivers } = await createFleet([{ route: { missionCount: 1 } }]);
    const fleetAPI = await connectFleetAPI((await createFleet([])).manager);

    expect(await fleetAPI.fetchMission(drivers[0].missions[0].id)).toBeNull();
  });
});
