import { StartupError } from './backend/prerequisites';

/**
 * Runs the body of an npm script. `runBody({ onExit })` registers clean-up tasks, which run in
 * reverse order when it returns an exit code, fails, or is interrupted. A body that returns
 * nothing leaves its servers running until Ctrl-C.
 */
export async function runCommand(runBody) {
  const cleanupTasks = [];
  let isExiting = false;

  async function exitProcess(exitCode) {
    if (isExiting) {
      return;
    }
    isExiting = true;
    for (const runCleanup of cleanupTasks.toReversed()) {
      await runCleanup();
    }
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitProcess(130));
  }
  try {
    const exitCode = await runBody({
      onExit: runCleanup => cleanupTasks.push(runCleanup),
    });
    if (exitCode !== undefined) {
      await exitProcess(exitCode);
    }
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    await exitProcess(1);
  }
}
