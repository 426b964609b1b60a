import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeMediaStore } from '../../dev/fakes/fakeMediaStore';
import { createFaultInjector } from '../fakes/faultInjector';
import { disableMapDownloads, startDriverPhone } from './driverPhone';
import { createFakeServices } from './fakeApp';
import { onTeardown } from './teardown';

/** A fake MediaStore on a directory that the teardown deletes. */
export function createTemporaryMediaStore({ files, clock }) {
  const directory = mkdtempSync(path.join(tmpdir(), 'jalon-media-'));
  onTeardown(() => rmSync(directory, { recursive: true }));
  const readLocalFile = localUri => files.contentsByPath.get(localUri);
  return createFakeMediaStore({ directory, readLocalFile, clock });
}

/**
 * A phone on the fake backend and the fake MediaStore, with injectable `faults`. It takes the
 * options of `createFakeServices`.
 */
export async function createSyncFixture({ signsIn = true, ...options } = {}) {
  const { services: fakeServices, ...fixture } =
    await createFakeServices(options);
  const mediaStore = createTemporaryMediaStore(fakeServices);
  // As on the server, a stored file has its record in `attachments`.
  async function upload({ localUri, ...attachment }) {
    const remoteKey = await mediaStore.upload({ localUri, ...attachment });
    fixture.backend.setDocument('attachments', { ...attachment, remoteKey });
    return remoteKey;
  }
  const { services, ...faults } = createFaultInjector({
    ...disableMapDownloads(fakeServices),
    mediaStore: { upload, getUrl: mediaStore.getUrl },
  });

  const phone = await startDriverPhone(services);
  if (signsIn) {
    await phone.signIn(fixture.user);
    await services.clock.advanceTime(0);
    faults.requests.length = 0;
  }
  const { clock, network } = services;
  const [mission] = fixture.missions;
  return {
    ...fixture,
    services,
    clock,
    network,
    faults,
    mediaStore,
    phone,
    mission,
  };
}
