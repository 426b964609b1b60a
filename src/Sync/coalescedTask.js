import pLimit from 'p-limit';

/**
 * Returns a function that runs the async `runTask`, one run at a time. Requests made during a run
 * share the next one, so each caller gets the outcome of a run that started after its request.
 */
export function createCoalescedTask(runTask) {
  const runSerially = pLimit(1);
  let nextRun = null;

  function startRun() {
    nextRun = null;
    return runTask();
  }

  return function requestRun() {
    nextRun ??= runSerially(startRun);
    return nextRun;
  };
}
