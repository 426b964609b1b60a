import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { SyncBadge } from '../../Components/SyncBadge';
import { TabHeader } from '../../Components/TabHeader';
import { isClosedStatus } from '../../Domain/missionStatus';
import { useFormatters } from '../../Hooks/useFormatters';
import { useIsNarrowScreen } from '../../Hooks/useIsNarrowScreen';
import { useSyncStatus } from '../../Hooks/useSync';
import { TrackingIndicator } from '../Tracking/TrackingIndicator';
import { RouteProgress } from './RouteProgress';

export const TodayHeader = ({ missions, currentMission, nowMs }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const { pendingCount } = useSyncStatus();
  const isNarrow = useIsNarrowScreen();
  const doneCount = missions.filter(mission =>
    isClosedStatus(mission.status),
  ).length;

  return (
    <TabHeader
      overline={upperFirst(formatWeekdayDate(nowMs))}
      title={t('today.title')}
      trailing={<SyncBadge isCompact={isNarrow && pendingCount > 0} />}
    >
      {missions.length > 0 && (
        <View style={styles.progress}>
          <RouteProgress
            missions={missions}
            currentMission={currentMission}
            doneCount={doneCount}
          />
          <View style={styles.captions}>
            <AppText
              variant="secondaryStrong"
              color="onPrimary"
              maxFontSizeMultiplier={1.3}
            >
              {t('today.progress', {
                count: doneCount,
                totalCount: missions.length,
              })}
            </AppText>
            <TrackingIndicator />
          </View>
        </View>
      )}
    </TabHeader>
  );
};

const styles = StyleSheet.create({
  progress: { gap: 8 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
