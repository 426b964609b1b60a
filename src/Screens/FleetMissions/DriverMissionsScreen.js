import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { DriverProgress } from '../../Components/Fleet/DriverProgress';
import { Screen } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { sortMissions } from '../../Domain/missionListing';
import {
  combineResources,
  useFleetMissions,
  useFleetSummary,
} from '../../Hooks/useFleet';
import { useServerNowMs } from '../../Hooks/useServerNowMs';
import { FleetMissionList } from './FleetMissionList';

export const DriverMissionsScreen = ({ navigation, route }) => {
  const { driverId } = route.params;
  const { t } = useTranslation();
  const summary = useFleetSummary();
  const serverNowMs = useServerNowMs(summary);
  const missionList = useFleetMissions({ counter: 'total', driverId });

  const driver = summary.data?.drivers.find(({ id }) => id === driverId);
  const showOnMap = () =>
    navigation.popTo('Tabs', { screen: 'DriverMap', params: { driverId } });

  return (
    <Screen>
      <ScreenHeader title={t('fleet.driverMissions.title')} />
      <FleetMissionList
        resource={combineResources([missionList, summary])}
        missions={sortMissions(missionList.data?.missions ?? [])}
        header={
          driver && (
            <Card style={styles.driver}>
              <DriverProgress driver={driver} serverNowMs={serverNowMs} />
              {driver.counts.total > 0 && (
                <Button
                  isCompact
                  variant="secondary"
                  icon="map-outline"
                  title={t('fleet.driverMissions.showOnMap')}
                  onPress={showOnMap}
                />
              )}
            </Card>
          )
        }
        emptyState={{
          icon: 'calendar-blank-outline',
          title: t('fleet.driverMissions.emptyTitle'),
          message: t('fleet.driverMissions.emptyMessage'),
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  driver: { gap: 12 },
});
