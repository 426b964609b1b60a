import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { IconCircle } from '../../Components/IconCircle';
import { isClosedStatus, isStatusAhead } from '../../Domain/missionStatus';
import { useFormatters } from '../../Hooks/useFormatters';
import { RADII } from '../../Themes/metrics';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';

const ICON_SIZE = 32;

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

  const renderStep = ({ status, isReached, event }, index) => (
    <View key={status} aria-hidden={!isReached} style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.connector, index === 0 && styles.hidden]} />
        {isReached ? (
          <IconCircle {...STATUS_APPEARANCE[status]} size={ICON_SIZE} />
        ) : (
          <View style={styles.emptyCircle} />
        )}
        <View
          style={[
            styles.connector,
            index === steps.length - 1 && styles.hidden,
          ]}
        />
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
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  emptyCircle: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.border,
  },
}));
