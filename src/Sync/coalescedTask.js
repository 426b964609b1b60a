/**
 * Returns a function that runs the async `runTask`, one run at a time. Requests made during a run
 * cause one more run. The returned promise settles when no request is left.
 */
export function createCoalescedTask(runTask) {
  let activeRun = null;
  let isRunRequested = false;

  async function runWhileRequested() {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await runTask();
      }
    } finally {
      activeRun = null;
    }
  }

  return function requestRun() {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  };
}
