import times from 'lodash/times';
import { createMediaStore } from '../../src/API/MediaStore';
import { getErrorCode } from '../../src/Domain/errors';
import { createManualClock } from '../fakes/manualClock';

const ATTACHMENT = { id: 'photo', localUri: 'media/photo.jpg', sha256: 'abc' };
const ACKNOWLEDGEMENT = {
  status: 200,
  body: '{"remoteKey":"key","sha256":"abc"}',
};

/** Starts an upload whose transfer the test ends. `result` is the remote key or the error code. */
async function startUpload({ signal } = {}) {
  const clock = createManualClock();
  const transfers = [];
  const files = {
    hasFile: async () => true,
    uploadFile: request =>
      new Promise(resolve =>
        transfers.push({ ...request, sendResponse: resolve }),
      ),
  };
  const client = {
    callFunction: async () => ({ uploadUrl: 'https://upload.invalid' }),
  };
  const mediaStore = createMediaStore({ client, files, clock });

  const result = mediaStore.upload(ATTACHMENT, { signal }).catch(getErrorCode);
  await clock.advanceTime(0);
  return { clock, mediaStore, transfers, transfer: transfers[0], result };
}

test('transfers 4 files at a time', async () => {
  const { clock, mediaStore, transfers } = await startUpload();
  times(7, () => mediaStore.upload(ATTACHMENT));
  await clock.advanceTime(0);
  expect(transfers).toHaveLength(4);

  transfers[0].sendResponse(ACKNOWLEDGEMENT);
  await clock.advanceTime(0);

  expect(transfers).toHaveLength(5);
});

test('a slow upload finishes as long as it makes progress', async () => {
  const { clock, transfer, result } = await startUpload();

  for (let index = 0; index < 10; index += 1) {
    await clock.advanceTime(29_000);
    transfer.onProgress();
  }
  transfer.sendResponse(ACKNOWLEDGEMENT);

  expect(await result).toBe('key');
});

test('an upload is aborted after 30 s without progress', async () => {
  const { clock, transfer, result } = await startUpload();

  await clock.advanceTime(30_000);

  expect(await result).toBe('timeout');
  expect(transfer.signal.aborted).toBe(true);
});

test('the end of the session aborts the transfer', async () => {
  const abortController = new AbortController();
  const { transfer } = await startUpload({ signal: abortController.signal });

  abortController.abort();

  expect(transfer.signal.aborted).toBe(true);
});

test('no transfer starts after the end of the session', async () => {
  const { transfer } = await startUpload({ signal: AbortSignal.abort() });

  expect(transfer).toBeUndefined();
});

test.each([
  ['an HTML page', { status: 200, body: '<html></html>' }, 'server'],
  ['an empty body', { status: 200, body: '' }, 'server'],
  [
    'another SHA-256',
    { status: 200, body: '{"remoteKey":"key","sha256":"def"}' },
    'server',
  ],
  ['HTTP 503', { ...ACKNOWLEDGEMENT, status: 503 }, 'server'],
  ['HTTP 429', { status: 429, body: '' }, 'server'],
  ['HTTP 400', { status: 400, body: '' }, 'refused'],
])(
  '%s is not an acknowledgement',
  async (_name, response, expectedErrorCode) => {
    const { transfer, result } = await startUpload();

    transfer.sendResponse(response);

    expect(await result).toBe(expectedErrorCode);
  },
);
