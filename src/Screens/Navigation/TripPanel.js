import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { BUTTON_WIDTHS, ButtonRow } from '../../Components/ButtonRow';
import { useFormatters } from '../../Hooks/useFormatters';
import { MAP_SHADOW } from '../../Themes/mapAppearance';
import { RADII, SCREEN_MARGIN } from '../../Themes/metrics';
import { ArrivalButton } from './ArrivalButton';
import { TripSummary } from './TripSummary';

// Below this width, at a font scale of 1, three titles do not fit on one row.
const MIN_TITLED_ROW_WIDTH = 370;

export const TripPanel = ({ guidance, mission, onOpenTurns }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const { formatSlot } = useFormatters();

  const hasRoomForTitles = width / fontScale >= MIN_TITLED_ROW_WIDTH;

  return (
    <View
      style={[styles.panel, { paddingBottom: Math.max(12, insets.bottom) }]}
    >
      {guidance.track ? (
        <TripSummary guidance={guidance} mission={mission} />
      ) : (
        <View>
          <AppText variant="title" numberOfLines={2}>
            {mission.customerName}
          </AppText>
          <AppText variant="notice" color="textSecondary">
            {formatSlot(mission)}
          </AppText>
        </View>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="close"
          aria-label={t('guidance.exit')}
          onPress={() => navigation.goBack()}
        />
        <Button
          variant="secondary"
          icon="format-list-bulleted"
          aria-label={t('guidance.turns')}
          title={hasRoomForTitles ? t('guidance.turns') : undefined}
          disabled={!guidance.track}
          onPress={onOpenTurns}
        />
        <ArrivalButton
          mission={mission}
          variant={
            guidance.progress?.isNearDestination ? 'primary' : 'secondary'
          }
          style={BUTTON_WIDTHS.remaining}
        />
      </ButtonRow>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    gap: 12,
    paddingTop: 16,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: MAP_SHADOW,
  },
}));
