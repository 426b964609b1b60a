import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { IconCircle } from '../../Components/IconCircle';
import { isClosedStatus, isStatusAhead } from '../../Domain/missionStatus';
import { useFormatters } from '../../Hooks/useFormatters';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';

const UPCOMING_ICONS = {
  arrived: 'map-marker-outline',
  in_progress: 'play-outline',
  completed: 'flag-checkered',
};

function listSteps(mission, statusEvents) {
  const lastStatus = isClosedStatus(mission.status)
    ? mission.status
    : 'completed';
  // A mission can fail without having been in progress.
  const skipsProgress =
    mission.status === 'failed' &&
    !statusEvents.some(event => event.to === 'in_progress');
  const statuses = skipsProgress
    ? ['arrived', lastStatus]
    : ['arrived', 'in_progress', lastStatus];

  return statuses.map(status => ({
    status,
    isReached: !isStatusAhead(status, mission.status),
    event: statusEvents.find(event => event.to === status),
  }));
}

/** The statuses that a mission has reached, with their times, and those that remain. */
export const StatusSteps = ({ mission, statusEvents }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const steps = listSteps(mission, statusEvents);

  const renderConnector = (fromIndex, toIndex) => {
    const isBetweenSteps = fromIndex >= 0 && toIndex < steps.length;
    const lineStyle = steps[toIndex]?.isReached
      ? styles.reached
      : styles.upcoming;
    return <View style={[styles.connector, isBetweenSteps && lineStyle]} />;
  };

  const renderStep = ({ status, isReached, event }, index) => (
    <View key={status} aria-hidden={!isReached} style={styles.step}>
      <View style={styles.track}>
        {renderConnector(index - 1, index)}
        <IconCircle
          {...(isReached
            ? STATUS_APPEARANCE[status]
            : { tone: 'neutral', icon: UPCOMING_ICONS[status] })}
          size={32}
        />
        {renderConnector(index, index + 1)}
      </View>
      <AppText
        variant="secondaryStrong"
        color={isReached ? 'text' : 'textSecondary'}
        align="center"
      >
        {t(`steps.${isClosedStatus(status) ? 'closed' : status}`)}
      </AppText>
      {event && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {formatTime(event.at)}
        </AppText>
      )}
    </View>
  );

  return <Card style={styles.card}>{steps.map(renderStep)}</Card>;
};

const useStyles = makeStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 14 },
  step: { flex: 1 },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 6,
  },
  connector: { flex: 1, height: 2 },
  reached: { backgroundColor: colors.accent },
  upcoming: { backgroundColor: colors.border },
}));
