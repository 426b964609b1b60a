import { getDistance } from 'geolib';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Chip } from '../../Components/Chip';
import { Icon } from '../../Components/Icon';
import { useFormatters } from '../../Hooks/useFormatters';
import { useNowMs } from '../../Hooks/useNowMs';
import { useSyncStatus } from '../../Hooks/useSync';
import { useRouteFormatters } from './useRouteFormatters';

const MINUTE_MS = 60_000;

function getAvailability({ isOnline, isRouteSaved }) {
  if (!isOnline) {
    return { icon: 'cloud-off-outline', tone: 'warning', labelKey: 'offline' };
  }
  const labelKey = isRouteSaved ? 'saved' : 'loaded';
  return { icon: 'check-circle', tone: 'success', labelKey };
}

/** Away from the route, its remaining time says nothing about the arrival, so there is no ETA. */
const useTripText = ({ isOnRoute, track, progress, fix }, mission) => {
  const { formatTime, formatSlot, formatDuration } = useFormatters();
  const { formatDistance } = useRouteFormatters();
  const nowMs = useNowMs();

  if (!isOnRoute) {
    return {
      title: formatDistance(fix ? getDistance(fix, mission) : track.lengthM),
      captionKey: fix ? 'directDistance' : 'routeLength',
      details: [formatSlot(mission)],
    };
  }
  const remainingMs = progress.hasArrived ? 0 : progress.remainingS * 1000;
  return {
    title: formatTime(nowMs + remainingMs),
    captionKey: 'eta',
    details: progress.hasArrived
      ? [formatSlot(mission)]
      : [
          formatDuration(Math.max(remainingMs, MINUTE_MS)),
          formatDistance(progress.remainingM),
        ],
  };
};

/** The ETA, what remains, and the vehicle that the route was computed for. */
export const TripSummary = ({ guidance, mission }) => {
  const { t } = useTranslation();
  const { formatHeight, formatWeight } = useRouteFormatters();
  const { isOnline } = useSyncStatus();
  const { title, captionKey, details } = useTripText(guidance, mission);

  const { track, isRouteSaved } = guidance;
  const { profile, heightM, weightT } = track.route.vehicle;
  const availability = getAvailability({ isOnline, isRouteSaved });

  return (
    <View>
      <View style={styles.titleRow}>
        <AppText
          variant="display"
          maxFontSizeMultiplier={1.3}
          style={styles.arrivalTime}
        >
          {title}
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.caption}
          >
            {`  ${t(`guidance.${captionKey}`)}`}
          </AppText>
        </AppText>
        <Chip
          icon={profile}
          label={
            profile === 'truck'
              ? `${formatHeight(heightM)} · ${formatWeight(weightT)}`
              : t('vehicle.car')
          }
        />
      </View>
      <AppText variant="notice" color="textSecondary" numberOfLines={2}>
        {[...details, mission.customerName].join(' · ')}
      </AppText>
      <View style={styles.availability}>
        <Icon name={availability.icon} size={18} color={availability.tone} />
        <AppText variant="secondary" color="textSecondary" style={styles.label}>
          {t(`guidance.availability.${availability.labelKey}`)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  arrivalTime: { flexGrow: 1 },
  caption: { letterSpacing: 0 },
  availability: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: 8,
  },
  label: { flex: 1 },
});
