import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { IconCircle } from '../../Components/IconCircle';
import { getWorkDate } from '../../Domain/workDay';
import { useFormatters } from '../../Hooks/useFormatters';
import { useAccount } from '../../Hooks/useSession';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';

const ICON_SIZE = 28;

/** The status changes of a mission, with their time, their reason and any other author. */
export const StatusTimeline = ({ mission, statusEvents, getDriverName }) => {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const { timeZone } = useAccount().employer;
  const styles = useStyles();

  const formatEventTime = at =>
    getWorkDate(at, timeZone) === mission.date
      ? formatTime(at)
      : formatDateTime(at);

  const renderEvent = (event, index) => {
    const isLast = index === statusEvents.length - 1;
    return (
      <View key={event.id} testID="status-event" style={styles.event}>
        <View style={styles.track}>
          <IconCircle {...STATUS_APPEARANCE[event.to]} size={ICON_SIZE} />
          {!isLast && <View style={styles.connector} />}
        </View>
        <View style={[styles.text, !isLast && styles.spacedText]}>
          <View style={styles.heading}>
            <AppText variant="label">{t(`status.${event.to}`)}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {formatEventTime(event.at)}
            </AppText>
          </View>
          {event.reason && (
            <AppText variant="secondary">{event.reason}</AppText>
          )}
          {event.driverId !== mission.driverId && (
            <AppText variant="secondary" color="textSecondary">
              {t('fleet.review.setBy', { name: getDriverName(event.driverId) })}
            </AppText>
          )}
        </View>
      </View>
    );
  };

  return <Card>{statusEvents.map(renderEvent)}</Card>;
};

const useStyles = makeStyles(({ colors }) => ({
  event: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1, paddingTop: 3 },
  spacedText: { paddingBottom: 16 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
