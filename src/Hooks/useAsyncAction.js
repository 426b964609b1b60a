import { useRef, useState } from 'react';
import { getErrorCode } from '../Domain/errors';
import { useErrorToast } from './useErrorToast';

/**
 * Wraps an async user action. `run` ignores a second tap while the first is running and never
 * rejects: a failure sets `errorCode` and shows a toast, unless the screen shows it inline.
 */
export const useAsyncAction = (performAction, { showsToast = true } = {}) => {
  const showErrorToast = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const isRunningRef = useRef(false);

  const run = async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorCode(null);
    try {
      await performAction(...args);
    } catch (error) {
      setErrorCode(getErrorCode(error));
      if (showsToast) {
        showErrorToast(error);
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return { run, isRunning, errorCode };
};
