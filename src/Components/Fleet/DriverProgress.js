import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDoneCount } from '../../Domain/fleetCounters';
import { useFormatters } from '../../Hooks/useFormatters';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { useAgeFormatter } from './useAgeFormatter';

const ACTIVITY_APPEARANCE = {
  live: { icon: 'crosshairs-gps', color: 'textSecondary' },
  stale: { icon: 'crosshairs-question', color: 'warning' },
  off: { icon: 'crosshairs-off', color: 'warning' },
  paused: { icon: 'pause-circle-outline', color: 'textSecondary' },
  noPosition: { icon: 'crosshairs', color: 'textSecondary' },
  notStarted: { icon: 'clock-outline', color: 'textSecondary' },
  finished: { icon: 'flag-checkered', color: 'success' },
  noMissions: { icon: 'calendar-blank-outline', color: 'textSecondary' },
};

/** One driver of the fleet summary. `serverNowMs` is the current time on the summary's clock. */
export const DriverProgress = ({ driver, serverNowMs }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const formatAge = useAgeFormatter();
  const { counts, activity, currentCustomerName, positionAt } = driver;

  const displayName = driver.displayName ?? t('fleet.unknownDriver');
  const doneCount = getDoneCount(counts);
  const { icon, color } = ACTIVITY_APPEARANCE[activity];
  const activityText = t(`fleet.activity.${activity}`, {
    context: currentCustomerName ? 'onSite' : undefined,
    customerName: currentCustomerName,
    age: positionAt && formatAge(serverNowMs - positionAt),
    duration: positionAt && formatDuration(serverNowMs - positionAt),
  });

  return (
    <View style={styles.row}>
      <Avatar name={displayName} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="emphasis" style={styles.name}>
            {displayName}
          </AppText>
          <View style={styles.figures}>
            {counts.delayed > 0 && (
              <Chip
                tone="danger"
                label={t('fleet.lateCount', { count: counts.delayed })}
              />
            )}
            {counts.total > 0 && (
              <AppText variant="label">{`${doneCount}/${counts.total}`}</AppText>
            )}
          </View>
        </View>
        {counts.total > 0 && (
          <ProgressBar
            value={doneCount}
            total={counts.total}
            color={activity === 'finished' ? 'success' : 'accent'}
            label={t('today.progress', {
              count: doneCount,
              totalCount: counts.total,
            })}
          />
        )}
        <View style={styles.activity}>
          <Icon
            scalesWithText
            name={icon}
            size={16}
            color={color}
            style={styles.icon}
          />
          <AppText variant="secondary" color={color} style={styles.caption}>
            {activityText}
          </AppText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  body: { flex: 1, gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  name: { flexGrow: 1, flexBasis: '45%' },
  figures: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  activity: { flexDirection: 'row', gap: 4 },
  icon: { marginTop: 2 },
  caption: { flex: 1 },
});
