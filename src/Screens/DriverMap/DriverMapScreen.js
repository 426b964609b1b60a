import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../Components/EmptyState';
import { RefreshPill } from '../../Components/Fleet/RefreshPill';
import { ResourcePlaceholder } from '../../Components/Fleet/ResourcePlaceholder';
import { StaleDataBanner } from '../../Components/Fleet/StaleDataBanner';
import { Screen, ScreenContent } from '../../Components/Screen';
import { TabHeader } from '../../Components/TabHeader';
import {
  combineResources,
  useFleetMissions,
  useFleetSummary,
} from '../../Hooks/useFleet';
import { useServerNowMs } from '../../Hooks/useServerNowMs';
import { FleetMap } from './FleetMap';

/** A fleet with more missions shows only the selected driver's. */
const MAX_FLEET_PIN_COUNT = 300;
const EMPTY_LIST = [];

/** A summary restored from SQLite has no coordinates, and would read as "no driver located". */
const useLocatedSummary = () => {
  const summary = useFleetSummary();
  return summary.isRestored
    ? { ...summary, data: null, receivedAt: null }
    : summary;
};

/** The selected driver is the route's `driverId` parameter, so that other screens can set it. */
export const DriverMapScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const summary = useLocatedSummary();
  const serverNowMs = useServerNowMs(summary);

  const { drivers = EMPTY_LIST, counts } = summary.data ?? {};
  const locatedDrivers = useMemo(
    () => drivers.filter(driver => driver.coordinates),
    [drivers],
  );
  const selectedDriver = drivers.find(
    driver => driver.id === route.params?.driverId && driver.counts.total > 0,
  );

  const showsMissions =
    Boolean(selectedDriver) || counts?.total <= MAX_FLEET_PIN_COUNT;
  const missionList = useFleetMissions({
    counter: 'total',
    driverId: selectedDriver?.id,
    isEnabled: showsMissions,
  });
  const missions = (showsMissions && missionList.data?.missions) || EMPTY_LIST;
  const resources = showsMissions ? [summary, missionList] : [summary];
  const mapResource = combineResources(resources);
  const pendingResource = resources.find(({ data }) => !data);

  const selectDriver = useCallback(
    driverId => navigation.setParams({ driverId }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader
        overline={
          summary.data
            ? t('fleet.map.locatedCount', { count: locatedDrivers.length })
            : t('tabs.FleetBoard')
        }
        title={t('tabs.DriverMap')}
        trailing={<RefreshPill resource={mapResource} />}
      />
      <StaleDataBanner resource={mapResource} style={styles.notice} />
      {locatedDrivers.length + missions.length > 0 ? (
        <FleetMap
          locatedDrivers={locatedDrivers}
          missions={missions}
          showsMissions={showsMissions}
          selectedDriver={selectedDriver}
          serverNowMs={serverNowMs}
          onSelectDriver={selectDriver}
        />
      ) : (
        <ScreenContent>
          {pendingResource ? (
            <ResourcePlaceholder resource={pendingResource} />
          ) : (
            <EmptyState
              icon="map-marker-off-outline"
              title={t('fleet.map.noPositionsTitle')}
              message={t('fleet.map.noPositionsMessage')}
            />
          )}
        </ScreenContent>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
});
