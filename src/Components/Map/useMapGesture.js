import { Easing } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { panView, zoomView } from '../../Domain/mapProjection';

const INERTIA_DURATION_MS = 400;

/** Returns the pan and pinch gesture of a TileMap. */
export const useMapGesture = ({ size, getView, moveView, onStart, onEnd }) => {
  const inertiaMs = useReducedMotion() ? 0 : INERTIA_DURATION_MS;

  const panGesture = usePanGesture({
    disableReanimated: true,
    averageTouches: true,
    onActivate: onStart,
    onUpdate: ({ changeX, changeY }) =>
      moveView(panView(getView(), { x: -changeX, y: -changeY })),
    onDeactivate: ({ velocityX, velocityY }) => {
      // A uniform deceleration covers half the distance of a constant velocity.
      const travelS = inertiaMs / 2000;
      moveView(
        panView(getView(), {
          x: -velocityX * travelS,
          y: -velocityY * travelS,
        }),
        { durationMs: inertiaMs, easing: Easing.out(Easing.quad), onEnd },
      );
    },
  });

  const pinchGesture = usePinchGesture({
    disableReanimated: true,
    onActivate: onStart,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      moveView(
        zoomView(getView(), getView().zoom + Math.log2(scaleChange), {
          x: focalX - size.width / 2,
          y: focalY - size.height / 2,
        }),
      ),
    onDeactivate: () => onEnd(getView()),
  });

  return useSimultaneousGestures(panGesture, pinchGesture);
};
