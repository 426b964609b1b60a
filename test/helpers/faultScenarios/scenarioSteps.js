import fc from 'fast-check';
import {
  getNextStatuses,
  isClosedStatus,
} from '../../../src/Domain/missionStatus';
import { addDays } from '../../../src/Domain/workDay';

export const SCENARIO_MISSION_COUNT = 3;

const MAX_CLOCK_SHIFT_MS = 26 * 3_600_000;
const FAULTS = [
  'none',
  'unreachable',
  'noAnswer',
  'lostResponse',
  'captivePortal',
  'http500',
  'refusal',
];

/** Each resolves with the record that it saved in `collection`. */
export const DRIVER_ACTIONS = {
  changeStatus: {
    collection: 'statusEvents',
    async perform(phone, mission, { choiceIndex }) {
      // From a closed status, 'failed' stands for an attempt that the app must refuse.
      const statuses = [
        ...getNextStatuses(phone.getMission(mission)?.status ?? 'planned'),
        'failed',
      ];
      const status = statuses[choiceIndex] ?? statuses[0];
      const [event] = await phone.changeStatuses(mission, status);
      return event;
    },
  },
  addExtraItem: {
    collection: 'itemScans',
    perform: (phone, mission) => phone.addExtraItem(mission),
  },
  submitForm: {
    collection: 'formResponses',
    perform: (phone, mission) => phone.submitForm(mission),
  },
  addPhoto: {
    collection: 'attachments',
    perform: (phone, mission) => phone.addPhoto(mission),
  },
  addSignature: {
    collection: 'attachments',
    perform: (phone, mission) => phone.addSignature(mission),
  },
  recordFix: {
    collection: 'positionFixes',
    perform: phone => phone.recordFix(),
  },
};

/** Each returns the fields that the console merges into `serverMission`, or null to delete it. */
const CONSOLE_EDITS = {
  changeAddress: () => ({ address: '2 rue Neuve' }),
  flagDeleted: () => ({ deleted: true }),
  reassign: () => ({ driverId: 'another-driver' }),
  postpone: ({ date }) => ({ date: addDays(date, 7) }),
  restore: ({ driverId, date }) => ({ deleted: false, driverId, date }),
  cancel: (_mission, serverMission) =>
    isClosedStatus(serverMission.status)
      ? {}
      : { status: 'failed', statusReason: 'Cancelled' },
  deleteDocument: () => null,
};

/** Everything that happens to the driver. Each takes the scenario's target and the step. */
export const EVENTS = {
  restartApp: ({ phone }) => phone.restartApp(),
  setConnected: ({ services }, { isConnected }) =>
    services.network.setConnected(isConnected),
  setActive: ({ services }, { isActive }) =>
    services.appState.setActive(isActive),
  setFault: ({ faults, requestFilters }, { fault, requestType }) =>
    faults.setFault(fault, requestFilters[requestType]),
  deliverHeldRequests: ({ faults }) => faults.deliverHeldRequests(),
  advanceTime: ({ clock }, { durationMs }) => clock.advanceTime(durationMs),
  shiftClock: ({ clock, startMs }, { shiftMs }) =>
    clock.setTime(startMs + shiftMs),
  async editMission({ server, missions }, { edit, missionIndex }) {
    const mission = missions[missionIndex];
    const serverMission = await server.getMission(mission.id);
    if (serverMission) {
      const changes = CONSOLE_EDITS[edit](mission, serverMission);
      await (changes
        ? server.updateMission(mission.id, changes)
        : server.deleteMission(mission.id));
    }
  },
};

function defineStep(weight, type, fields) {
  // `pauseTickCount` decides how far background work gets before the next step interrupts it.
  const arbitrary = fc.record({
    type: fc.constant(type),
    pauseTickCount: fc.nat(100),
    ...fields,
  });
  return { weight, arbitrary };
}

const missionField = { missionIndex: fc.nat(SCENARIO_MISSION_COUNT - 1) };

export const scenarioArbitrary = fc.array(
  fc.oneof(
    defineStep(9, 'changeStatus', { ...missionField, choiceIndex: fc.nat(7) }),
    defineStep(2, 'addExtraItem', missionField),
    defineStep(2, 'submitForm', missionField),
    defineStep(3, 'addPhoto', missionField),
    defineStep(1, 'addSignature', missionField),
    defineStep(2, 'recordFix', missionField),
    defineStep(3, 'restartApp'),
    defineStep(2, 'setConnected', { isConnected: fc.boolean() }),
    defineStep(1, 'setActive', { isActive: fc.boolean() }),
    defineStep(5, 'setFault', {
      fault: fc.constantFrom(...FAULTS),
      requestType: fc.constantFrom('any', 'commit', 'upload'),
    }),
    defineStep(1, 'deliverHeldRequests'),
    defineStep(3, 'advanceTime', {
      durationMs: fc.constantFrom(0, 5000, 30_000, 120_000),
    }),
    defineStep(1, 'shiftClock', {
      shiftMs: fc.integer({
        min: -MAX_CLOCK_SHIFT_MS,
        max: MAX_CLOCK_SHIFT_MS,
      }),
    }),
    defineStep(3, 'editMission', {
      ...missionField,
      edit: fc.constantFrom('restore', ...Object.keys(CONSOLE_EDITS)),
    }),
  ),
  { minLength: 1, maxLength: 80, size: 'max' },
);
