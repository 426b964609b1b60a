import { computeDestinationPoint } from 'geolib';
import random from 'lodash/random';
import { DEPOT } from '../../town/townAddresses';
import { getControls, subscribeToControls } from '../previewControls';

const FIX_INTERVAL_MS = 1000;
const NOISY_ACCURACY_M = 30;

function addNoise(position) {
  const { latitude, longitude } = computeDestinationPoint(
    position,
    random(NOISY_ACCURACY_M),
    random(360),
  );
  return {
    ...position,
    lat: latitude,
    lon: longitude,
    accuracyM: NOISY_ACCURACY_M,
  };
}

/** The `position` control. The vehicle starts at the depot. */
export function getVehiclePosition() {
  return {
    accuracyM: 8,
    headingDeg: null,
    ...(getControls().position ?? DEPOT),
  };
}

/**
 * Reports the vehicle's position on each change of the controls, and otherwise every second. The
 * `gpsSignal` control is 'good', 'noisy' or 'lost'.
 */
export function createFakeLocation(clock) {
  function watchPosition({ onFix }) {
    let timerId = setTimeout(reportFix, 0);

    function reportFix() {
      clearTimeout(timerId);
      timerId = setTimeout(reportFix, FIX_INTERVAL_MS);
      const { gpsSignal } = getControls();
      const position = getVehiclePosition();
      const { lat, lon, accuracyM, headingDeg } =
        gpsSignal === 'noisy' ? addNoise(position) : position;
      if (gpsSignal !== 'lost') {
        onFix({ lat, lon, accuracyM, headingDeg, at: clock.now() });
      }
    }

    const unsubscribe = subscribeToControls(reportFix);
    return () => {
      clearTimeout(timerId);
      unsubscribe();
    };
  }

  return { watchPosition };
}
