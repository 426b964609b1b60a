import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls another process until `getResult` is truthy, and returns that result. */
export async function waitUntil(getResult, { timeoutMs = 60_000 } = {}) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Condition not met: timeoutMs=${timeoutMs}, condition=${getResult}`,
  );
}
