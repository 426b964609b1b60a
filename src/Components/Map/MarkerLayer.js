import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { projectPosition } from '../../Domain/mapProjection';
import { MIN_TARGET_SIZE } from '../../Themes/metrics';
import { Touchable } from '../Touchable';
import { useAnimatedView } from './useAnimatedView';

// A marker of any smaller size is centred in a frame of this size.
const FRAME_SIZE = 160;

const Marker = ({ marker, area }) => {
  const { lat, lon, element, label, transitionMs, onPress } = marker;
  const { view, moveView } = useAnimatedView({ center: { lat, lon }, zoom: 0 });

  useEffect(() => {
    moveView({ center: { lat, lon }, zoom: 0 }, { durationMs: transitionMs });
  }, [lat, lon, transitionMs, moveView]);

  const { x, y } = projectPosition(view.center, area.zoom);
  const left = x - area.left - FRAME_SIZE / 2;
  const top = y - area.top - FRAME_SIZE / 2;
  const isInArea =
    Math.min(left, top) > -FRAME_SIZE && left < area.width && top < area.height;
  if (!isInArea) {
    return null;
  }

  return (
    <View
      style={[
        styles.frame,
        { transform: [{ translateX: left }, { translateY: top }] },
      ]}
    >
      {onPress ? (
        <Touchable
          aria-label={label}
          style={styles.target}
          onPress={() => onPress()}
        >
          {element}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label} style={styles.image}>
          {element}
        </View>
      )}
    </View>
  );
};

export const MarkerLayer = memo(({ area, markers }) =>
  markers.map(marker => <Marker key={marker.id} marker={marker} area={area} />),
);

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: { pointerEvents: 'none' },
});
