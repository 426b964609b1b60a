import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppMap } from '../../Components/Map/AppMap';
import { MapButtons } from '../../Components/Map/MapButtons';
import { useLayoutSize } from '../../Components/Map/useLayoutSize';
import { MIN_TILE_ZOOM } from '../../Domain/limits';
import { useIsNarrowScreen } from '../../Hooks/useIsNarrowScreen';
import { SCREEN_MARGIN } from '../../Themes/metrics';
import { ClusterSheet } from './ClusterSheet';
import { FleetCard, SelectedDriverCard } from './MapCard';
import { LegendSheet } from './MapLegend';
import { useFleetMarkers } from './useFleetMarkers';

const CARD_MARGIN = 12;
// Past this count, pins are numbered only from this zoom on, where they no longer overlap.
const MAX_NUMBERED_PIN_COUNT = 40;
const NUMBERED_PIN_ZOOM = 16;

function getDriverPoints({ coordinates }) {
  return coordinates ? [coordinates] : [];
}

/** The map of `locatedDrivers` and `missions`, of which at least one is not empty. */
export const FleetMap = ({
  locatedDrivers,
  missions,
  showsMissions,
  selectedDriver,
  serverNowMs,
  onSelectDriver,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const [cardSize, handleCardLayout] = useLayoutSize();
  const [zoom, setZoom] = useState(MIN_TILE_ZOOM);
  const [camera, setCamera] = useState(null);
  const [fittedSubject, setFittedSubject] = useState(null);
  const [clusterDriverIds, setClusterDriverIds] = useState(null);
  const [isLegendOpen, setIsLegendOpen] = useState(false);

  const fitCamera = () => {
    const drivers = selectedDriver ? [selectedDriver] : locatedDrivers;
    const points = [...drivers.flatMap(getDriverPoints), ...missions];
    setCamera({
      points:
        points.length > 0 ? points : locatedDrivers.flatMap(getDriverPoints),
    });
  };
  const openMission = useCallback(
    missionId => navigation.navigate('MissionReview', { missionId }),
    [navigation],
  );
  const openCluster = useCallback(({ lat, lon, drivers, splitZoom }) => {
    if (splitZoom) {
      setCamera({ center: { lat, lon }, zoom: splitZoom });
    } else {
      setClusterDriverIds(new Set(drivers.map(({ id }) => id)));
    }
  }, []);
  const selectClusterDriver = driver => {
    setClusterDriverIds(null);
    onSelectDriver(driver.id);
  };

  // The camera follows a new selection and the first pins, but not each periodic refresh.
  const subject = [
    selectedDriver?.id,
    missions.length > 0,
    locatedDrivers.length > 0,
  ].join();
  if (subject !== fittedSubject) {
    setFittedSubject(subject);
    fitCamera();
  }

  const markers = useFleetMarkers({
    missions,
    isNumbered:
      missions.length <= MAX_NUMBERED_PIN_COUNT || zoom >= NUMBERED_PIN_ZOOM,
    locatedDrivers,
    selectedDriverId: selectedDriver?.id,
    zoom,
    serverNowMs,
    onSelectDriver,
    onOpenCluster: openCluster,
    onOpenMission: openMission,
  });

  return (
    <View style={styles.container}>
      <AppMap
        camera={camera}
        markers={markers}
        hasZoomButtons={!selectedDriver || !isNarrowScreen}
        padding={{ bottom: (cardSize?.height ?? 0) + CARD_MARGIN }}
        onCameraChange={view => setZoom(Math.floor(view.zoom))}
        onPress={() => onSelectDriver(undefined)}
      />
      <View style={styles.buttons}>
        <MapButtons
          buttons={[
            {
              icon: 'fit-to-screen-outline',
              label: t('fleet.map.fitAll'),
              onPress: fitCamera,
            },
          ]}
        />
      </View>
      <View style={styles.card} onLayout={handleCardLayout}>
        {selectedDriver ? (
          <SelectedDriverCard
            driver={selectedDriver}
            serverNowMs={serverNowMs}
            onOpenLegend={() => setIsLegendOpen(true)}
            onClose={() => onSelectDriver(undefined)}
          />
        ) : (
          <FleetCard
            hasPositions={locatedDrivers.length > 0}
            hasMissionPins={showsMissions}
            onOpenLegend={() => setIsLegendOpen(true)}
          />
        )}
      </View>
      {clusterDriverIds && (
        <ClusterSheet
          drivers={locatedDrivers.filter(({ id }) => clusterDriverIds.has(id))}
          serverNowMs={serverNowMs}
          onSelect={selectClusterDriver}
          onClose={() => setClusterDriverIds(null)}
        />
      )}
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  buttons: { position: 'absolute', top: SCREEN_MARGIN, left: SCREEN_MARGIN },
  card: {
    position: 'absolute',
    right: CARD_MARGIN,
    bottom: CARD_MARGIN,
    left: CARD_MARGIN,
  },
});
