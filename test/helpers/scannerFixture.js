import { signInOnFakes } from './fakeApp';

export const FRAME_INTERVAL_MS = 100;
export const GTIN = '3012345678902';

export const repeatFrames = (repeatCount, ...frames) =>
  Array(repeatCount).fill(frames).flat();

export async function createScannerFixture({
  codes = ['JL-1', 'JL-2'],
  otherMission = { items: [{ code: 'JL-OTHER' }] },
  isLookup = false,
} = {}) {
  const app = await signInOnFakes({
    missions: [
      {
        status: 'in_progress',
        items: codes.map(code => ({ code, label: 'Parcel' })),
      },
      otherMission,
    ],
  });
  const { controllers, services, missions } = app;
  services.network.setConnected(false);
  const session = isLookup
    ? controllers.parcelLookup.createSession()
    : controllers.scans.createSession(missions[0].id);

  async function readFrames(...frames) {
    const results = [];
    for (const frame of frames) {
      await services.clock.advanceTime(FRAME_INTERVAL_MS);
      results.push(...(await session.readFrame(frame)));
    }
    return results;
  }

  async function listQueuedScans() {
    return (await controllers.sync.queue.listItems()).map(item => item.record);
  }

  const clearView = () => services.clock.advanceTime(2000);
  return {
    ...app,
    scanSession: session,
    readFrames,
    clearView,
    listQueuedScans,
  };
}
