import { useCallback, useEffect, useRef, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

function interpolateView(start, end, fraction) {
  const interpolate = (from, to) => from + (to - from) * fraction;
  return {
    center: {
      lat: interpolate(start.center.lat, end.center.lat),
      lon: interpolate(start.center.lon, end.center.lon),
    },
    zoom: interpolate(start.zoom, end.zoom),
  };
}

function isSameView(first, second) {
  return (
    first.center.lat === second.center.lat &&
    first.center.lon === second.center.lon &&
    first.zoom === second.zoom
  );
}

/** Holds a `{ center, zoom }` view. `moveView` replaces any movement in progress. */
export const useAnimatedView = initialView => {
  const isMotionReduced = useReducedMotion();
  const [view, setView] = useState(initialView);
  // Several gesture events can arrive between two renders.
  const viewRef = useRef(initialView);
  const frameIdRef = useRef(null);

  const moveView = useCallback(
    (endView, { durationMs = 0, easing = Easing.linear, onEnd } = {}) => {
      const startView = viewRef.current;
      const isImmediate =
        durationMs === 0 || isMotionReduced || isSameView(startView, endView);
      let startMs = null;

      const drawFrame = frameMs => {
        startMs ??= frameMs;
        const elapsedMs = frameMs - startMs;
        const isLastFrame = isImmediate || elapsedMs >= durationMs;
        viewRef.current = isLastFrame
          ? endView
          : interpolateView(startView, endView, easing(elapsedMs / durationMs));
        setView(viewRef.current);
        if (isLastFrame) {
          onEnd?.(endView);
        } else {
          frameIdRef.current = requestAnimationFrame(drawFrame);
        }
      };

      cancelAnimationFrame(frameIdRef.current);
      if (isImmediate) {
        drawFrame(0);
      } else {
        frameIdRef.current = requestAnimationFrame(drawFrame);
      }
    },
    [isMotionReduced],
  );

  useEffect(() => () => cancelAnimationFrame(frameIdRef.current), []);

  return { view, getView: () => viewRef.current, moveView };
};
