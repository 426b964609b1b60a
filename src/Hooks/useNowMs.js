import { useEffect, useState } from 'react';
import { useServices } from './useRuntime';

/** Returns the current time, and renders again every `intervalMs`. */
export const useNowMs = (intervalMs = 10_000) => {
  const { appState, clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.now);

  useEffect(() => {
    const updateTime = () => {
      setNowMs(clock.now());
      timerId = clock.setTimeout(updateTime, intervalMs);
    };
    let timerId = clock.setTimeout(updateTime, intervalMs);
    return () => clock.clearTimeout(timerId);
  }, [clock, intervalMs]);

  // Timers do not run while the app is suspended.
  useEffect(
    () => appState.subscribe(() => setNowMs(clock.now())),
    [appState, clock],
  );

  return nowMs;
};
