import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { connectEmulators } from '../../dev/connectEmulators';
import { createRemoteServices } from '../../src/API/createRemoteServices';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createManualClock } from '../fakes/manualClock';
import { disableMapDownloads, startDriverPhone } from './driverPhone';
import { createDriverDay } from './emulatorFixtures';
import { startNetworkProxy } from './networkProxy';
import { onTeardown } from './teardown';

async function createProxiedServices(proxy, clock) {
  const device = await createFakeDevice();
  const { environment } = proxy;
  const firebase = connectEmulators({ environment, appName: randomUUID() });
  onTeardown(() => deleteApp(firebase.auth.app));

  const files = {
    ...device.files,
    uploadFile: ({ url, ...request }) =>
      device.files.uploadFile({
        ...request,
        url: proxy.rewriteFunctionUrl(url),
      }),
  };
  const { functionsUrl } = environment;
  const remoteServices = createRemoteServices({
    firebase,
    functionsUrl,
    files,
    clock,
  });
  return disableMapDownloads({
    ...device,
    ...remoteServices,
    files,
    clock,
    firebase,
  });
}

/**
 * A new phone with the real remote services, behind its own `proxy` to the emulators. With the
 * default clock, no timeout or backoff ends until a test advances it.
 */
export async function startProxiedPhone({
  clock = createManualClock(Date.now()),
  link,
} = {}) {
  const proxy = await startNetworkProxy({ link });
  const services = await createProxiedServices(proxy, clock);
  const phone = await startDriverPhone(services);
  return { services, clock, network: services.network, proxy, phone };
}

/** A signed-in driver. Takes the options of `startProxiedPhone` and `createDriverDay`. */
export async function createProxiedFixture(options) {
  const day = await createDriverDay(options);
  const proxiedPhone = await startProxiedPhone(options);
  await proxiedPhone.phone.signIn(day.driver);
  await proxiedPhone.phone.drainItems();
  return { ...day, ...proxiedPhone, mission: day.missions[0] };
}

/** Deletes the document itself, where the console usually sets `deleted`. */
export async function deleteMission(missionId) {
  await connectAdminApp().firestore.doc(`missions/${missionId}`).delete();
}
