import mapValues from 'lodash/mapValues';
import pLimit from 'p-limit';
import { AppError, getErrorCode } from '../Domain/errors';

/**
 * The lifetime of one session. Controllers reach storage and Redux only through their scope, so
 * that nothing, not even a late response, can write after `close`.
 */
export function createSessionScope({ services, store, i18n }) {
  const abortController = new AbortController();
  const cleanupTasks = [];
  const activeOperations = new Set();
  const isOpen = () => !abortController.signal.aborted;

  function assertOpen() {
    if (!isOpen()) {
      throw new AppError('sessionClosed', 'Session scope is closed');
    }
  }

  function guardStorage(storage) {
    return mapValues(storage, method => async (...args) => {
      assertOpen();
      const operation = method(...args);
      activeOperations.add(operation);
      try {
        return await operation;
      } finally {
        activeOperations.delete(operation);
      }
    });
  }

  /** Runs a task that nobody awaits. An AppError is an expected outcome; anything else is a defect. */
  async function runInBackground(runTask) {
    try {
      assertOpen();
      await runTask();
    } catch (error) {
      if (isOpen() && getErrorCode(error) === 'unexpected') {
        // The message may quote personal data, so only the error type is logged.
        console.error(
          `Background task failed: task=${runTask.name}, errorName=${error?.name}`,
        );
      }
    }
  }

  /** Runs `runTask` in the background every `intervalMs` until the scope closes. */
  function repeatTask(intervalMs, runTask) {
    let timerId = services.clock.setTimeout(handleTimer, intervalMs);
    function handleTimer() {
      timerId = services.clock.setTimeout(handleTimer, intervalMs);
      return runInBackground(runTask);
    }
    cleanupTasks.push(() => services.clock.clearTimeout(timerId));
  }

  /** Calls `listener` after every Redux action until the scope closes. */
  function subscribeToStore(listener) {
    cleanupTasks.push(store.subscribe(listener));
  }

  /** Runs `handleChange(value)` in the background whenever `selectValue` returns a new value. */
  function watchState(selectValue, handleChange) {
    let handledValue = selectValue(store.getState());
    subscribeToStore(() => {
      const value = selectValue(store.getState());
      if (value !== handledValue) {
        handledValue = value;
        runInBackground(() => handleChange(value));
      }
    });
  }

  /** Resolves when every clean-up task and every storage operation in progress has ended. */
  async function close() {
    abortController.abort();
    const cleanups = cleanupTasks
      .splice(0)
      .map(async runCleanup => runCleanup());
    await Promise.allSettled([...cleanups, ...activeOperations]);
  }

  return {
    services: {
      ...services,
      database: guardStorage(services.database),
      settings: guardStorage(services.settings),
      files: { ...guardStorage(services.files), getUri: services.files.getUri },
    },
    i18n,
    signal: abortController.signal,
    isOpen,
    getState() {
      assertOpen();
      return store.getState();
    },
    dispatch(action) {
      if (isOpen()) {
        store.dispatch(action);
      }
    },
    subscribeToStore,
    watchState,
    /** The write lock. Use it wherever a database write depends on state that was just read. */
    runExclusive: pLimit(1),
    runInBackground,
    repeatTask,
    onClose: runCleanup => cleanupTasks.push(runCleanup),
    close,
  };
}
