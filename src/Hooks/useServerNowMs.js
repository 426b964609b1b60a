import { useNowMs } from './useNowMs';

/**
 * Returns the current time on the clock that computed the fleet `summary`, so that the age of a
 * position is right on a phone whose clock is not.
 */
export const useServerNowMs = ({ data, receivedAt }) => {
  const nowMs = useNowMs();
  return data ? data.computedAt + Math.max(0, nowMs - receivedAt) : nowMs;
};
