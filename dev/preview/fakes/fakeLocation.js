import { DEPOT } from '../../town/townAddresses';
import { getControls, subscribeToControls } from '../previewControls';

const FIX_INTERVAL_MS = 1000;

/** Reports the `position` control every second and on each change. The vehicle starts at the depot. */
export function createFakeLocation(clock) {
  function watchPosition({ onFix }) {
    const reportFix = () => {
      const {
        lat,
        lon,
        accuracyM = 8,
        headingDeg = null,
      } = getControls().position ?? DEPOT;
      onFix({ lat, lon, accuracyM, headingDeg, at: clock.now() });
    };
    const intervalId = setInterval(reportFix, FIX_INTERVAL_MS);
    const unsubscribe = subscribeToControls(reportFix);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }

  return { watchPosition };
}
