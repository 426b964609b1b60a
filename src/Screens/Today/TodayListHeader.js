import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { useIsShortScreen } from '../../Hooks/useIsShortScreen';
import { AccessBanner } from '../Account/AccessBanner';
import { PasswordReminder } from '../Account/PasswordReminder';
import { TrackingBanner } from '../Tracking/TrackingBanner';
import { DaySummary } from './DaySummary';
import { MalformedMissionsBanner } from './MalformedMissionsBanner';
import { RouteChangeBanner } from './RouteChangeBanner';
import { TodayToolbar } from './TodayToolbar';

/** Everything that scrolls above the mission cards. */
export const TodayListHeader = ({
  finishedMissions,
  openCount,
  refresh,
  ...toolbarProps
}) => {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const hasMissions = finishedMissions.length + openCount > 0;

  return (
    <View>
      <AccessBanner style={styles.notice} />
      <TrackingBanner style={styles.notice} />
      <RouteChangeBanner style={styles.notice} />
      <MalformedMissionsBanner style={styles.notice} />
      <PasswordReminder style={styles.notice} />
      {hasMissions && openCount === 0 && (
        <DaySummary missions={finishedMissions} style={styles.notice} />
      )}
      {hasMissions ? (
        <TodayToolbar
          finishedCount={finishedMissions.length}
          openCount={openCount}
          refresh={refresh}
          {...toolbarProps}
        />
      ) : (
        <View style={!isShort && styles.empty}>
          <EmptyState
            icon="coffee"
            title={t('today.emptyTitle')}
            message={t('today.emptyMessage')}
          >
            <Button
              variant="secondary"
              icon="refresh"
              title={t('common.refresh')}
              isLoading={refresh.isRunning}
              onPress={refresh.run}
            />
          </EmptyState>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { marginTop: 12 },
  empty: { paddingTop: '18%' },
});
