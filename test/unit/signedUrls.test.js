import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { handleUpload } from '../../functions/src/media/upload';
import {
  createSignedUrl,
  readSignedSubject,
} from '../../functions/src/common/signedUrls';
import { onTeardown } from '../helpers/teardown';

async function createUploadRequest({ lifetimeS = 60 } = {}) {
  const url = await createSignedUrl({
    functionName: 'uploadMedia',
    subject: 'attachment',
    lifetimeS,
  });
  return {
    method: 'PUT',
    query: { token: new URL(url).searchParams.get('token') },
  };
}

beforeEach(() => {
  process.env.PUBLIC_FUNCTIONS_URL = 'https://functions.invalid';
  process.env.URL_SIGNING_KEY = 'test-signing-key';
});

test('a signed URL grants its subject', async () => {
  expect(
    await readSignedSubject(await createUploadRequest(), 'uploadMedia'),
  ).toBe('attachment');
});

test('an expired URL grants nothing', async () => {
  expect(
    await readSignedSubject(
      await createUploadRequest({ lifetimeS: 0 }),
      'uploadMedia',
    ),
  ).toBeNull();
});

test('a URL grants nothing at another function', async () => {
  expect(
    await readSignedSubject(await createUploadRequest(), 'downloadMedia'),
  ).toBeNull();
});

test('a URL signed with another key grants nothing', async () => {
  const request = await createUploadRequest();
  process.env.URL_SIGNING_KEY = 'rotated-signing-key';

  expect(await readSignedSubject(request, 'uploadMedia')).toBeNull();
});

test('an upload answers 503 when the media directory lacks the volume marker', async () => {
  process.env.MEDIA_DIRECTORY = await mkdtemp(
    path.join(tmpdir(), 'jalon-media-'),
  );
  onTeardown(() => rm(process.env.MEDIA_DIRECTORY, { recursive: true }));
  const response = { status: jest.fn().mockReturnThis(), json: jest.fn() };

  await handleUpload(await createUploadRequest(), response);

  expect(response.status).toHaveBeenCalledWith(503);
});
