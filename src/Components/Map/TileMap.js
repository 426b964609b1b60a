import { useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { getViewArea } from '../../Domain/mapProjection';
import { MarkerLayer } from './MarkerLayer';
import { RouteLayer } from './RouteLayer';
import { TileLayer } from './TileLayer';
import { useAnimatedView } from './useAnimatedView';
import { useMapGesture } from './useMapGesture';

// The layers are drawn on a grid of this step and translated in between, so that most frames of a
// movement change one transform and redraw nothing.
const REDRAW_STEP = 96;
const MAX_TAP_DISTANCE = 10;

const alignToStep = pixel => Math.floor(pixel / REDRAW_STEP) * REDRAW_STEP;

/** A map made of images and SVG, which needs no map SDK. It moves to each new `targetView`. */
export const TileMap = ({
  size,
  targetView,
  markers,
  routePoints,
  onViewChange,
  onUserMove,
  onPress,
}) => {
  const { view, getView, moveView } = useAnimatedView(targetView);
  const moveGesture = useMapGesture({
    size,
    getView,
    moveView,
    onStart: () => onUserMove(),
    onEnd: onViewChange,
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => onPress(),
  });

  const visibleArea = getViewArea(view, size);
  const left = alignToStep(visibleArea.left);
  const top = alignToStep(visibleArea.top);
  const width = size.width + REDRAW_STEP;
  const height = size.height + REDRAW_STEP;
  const area = useMemo(
    () => ({ left, top, width, height, zoom: view.zoom }),
    [left, top, width, height, view.zoom],
  );
  const transform = [
    { translateX: left - visibleArea.left },
    { translateY: top - visibleArea.top },
  ];

  const reportView = useEffectEvent(onViewChange);
  useEffect(() => {
    moveView(targetView, {
      durationMs: targetView.transitionMs,
      onEnd: endView => reportView(endView),
    });
  }, [targetView, moveView]);

  return (
    <GestureDetector gesture={moveGesture}>
      <View collapsable={false} style={styles.viewport}>
        <View style={{ width, height, transform }}>
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={{ width, height }}>
              <TileLayer hasBackdrop area={area} />
              {routePoints.length > 1 && (
                <RouteLayer area={area} points={routePoints} />
              )}
            </View>
          </GestureDetector>
          <MarkerLayer area={area} markers={markers} />
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
