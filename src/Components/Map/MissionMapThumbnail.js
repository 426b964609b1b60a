import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getViewArea } from '../../Domain/mapProjection';
import { useControllers } from '../../Hooks/useRuntime';
import { MapAttribution } from './MapAttribution';
import { MissionPin } from './MissionPin';
import { RouteLayer } from './RouteLayer';
import { TileLayer } from './TileLayer';
import { useLayoutSize } from './useLayoutSize';

const THUMBNAIL_ZOOM = 16;

/** A still map of a mission's street, with the cached route that leads to it. */
export const MissionMapThumbnail = ({ mission }) => {
  const { t } = useTranslation();
  const { navigation } = useControllers();
  const [size, handleLayout] = useLayoutSize();
  const [routePoints, setRoutePoints] = useState(null);

  const { id, lat, lon } = mission;
  const area = useMemo(
    () =>
      size && getViewArea({ center: { lat, lon }, zoom: THUMBNAIL_ZOOM }, size),
    [lat, lon, size],
  );

  useEffect(() => {
    navigation.loadPlannedPoints(id, setRoutePoints);
    return () => setRoutePoints(null);
  }, [navigation, id, lat, lon]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.thumbnail', { address: mission.address })}
      style={styles.thumbnail}
      onLayout={handleLayout}
    >
      {area && <TileLayer area={area} />}
      {area && routePoints && <RouteLayer area={area} points={routePoints} />}
      <MissionPin mission={mission} tone="accent" />
      <MapAttribution />
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
