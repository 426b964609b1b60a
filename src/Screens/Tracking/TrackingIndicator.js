import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
import { useTrackingStatus } from '../../Hooks/useTracking';
import { MIN_TARGET_SIZE } from '../../Themes/metrics';
import { TYPOGRAPHY } from '../../Themes/typography';
import { TRACKING_APPEARANCE } from './trackingAppearance';

/** The tracking status in Today's header. It opens Your data. */
export const TrackingIndicator = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useTrackingStatus();
  const { icon, labelKey } = TRACKING_APPEARANCE[status];

  return (
    <Touchable
      accessibilityHint={t('tracking.indicatorHint')}
      style={styles.indicator}
      onPress={() => navigation.navigate('YourData')}
    >
      <Icon
        name={icon}
        size={16}
        color={status === 'active' ? 'onHeaderSuccess' : 'onHeaderSecondary'}
      />
      <AppText
        variant="secondary"
        color="onHeaderSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t(`tracking.label.${labelKey}`)}
      </AppText>
      <Icon name="chevron-right" size={16} color="onHeaderSecondary" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // A full touch target that takes the height of one line of text.
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    marginVertical: (TYPOGRAPHY.secondary.lineHeight - MIN_TARGET_SIZE) / 2,
  },
  label: { flexShrink: 1 },
});
