import {
  buildEmployer,
  buildMission,
  buildUser,
} from '../../dev/seed/builders';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { createFakeBackend } from '../fakes/fakeBackend';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createManualClock } from '../fakes/manualClock';
import { startApp } from './startApp';

/**
 * Fake services around an in-memory backend that holds one user and a mission for each entry of
 * `missions` (arguments of `buildMission`). With `formTemplate`, every mission references it.
 */
export async function createFakeServices({
  missions = [{}],
  user: userFields,
  formTemplate,
  services,
} = {}) {
  const clock = createManualClock();
  const device = await createFakeDevice();
  const employer = buildEmployer();
  const user = buildUser({ employer, ...userFields });
  const backend = createFakeBackend({ user, employer, files: device.files });

  const formTemplateId = formTemplate ? 'template' : null;
  if (formTemplate) {
    backend.setDocument('formTemplates', {
      id: formTemplateId,
      ...formTemplate,
    });
  }
  const nowMs = clock.now();
  const builtMissions = missions.map((fields, index) =>
    buildMission({
      employer,
      driver: user,
      nowMs,
      formTemplateId,
      sequence: index + 1,
      ...fields,
    }),
  );
  builtMissions.forEach(backend.saveMission);

  return {
    services: { ...device, ...backend.services, clock, ...services },
    backend,
    employer,
    user,
    missions: builtMissions,
  };
}

/** Starts the app without its views on `createFakeServices`, and signs in. */
export async function signInOnFakes(options) {
  const fixture = await createFakeServices(options);
  const app = await startApp(fixture.services);
  await app.session.signIn({
    email: fixture.user.email,
    password: TEST_PASSWORD,
  });
  return { ...fixture, ...app };
}
