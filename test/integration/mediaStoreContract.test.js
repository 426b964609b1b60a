import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '../../src/Domain/limits';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createManualClock } from '../fakes/manualClock';
import { downloadMedia } from '../helpers/driverPhone';
import { isUploadRequest } from '../helpers/networkProxy';
import { createProxiedFixture } from '../helpers/proxiedFixture';
import { createTemporaryMediaStore } from '../helpers/syncFixture';

function createFakeStore() {
  const files = createFakeFiles();
  const mediaStore = createTemporaryMediaStore({
    files,
    clock: createManualClock(),
  });
  return { mediaStore, files, setFailureMode: mediaStore.setFailureMode };
}

async function createRealStore() {
  const { services, proxy } = await createProxiedFixture({ missions: [] });
  return {
    ...services,
    setFailureMode: mode => proxy.setFault(mode, isUploadRequest),
  };
}

describe.each([
  ['the fake MediaStore', createFakeStore],
  ['the real MediaStore', createRealStore],
])('%s', (_name, createStore) => {
  async function createPhotoFixture() {
    const store = await createStore();
    const content = randomBytes(50_000);
    const id = randomUUID();
    const localUri = `media/${id}.jpg`;
    const photo = {
      id,
      localUri,
      missionId: 'mission',
      kind: 'photo',
      mime: 'image/jpeg',
      createdAt: Date.now(),
      ...(await store.files.importFile(
        store.files.createCapture(content),
        localUri,
      )),
    };
    return { ...store, photo, content };
  }

  test('serves an uploaded file byte for byte', async () => {
    const { mediaStore, photo, content } = await createPhotoFixture();

    const remoteKey = await mediaStore.upload(photo);

    expect(content.equals(await downloadMedia(mediaStore, remoteKey))).toBe(
      true,
    );
  });

  test('acknowledges a replay with the same key, without reading the file again', async () => {
    const { mediaStore, files, photo } = await createPhotoFixture();
    const remoteKey = await mediaStore.upload(photo);
    await files.deleteFile(photo.localUri);

    expect(await mediaStore.upload(photo)).toBe(remoteKey);
  });

  test('refuses another file under a stored id', async () => {
    const { mediaStore, files, photo } = await createPhotoFixture();
    await mediaStore.upload(photo);
    const otherFile = await files.importFile(
      files.createCapture(),
      photo.localUri,
    );

    await expect(
      mediaStore.upload({ ...photo, ...otherFile }),
    ).rejects.toMatchObject({
      code: 'refused',
    });
  });

  test.each([
    ['refused', { sha256: '0'.repeat(64) }],
    ['fileMissing', { localUri: 'media/absent.jpg' }],
    ['fileTooLarge', { bytes: MAX_ATTACHMENT_BYTES + 1 }],
  ])('rejects with %s for %j', async (code, changes) => {
    const { mediaStore, photo } = await createPhotoFixture();

    await expect(
      mediaStore.upload({ ...photo, ...changes }),
    ).rejects.toMatchObject({ code });
  });

  test('gives no URL for an unknown key', async () => {
    const { mediaStore } = await createStore();

    await expect(mediaStore.getUrl('unknown.jpg')).rejects.toMatchObject({
      code: 'refused',
    });
  });

  test.each([
    ['unreachable', 'offline'],
    ['http500', 'server'],
  ])('fails while %s and accepts the retry', async (mode, code) => {
    const { mediaStore, photo, setFailureMode } = await createPhotoFixture();
    setFailureMode(mode);
    await expect(mediaStore.upload(photo)).rejects.toMatchObject({ code });

    setFailureMode('none');

    expect(await mediaStore.upload(photo)).toContain(photo.id);
  });
});
