import { createBackendClient } from '../../src/API/backendClient';
import { REQUEST_TIMEOUT_MS } from '../../src/API/requestTimeout';
import { getErrorCode } from '../../src/Domain/errors';
import { createManualClock } from '../fakes/manualClock';

/** Starts a request whose ID token arrives only on `provideToken`. */
async function startRequest() {
  const clock = createManualClock();
  let resolveToken;
  const token = new Promise(resolve => {
    resolveToken = resolve;
  });
  const auth = {
    authStateReady: async () => {},
    currentUser: { uid: 'driver', getIdToken: () => token },
  };
  const request = jest.fn();
  const client = createBackendClient({ firebase: { auth }, clock });
  const result = client.sendRequest(request).catch(getErrorCode);
  await clock.advanceTime(0);

  async function provideToken() {
    resolveToken('token');
    await clock.advanceTime(0);
  }
  return { auth, clock, request, result, provideToken };
}

test('sends the request once it has a token', async () => {
  const { request, provideToken } = await startRequest();

  await provideToken();

  expect(request).toHaveBeenCalledTimes(1);
});

test('does not send a request that timed out while it waited for its token', async () => {
  const { clock, request, result, provideToken } = await startRequest();

  await clock.advanceTime(REQUEST_TIMEOUT_MS);
  await provideToken();

  expect(await result).toBe('timeout');
  expect(request).not.toHaveBeenCalled();
});

test("does not send a request with the next user's token", async () => {
  const { auth, request, provideToken } = await startRequest();

  auth.currentUser = { uid: 'next-driver' };
  await provideToken();

  expect(request).not.toHaveBeenCalled();
});
