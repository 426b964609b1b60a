import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { environment as localEnvironment } from '../../dev/backend/localEnvironment';
import { connectEmulators } from '../../dev/connectEmulators';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { createRemoteServices } from '../../src/API/createRemoteServices';
import { systemClock } from '../../src/Platform/systemClock';
import { createFakeDevice } from '../fakes/fakeDevice';
import { startApp } from './startApp';
import { onTeardown } from './teardown';

/** Fake device services with the real remote services, on the emulators. */
export async function createEmulatorServices({
  environment = localEnvironment,
  clock = systemClock,
} = {}) {
  const device = await createFakeDevice();
  const firebase = connectEmulators({ environment, appName: randomUUID() });
  onTeardown(() => deleteApp(firebase.auth.app));
  const { functionsUrl } = environment;
  const remoteServices = createRemoteServices({
    firebase,
    functionsUrl,
    files: device.files,
    clock,
  });
  return { ...device, ...remoteServices, clock, firebase };
}

/** Starts the app without its views on a new phone, and signs `user` in. */
export async function signInOnEmulators(user, options) {
  const app = await startApp(await createEmulatorServices(options));
  await app.session.signIn({ email: user.email, password: TEST_PASSWORD });
  return app;
}
