import { useEffect, useState } from 'react';
import { useServices } from './useRuntime';

/** Returns the current time, and renders again every `intervalMs`. */
export const useNowMs = (intervalMs = 10_000) => {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.now);

  useEffect(() => {
    const updateTime = () => {
      setNowMs(clock.now());
      timerId = clock.setTimeout(updateTime, intervalMs);
    };
    let timerId = clock.setTimeout(updateTime, intervalMs);
    return () => clock.clearTimeout(timerId);
  }, [clock, intervalMs]);

  return nowMs;
};
