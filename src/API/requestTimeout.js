import { AppError } from '../Domain/errors';

export const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Runs `sendRequest({ signal, restartTimeout })` and rejects with a `timeout` error once
 * `timeoutMs` passes without a result or a restart. `signal` aborts then, and with `parentSignal`.
 */
export async function runWithTimeout(
  sendRequest,
  { clock, timeoutMs, parentSignal },
) {
  const createAbortError = () =>
    new AppError('timeout', `Request aborted: timeoutMs=${timeoutMs}`);
  if (parentSignal?.aborted) {
    throw createAbortError();
  }

  const abortController = new AbortController();
  const { signal } = abortController;
  const abortRequest = () => abortController.abort();
  const abortRejection = new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(createAbortError()));
  });
  let timerId = clock.setTimeout(abortRequest, timeoutMs);
  let isSettled = false;

  // A native progress event can arrive after the response.
  function restartTimeout() {
    if (!isSettled) {
      clock.clearTimeout(timerId);
      timerId = clock.setTimeout(abortRequest, timeoutMs);
    }
  }

  parentSignal?.addEventListener('abort', abortRequest);
  try {
    const response = sendRequest({ signal, restartTimeout });
    return await Promise.race([abortRejection, response]);
  } finally {
    isSettled = true;
    clock.clearTimeout(timerId);
    parentSignal?.removeEventListener('abort', abortRequest);
  }
}
