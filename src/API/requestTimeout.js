import { AppError } from '../Domain/errors';

/**
 * Runs `sendRequest({ signal, restartTimeout })` and rejects with a `timeout` error once
 * `timeoutMs` passes without a result or a restart. `signal` aborts then, and with `parentSignal`.
 */
export async function runWithTimeout(
  sendRequest,
  { clock, timeoutMs, parentSignal },
) {
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  let timerId = clock.setTimeout(abortRequest, timeoutMs);

  const restartTimeout = () => {
    clock.clearTimeout(timerId);
    timerId = clock.setTimeout(abortRequest, timeoutMs);
  };
  const abortion = new Promise((_resolve, reject) => {
    abortController.signal.addEventListener('abort', () =>
      reject(
        new AppError('timeout', `Request aborted: timeoutMs=${timeoutMs}`),
      ),
    );
  });

  parentSignal?.addEventListener('abort', abortRequest);
  try {
    const response = sendRequest({
      signal: abortController.signal,
      restartTimeout,
    });
    return await Promise.race([abortion, response]);
  } finally {
    clock.clearTimeout(timerId);
    parentSignal?.removeEventListener('abort', abortRequest);
  }
}
