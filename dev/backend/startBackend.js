import omit from 'lodash/omit';
import { prepareTown } from '../town/prepareTown';
import { prepareBackendDirectory } from './backendDirectory';
import { startEmulators } from './emulators';
import { environment } from './localEnvironment';
import { startMailInbox } from './mailInbox';
import { assertCommandsInstalled, assertPortFree } from './prerequisites';

/** Starts the emulators and the SMTP inbox with no data. Returns a function that stops both. */
export async function startBackend() {
  assertCommandsInstalled();
  for (const port of Object.values(omit(environment.ports, 'preview'))) {
    await assertPortFree(port);
  }
  await prepareBackendDirectory();
  const stopMailInbox = await startMailInbox();
  const [stopEmulators] = await Promise.all([startEmulators(), prepareTown()]);

  return async function stopBackend() {
    await stopEmulators();
    await stopMailInbox();
  };
}
