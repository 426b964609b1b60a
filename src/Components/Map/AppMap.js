import noop from 'lodash/noop';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getPaddingOffset,
  getViewBounds,
  panView,
  resolveCamera,
  zoomView,
} from '../../Domain/mapProjection';
import { useControllers, useServices } from '../../Hooks/useRuntime';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../Themes/metrics';
import { MapAttribution } from './MapAttribution';
import { MapButtons } from './MapButtons';
import { TileMap } from './TileMap';
import { useLayoutSize } from './useLayoutSize';

const TRANSITION_MS = 250;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const EMPTY_LIST = [];

/**
 * An interactive map, drawn by the native map where there is one.
 *
 * - `camera` is `{ center, zoom }` or `{ points }` to fit. It is applied when its identity changes.
 * - A marker is `{ id, lat, lon, element, label, onPress }`; later ones are on top.
 * - A camera or a marker with `transitionMs` takes that long to reach its position.
 * - `padding` gives the `top`, `right`, `bottom` and `left` strips that other views cover.
 * - `onCameraChange({ center, zoom, bounds })` fires when a movement ends.
 * - `children` are more MapButtons, placed under the zoom buttons.
 */
export const AppMap = ({
  camera,
  markers = EMPTY_LIST,
  routePoints = EMPTY_LIST,
  padding,
  hasZoomButtons = true,
  style,
  onCameraChange = noop,
  onUserMove = noop,
  onPress = noop,
  children,
}) => {
  const { t } = useTranslation();
  const { mapTiles } = useControllers();
  const MapView = useServices().views.NativeMap ?? TileMap;
  const [size, handleLayout] = useLayoutSize();
  const [targetView, setTargetView] = useState(null);
  const latestViewRef = useRef(null);
  /** The camera that the user has moved away from, which a new layout must not restore. */
  const abandonedCameraRef = useRef(null);

  const insets = { ...NO_PADDING, ...padding };
  const paddingOffset = getPaddingOffset(insets);

  const moveToView = (view, transitionMs = TRANSITION_MS) => {
    const isFirstView = latestViewRef.current === null;
    latestViewRef.current = view;
    setTargetView({ ...view, transitionMs: isFirstView ? 0 : transitionMs });
  };

  const handleViewChange = view => {
    latestViewRef.current = view;
    onCameraChange({
      ...panView(view, paddingOffset),
      bounds: getViewBounds(view, size),
    });
  };

  const handleUserMove = () => {
    abandonedCameraRef.current = camera;
    onUserMove();
  };

  const changeZoom = zoomStep => {
    const view = latestViewRef.current;
    handleUserMove();
    moveToView(zoomView(view, Math.round(view.zoom + zoomStep), paddingOffset));
  };

  // Fitted points stay clear of the column of buttons.
  const cameraInsets = camera.points
    ? { ...insets, right: insets.right + MIN_TARGET_SIZE }
    : insets;
  const applyCamera = useEffectEvent(() =>
    moveToView(resolveCamera(camera, size, cameraInsets), camera.transitionMs),
  );
  useEffect(() => {
    if (size && camera !== abandonedCameraRef.current) {
      abandonedCameraRef.current = null;
      applyCamera();
    }
  }, [camera, size, insets.top, insets.right, insets.bottom, insets.left]);

  const zoomButtons = [
    { icon: 'plus', label: t('map.zoomIn'), onPress: () => changeZoom(1) },
    { icon: 'minus', label: t('map.zoomOut'), onPress: () => changeZoom(-1) },
  ];

  return (
    <View testID="map" style={[styles.map, style]} onLayout={handleLayout}>
      {targetView && (
        <MapView
          size={size}
          targetView={targetView}
          tileSource={mapTiles.getTileSource()}
          markers={markers}
          routePoints={routePoints}
          onViewChange={handleViewChange}
          onUserMove={handleUserMove}
          onPress={onPress}
        />
      )}
      <View style={[styles.overlay, insets]}>
        <MapAttribution />
        {targetView && hasZoomButtons && <MapButtons buttons={zoomButtons} />}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 10,
    padding: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
});
