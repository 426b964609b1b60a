import { signInWithEmailAndPassword } from 'firebase/auth';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { createEmulatorServices } from './emulatorApp';
import { createEmployer, createUser } from './emulatorFixtures';

/** Returns the services of a phone on which `user` is authenticated, without starting the app. */
export async function createAuthenticatedServices(user) {
  const services = await createEmulatorServices();
  await signInWithEmailAndPassword(
    services.firebase.auth,
    user.email,
    TEST_PASSWORD,
  );
  return services;
}

/** Returns the real Router of a new driver whose record has `vehicleFields`. */
export async function createDriverRouter(vehicleFields) {
  const driver = await createUser(await createEmployer(), vehicleFields);
  return (await createAuthenticatedServices(driver)).router;
}
