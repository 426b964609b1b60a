import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import minBy from 'lodash/minBy';

/** Friday 10:42 in Paris. */
const DEFAULT_START_MS = Date.parse('2027-01-08T09:42:00Z');

/** A `clock` service that moves only when told to. Timers follow elapsed time, as on a phone. */
export function createManualClock(startMs = DEFAULT_START_MS) {
  const timers = new Set();
  let elapsedMs = 0;
  let wallOffsetMs = startMs;

  const findNextTimer = () => minBy([...timers], 'dueMs');

  /** Runs each timer that falls due, and lets its promises settle before the next one. */
  async function advanceTime(durationMs) {
    const endMs = elapsedMs + durationMs;
    await yieldToEventLoop();
    for (
      let timer = findNextTimer();
      timer?.dueMs <= endMs;
      timer = findNextTimer()
    ) {
      timers.delete(timer);
      elapsedMs = timer.dueMs;
      timer.callback();
      await yieldToEventLoop();
    }
    elapsedMs = endMs;
  }

  return {
    now: () => wallOffsetMs + elapsedMs,
    setTimeout(callback, delayMs) {
      const timer = { callback, dueMs: elapsedMs + delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout(timer) {
      timers.delete(timer);
    },
    advanceTime,
    /** Changes the time of day without firing a timer. */
    setTime(epochMs) {
      wallOffsetMs = epochMs - elapsedMs;
    },
  };
}
