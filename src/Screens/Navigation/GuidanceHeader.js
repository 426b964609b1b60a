import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../Components/AppText';
import { Gradient } from '../../Components/Gradient';
import { Icon } from '../../Components/Icon';
import { doesRouteEndShort } from '../../Domain/guidancePrompts';
import { useIsShortScreen } from '../../Hooks/useIsShortScreen';
import { RADII, SCREEN_MARGIN } from '../../Themes/metrics';
import { getManeuverAppearance } from './maneuverAppearance';
import { useRouteFormatters } from './useRouteFormatters';

// A manoeuvre this close to the previous one leaves no time to read it, so it is shown early.
const CLOSE_MANEUVER_DISTANCE_M = 100;
const MAX_LARGE_INSTRUCTION_LENGTH = 44;
const MAX_FONT_SCALE = 1.3;

// A phase without an icon shows a spinner.
const PHASE_ICONS = {
  locationDenied: 'map-marker-off-outline',
  signalLost: 'crosshairs-question',
  offRoute: 'map-marker-path',
};

const useHeaderContent = ({ phase, isOnRoute, track, progress }, mission) => {
  const { t } = useTranslation();
  const { formatDistance } = useRouteFormatters();

  if (phase === 'arrived') {
    return {
      icon: 'flag-checkered',
      title: t(
        doesRouteEndShort(track.route)
          ? 'guidance.routeEnd'
          : 'guidance.arrived',
      ),
      message: mission.address,
    };
  }
  if (!isOnRoute) {
    return {
      icon: PHASE_ICONS[phase],
      title: t(`guidance.${phase}.title`),
      message: t(`guidance.${phase}.hint`, { address: mission.address }),
    };
  }

  const maneuver = track.maneuvers[progress.maneuverIndex];
  const nextManeuver = track.maneuvers[progress.maneuverIndex + 1];
  // A roundabout's instruction already names its exit.
  const showsNext =
    nextManeuver &&
    maneuver.type !== 'roundabout' &&
    maneuver.distanceM <= CLOSE_MANEUVER_DISTANCE_M;
  const { icon, title } = getManeuverAppearance(maneuver, t);
  return {
    icon,
    // In a tunnel the distance is unknown, and the manoeuvre still holds.
    title:
      phase === 'signalLost'
        ? t('guidance.signalLost.title')
        : formatDistance(progress.maneuverDistanceM),
    message: title,
    next: showsNext ? getManeuverAppearance(nextManeuver, t) : null,
  };
};

function getTextVariants({ phase, message, isCompact }) {
  if (phase !== 'guiding') {
    return ['title', 'notice'];
  }
  if (isCompact) {
    return ['display', 'label'];
  }
  return [
    'hero',
    message.length > MAX_LARGE_INSTRUCTION_LENGTH ? 'emphasis' : 'title',
  ];
}

/** The next manoeuvre, or the reason why there is none. */
export const GuidanceHeader = ({ guidance, mission }) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortScreen();
  const { icon, title, message, next } = useHeaderContent(guidance, mission);

  const [titleVariant, messageVariant] = getTextVariants({
    phase: guidance.phase,
    message,
    isCompact,
  });
  const iconSize = isCompact ? 48 : 64;

  return (
    <Gradient style={[styles.header, { paddingTop: insets.top + 6 }]}>
      <View style={[styles.icon, { width: iconSize, height: iconSize + 12 }]}>
        {icon ? (
          <Icon name={icon} size={iconSize} color="onPrimary" />
        ) : (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.onPrimary}
          />
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant={titleVariant}
            color="onPrimary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {next && (
            <View
              accessible
              role="img"
              aria-label={`${t('guidance.then')} ${next.title}`}
              style={styles.next}
            >
              <AppText variant="secondaryStrong" color="onPrimary">
                {t('guidance.then')}
              </AppText>
              <Icon name={next.icon} size={22} color="onPrimary" />
            </View>
          )}
        </View>
        <AppText
          testID="guidance-instruction"
          aria-live="polite"
          variant={messageVariant}
          color="onPrimary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {message}
        </AppText>
      </View>
    </Gradient>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 16,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  icon: { alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  title: { flexShrink: 1 },
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.onHeaderFill,
  },
}));
