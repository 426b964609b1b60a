import partition from 'lodash/partition';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MissionPin } from '../../Components/Map/MissionPin';
import { indexDriverClusters } from '../../Domain/driverClusters';
import { isPositionStale } from '../../Domain/fleetSummary';
import { isOngoingStatus } from '../../Domain/missionStatus';
import {
  ClusterPin,
  DriverPin,
  MissionDot,
  SelectedDriverPin,
} from './FleetPins';

const useMissionMarkers = ({ missions, isNumbered, onOpenMission }) => {
  const { t } = useTranslation();
  return useMemo(
    () =>
      missions.map(mission => ({
        id: `mission-${mission.id}`,
        lat: mission.lat,
        lon: mission.lon,
        isOngoing: isOngoingStatus(mission.status),
        element: isNumbered ? (
          <MissionPin mission={mission} />
        ) : (
          <MissionDot status={mission.status} />
        ),
        label: t('fleet.map.missionLabel', {
          sequence: mission.sequence,
          customerName: mission.customerName,
          status: t(`status.${mission.status}`),
        }),
        onPress: () => onOpenMission(mission.id),
      })),
    [t, missions, isNumbered, onOpenMission],
  );
};

/** The selected driver stays out of every cluster, on top of the other drivers. */
const useDriverMarkers = ({
  locatedDrivers,
  selectedDriverId,
  zoom,
  serverNowMs,
  onSelectDriver,
  onOpenCluster,
}) => {
  const { t } = useTranslation();
  const clusterIndexes = useMemo(
    () =>
      partition(locatedDrivers, ({ id }) => id !== selectedDriverId).map(
        indexDriverClusters,
      ),
    [locatedDrivers, selectedDriverId],
  );

  return useMemo(() => {
    const getDriverProps = ({ id, displayName, positionAt }) => {
      const isStale = isPositionStale(serverNowMs - positionAt);
      const Pin = id === selectedDriverId ? SelectedDriverPin : DriverPin;
      const name = displayName ?? t('fleet.unknownDriver');
      return {
        element: <Pin displayName={displayName} isStale={isStale} />,
        label: isStale ? t('fleet.map.staleDriverLabel', { name }) : name,
        onPress: () => onSelectDriver(id),
      };
    };
    const getClusterProps = cluster => ({
      element: <ClusterPin driverCount={cluster.drivers.length} />,
      label: t('fleet.driverCount', { count: cluster.drivers.length }),
      onPress: () => onOpenCluster(cluster),
    });

    return clusterIndexes
      .flatMap(listClusters => listClusters(zoom))
      .map(cluster => ({
        id: `driver-${cluster.id}`,
        lat: cluster.lat,
        lon: cluster.lon,
        ...(cluster.drivers.length === 1
          ? getDriverProps(cluster.drivers[0])
          : getClusterProps(cluster)),
      }));
  }, [
    t,
    clusterIndexes,
    selectedDriverId,
    zoom,
    serverNowMs,
    onSelectDriver,
    onOpenCluster,
  ]);
};

/** Returns the AppMap markers. Drivers cover missions, except the selected driver's ongoing ones. */
export const useFleetMarkers = options => {
  const missionMarkers = useMissionMarkers(options);
  const driverMarkers = useDriverMarkers(options);
  const hasSelection = options.selectedDriverId !== undefined;

  return useMemo(() => {
    const [topMarkers, bottomMarkers] = partition(
      missionMarkers,
      marker => hasSelection && marker.isOngoing,
    );
    return [...bottomMarkers, ...driverMarkers, ...topMarkers];
  }, [missionMarkers, driverMarkers, hasSelection]);
};
