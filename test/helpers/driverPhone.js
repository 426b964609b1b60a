import { randomBytes, randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { AppError } from '../../src/Domain/errors';
import { isReasonRequired } from '../../src/Domain/missionStatus';
import {
  selectListedMissions,
  selectMission,
  selectMissionDetails,
} from '../../src/Redux/missionsSlice';
import { startApp } from './startApp';

export const NOTE_TEMPLATE = {
  name: 'Report',
  version: 1,
  fields: [{ key: 'note', label: 'Note', type: 'text', required: true }],
};

export async function downloadMedia(mediaStore, remoteKey) {
  const response = await fetch(await mediaStore.getUrl(remoteKey));
  return Buffer.from(await response.arrayBuffer());
}

/** Returns `services` without routes and map tiles, which the app would cache in the background. */
export function disableMapDownloads(services) {
  const rejectRequest = () =>
    Promise.reject(new AppError('offline', 'Map downloads are disabled'));
  return {
    ...services,
    router: { computeRoutes: rejectRequest },
    files: { ...services.files, downloadFile: rejectRequest },
  };
}

/** A page object for the app without its views. It stays valid across `restartApp`. */
export async function startDriverPhone(services) {
  let app = await startApp(services);
  const getControllers = () => app.session.getControllers();
  const selectState = (selector, ...args) =>
    selector(app.store.getState(), ...args);

  /** Returns the status events. */
  async function changeStatuses({ id: missionId }, ...statuses) {
    const events = [];
    for (const to of statuses) {
      const reason = isReasonRequired(to) ? 'Customer absent' : '';
      events.push(
        await getControllers().missions.changeStatus({ missionId, to, reason }),
      );
    }
    return events;
  }

  async function recordFix({ at = services.clock.now() } = {}) {
    const position = { at, lat: 45.7641, lon: 4.8357, accuracyM: 8 };
    const positionFix = { ...position, id: randomUUID() };
    await getControllers().sync.queue.enqueuePosition({
      driverPosition: {
        ...position,
        id: 'latest-position',
        trackingState: 'active',
      },
      positionFix,
    });
    return positionFix;
  }

  return {
    getSession: () => app.session,
    signIn: ({ email }, { onProgress } = {}) =>
      app.session.signIn({ email, password: TEST_PASSWORD, onProgress }),
    /** As after process death: requests in flight go on, and their results are never stored. */
    async restartApp() {
      await app.session.stop();
      app = await startApp(services);
    },

    changeStatuses,
    recordFix,
    scanItem: item =>
      getControllers().scans.recordItemScan({
        item,
        code: item.code,
        entryMethod: 'camera',
      }),
    addExtraItem: ({ id: missionId }, label = 'Extra parcel') =>
      getControllers().scans.addExtraItem({
        missionId,
        label,
        code: randomUUID(),
        entryMethod: 'manual',
      }),
    submitForm: ({ id: missionId }, inputs = { note: 'Done' }) =>
      getControllers().forms.submitForm({ missionId, inputs }),
    addPhoto: ({ id: missionId }, content) =>
      getControllers().attachments.addPhoto({
        missionId,
        uri: services.files.createCapture(content),
      }),
    addSignature: ({ id: missionId }, content = randomBytes(500)) =>
      getControllers().attachments.addSignature({
        missionId,
        pngBase64: content.toString('base64'),
        svgPath: 'M10 80L60 20L110 80',
        signerName: 'Paul Morel',
      }),

    drainItems: () => getControllers().sync.queue.drainItems(),
    listItems: () => getControllers().sync.queue.listItems(),
    loadQueueContents: () => getControllers().sync.queue.loadContents(),
    retryNow: () => getControllers().sync.retryNow(),
    refreshRoute: () => getControllers().sync.refreshRoute(),

    selectState,
    getMission: ({ id }) => selectState(selectMission, id),
    getDetails: ({ id }) => selectState(selectMissionDetails, id),
    listMissions: () => selectState(selectListedMissions, services.clock.now()),
  };
}
