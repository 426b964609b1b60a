const teardownTasks = [];

/** Registers a task that runs when the current test, scenario or benchmark ends. */
export function onTeardown(runTask) {
  teardownTasks.push(runTask);
}

/** Runs the tasks in reverse order. One that throws does not prevent the others. */
export async function runTeardown() {
  const runTask = teardownTasks.pop();
  if (runTask) {
    try {
      await runTask();
    } finally {
      await runTeardown();
    }
  }
}
