import { getServerNowMs } from '../Domain/fleetSummary';
import { useNowMs } from './useNowMs';

/** Returns the server's time, so that the age of a position is right on a phone whose clock is not. */
export const useServerNowMs = summary => getServerNowMs(summary, useNowMs());
