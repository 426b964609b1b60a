import { useTheme } from '@rneui/themed';
import keyBy from 'lodash/keyBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { useFleetMissions, useFleetSummary } from '../../Hooks/useFleet';
import { FleetMissionList } from './FleetMissionList';

const FIRST_PAGE_SIZE = 50;
const PROBLEM_COUNTERS = ['delayed', 'partial', 'failed'];

export const CounterMissionsScreen = ({ route }) => {
  const { counter } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const summary = useFleetSummary({ isEnabled: false });
  const [maxCount, setMaxCount] = useState(FIRST_PAGE_SIZE);
  const missionList = useFleetMissions({ counter, maxCount });

  const { missions = [], nextMaxCount } = missionList.data ?? {};
  const driversById = keyBy(summary.data?.drivers, 'id');
  const getDriverName = ({ driverId }) =>
    driversById[driverId]?.displayName || undefined;

  const loadMoreMissions = () => {
    if (nextMaxCount) {
      setMaxCount(nextMaxCount);
    }
  };

  return (
    <Screen>
      <ScreenHeader title={t(`fleet.counters.${counter}.title`)} />
      <FleetMissionList
        resource={missionList}
        missions={missions}
        getCaption={getDriverName}
        emptyState={{
          ...(PROBLEM_COUNTERS.includes(counter)
            ? { icon: 'check', tone: 'success' }
            : { icon: 'clipboard-text-outline' }),
          title: t(`fleet.counters.${counter}.emptyTitle`),
          message: t('fleet.counters.emptyMessage'),
        }}
        onEndReached={loadMoreMissions}
        ListFooterComponent={
          nextMaxCount && !missionList.errorCode ? (
            <ActivityIndicator
              aria-label={t('fleet.loading')}
              color={colors.accent}
              style={styles.footer}
            />
          ) : null
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { paddingBottom: 16 },
});
