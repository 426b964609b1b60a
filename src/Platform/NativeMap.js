import { useTheme } from '@rneui/themed';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../Domain/limits';
import { getViewBounds, TILE_SIZE } from '../Domain/mapProjection';
import {
  MAP_COLORS,
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
} from '../Themes/mapAppearance';
import { MIN_TARGET_SIZE } from '../Themes/metrics';

const TILE_PROPS = {
  tileSize: 512,
  minimumZ: MIN_TILE_ZOOM,
  maximumNativeZ: MAX_TILE_ZOOM,
};
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// Android ignores a polygon's z-index and draws it at 0. React Native also mounts the children in
// this order, and MapKit draws a remounted overlay on top, so no marker may sort between overlays.
const Z_INDEXES = {
  cachedTiles: -2,
  remoteTiles: -1,
  tint: 0,
  routeCasing: 1,
  route: 2,
  firstMarker: 3,
};

// An edge takes the shorter way round the globe, so none spans 180 degrees.
const WORLD_OUTLINE = [
  ...[-179, 0, 179].map(longitude => ({ latitude: 85, longitude })),
  ...[179, 0, -179].map(longitude => ({ latitude: -85, longitude })),
];

function convertToCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

// Regions are used because MapKit ignores a camera's zoom.
function convertToRegion(view, size) {
  const [west, south, east, north] = getViewBounds(view, size);
  return {
    ...convertToCoordinate(view.center),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertToView({ latitude, longitude, longitudeDelta }, { width }) {
  return {
    center: { lat: latitude, lon: longitude },
    zoom: Math.log2((360 * width) / (TILE_SIZE * longitudeDelta)),
  };
}

/** TileMap's counterpart on react-native-maps. It shows the backend's tiles and no provider's map. */
export const NativeMap = ({
  size,
  targetView,
  tileSource,
  markers,
  routePoints,
  onViewChange,
  onUserMove,
  onPress,
}) => {
  const colors = MAP_COLORS[useTheme().theme.mode];
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => convertToRegion(targetView, size));
  const [isReady, setIsReady] = useState(false);
  const routeCoordinates = useMemo(
    () => routePoints.map(convertToCoordinate),
    [routePoints],
  );

  // MapKit reports no region change for the initial region.
  const handleMapReady = () => {
    setIsReady(true);
    onViewChange(targetView);
  };

  const handlePress = ({ nativeEvent }) => {
    if (nativeEvent.action !== 'marker-press') {
      onPress();
    }
  };

  const moveToView = useEffectEvent(view =>
    mapRef.current.animateToRegion(
      convertToRegion(view, size),
      view.transitionMs,
    ),
  );
  useEffect(() => {
    if (isReady) {
      moveToView(targetView);
    }
  }, [isReady, targetView]);

  return (
    <MapView
      ref={mapRef}
      // MapKit has no empty map type; there, `shouldReplaceMapContent` hides Apple's map.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      initialRegion={initialRegion}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
      onMapReady={handleMapReady}
      onPanDrag={() => onUserMove()}
      onDoublePress={() => onUserMove()}
      onPress={handlePress}
      onRegionChangeComplete={region =>
        onViewChange(convertToView(region, size))
      }
    >
      {/* With `offlineMode` the library only reads the cache, whose size the app controls. */}
      <UrlTile
        {...TILE_PROPS}
        offlineMode
        shouldReplaceMapContent
        urlTemplate={tileSource.urlTemplate}
        tileCachePath={tileSource.cacheUri}
        zIndex={Z_INDEXES.cachedTiles}
      />
      <UrlTile
        {...TILE_PROPS}
        urlTemplate={tileSource.urlTemplate}
        zIndex={Z_INDEXES.remoteTiles}
      />
      <Polygon
        coordinates={WORLD_OUTLINE}
        fillColor={colors.tileTint}
        strokeWidth={0}
        zIndex={Z_INDEXES.tint}
      />
      {routeCoordinates.length > 1 && (
        <>
          <Polyline
            coordinates={routeCoordinates}
            strokeColor={colors.routeCasing}
            strokeWidth={ROUTE_CASING_WIDTH}
            zIndex={Z_INDEXES.routeCasing}
          />
          <Polyline
            coordinates={routeCoordinates}
            strokeColor={colors.route}
            strokeWidth={ROUTE_WIDTH}
            zIndex={Z_INDEXES.route}
          />
        </>
      )}
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          stopPropagation
          accessibilityLabel={marker.label}
          anchor={CENTER_ANCHOR}
          coordinate={convertToCoordinate(marker)}
          zIndex={Z_INDEXES.firstMarker + index}
          onPress={() => marker.onPress?.()}
        >
          <View collapsable={false} style={styles.marker}>
            {marker.element}
          </View>
        </Marker>
      ))}
    </MapView>
  );
};

const styles = StyleSheet.create({
  marker: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
