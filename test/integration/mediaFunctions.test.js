import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { httpsCallable } from 'firebase/functions';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { environment } from '../../dev/backend/localEnvironment';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { createEmulatorServices } from '../helpers/emulatorApp';
import {
  createEmployer,
  createManager,
  createUser,
  getServerDocument,
} from '../helpers/emulatorFixtures';

/** Returns a function that calls a callable as `user`. */
async function createCaller(user) {
  const { authAPI, firebase } = await createEmulatorServices();
  await authAPI.signIn({ email: user.email, password: TEST_PASSWORD });
  return async (functionName, data) =>
    (await httpsCallable(firebase.functions, functionName)(data)).data;
}

function describePhoto(content, overrides) {
  return {
    id: randomUUID(),
    missionId: 'mission',
    kind: 'photo',
    mime: 'image/jpeg',
    bytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
    createdAt: Date.now(),
    ...overrides,
  };
}

function putFile(url, body, mime = 'image/jpeg') {
  return fetch(url, { method: 'PUT', headers: { 'Content-Type': mime }, body });
}

async function prepareUpload() {
  const employer = await createEmployer();
  const callAsDriver = await createCaller(await createUser(employer));
  const content = randomBytes(2000);
  const photo = describePhoto(content);
  const { uploadUrl } = await callAsDriver('createUploadUrl', photo);
  return { employer, callAsDriver, content, photo, uploadUrl };
}

async function storePhoto() {
  const upload = await prepareUpload();
  const { remoteKey } = await (
    await putFile(upload.uploadUrl, upload.content)
  ).json();
  return { ...upload, remoteKey };
}

describe('upload', () => {
  test.each([
    ['other bytes of the same size', 400, () => [randomBytes(2000)]],
    ['a truncated file', 400, content => [content.subarray(1)]],
    ['another content type', 415, content => [content, 'text/html']],
    ['a body over 10 MB', 413, () => [Buffer.alloc(10_000_001)]],
  ])(
    'refuses %s with HTTP %i',
    async (_description, expectedStatus, buildRequest) => {
      const { content, photo, uploadUrl } = await prepareUpload();

      const response = await putFile(uploadUrl, ...buildRequest(content));

      expect(response.status).toBe(expectedStatus);
      expect(await getServerDocument('attachments', photo.id)).toMatchObject({
        remoteKey: null,
      });
    },
  );

  test('refuses a file declared over 10 MB before any byte is sent', async () => {
    const { callAsDriver, content } = await prepareUpload();

    const request = callAsDriver(
      'createUploadUrl',
      describePhoto(content, { bytes: 10_000_001 }),
    );

    await expect(request).rejects.toThrow('File is over 10 MB');
  });

  test('refuses to replace a stored proof with other bytes', async () => {
    const { callAsDriver, photo } = await storePhoto();

    const request = callAsDriver(
      'createUploadUrl',
      describePhoto(randomBytes(2000), { id: photo.id }),
    );

    await expect(request).rejects.toMatchObject({
      code: 'functions/already-exists',
    });
  });

  test('gives a manager no upload URL', async () => {
    const callAsManager = await createCaller(
      await createManager(await createEmployer()),
    );

    const request = callAsManager(
      'createUploadUrl',
      describePhoto(randomBytes(10)),
    );

    await expect(request).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  test('refuses a request without a token', async () => {
    const response = await putFile(
      `${environment.functionsUrl}/uploadMedia`,
      randomBytes(10),
    );

    expect(response.status).toBe(403);
  });
});

describe('download', () => {
  test('gives the stored bytes to a manager of the same employer', async () => {
    const { employer, content, remoteKey } = await storePhoto();
    const callAsManager = await createCaller(await createManager(employer));

    const { url } = await callAsManager('getMediaUrl', { remoteKey });

    expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(
      content,
    );
  });

  test('answers a range request', async () => {
    const { callAsDriver, remoteKey } = await storePhoto();
    const { url } = await callAsDriver('getMediaUrl', { remoteKey });

    const response = await fetch(url, { headers: { Range: 'bytes=0-1' } });

    expect(response.headers.get('Content-Range')).toBe('bytes 0-1/2000');
  });

  test.each([
    ['another driver', employer => createUser(employer)],
    [
      'a manager of another employer',
      async () => createManager(await createEmployer()),
    ],
  ])('gives no URL to %s', async (_description, createReader) => {
    const { employer, remoteKey } = await storePhoto();
    const callAsReader = await createCaller(await createReader(employer));

    await expect(
      callAsReader('getMediaUrl', { remoteKey }),
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  test('gives no URL to a disabled manager whose token is still valid', async () => {
    const { employer, remoteKey } = await storePhoto();
    const manager = await createManager(employer);
    const callAsManager = await createCaller(manager);

    await connectAdminApp()
      .firestore.doc(`users/${manager.id}`)
      .update({ disabled: true });

    await expect(
      callAsManager('getMediaUrl', { remoteKey }),
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });
});
