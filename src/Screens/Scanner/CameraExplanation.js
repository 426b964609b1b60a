import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { IconCircle } from '../../Components/IconCircle';
import { useIsNarrowScreen } from '../../Hooks/useIsNarrowScreen';
import { useServices } from '../../Hooks/useRuntime';
import { RADII } from '../../Themes/metrics';

/** Replaces the camera image when the permission is denied or there is no usable camera. */
export const CameraExplanation = ({ hasCamera }) => {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const isNarrow = useIsNarrowScreen();
  const cause = hasCamera ? 'denied' : 'unavailable';

  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.content}>
      {!isNarrow && (
        <IconCircle icon="camera-off-outline" tone="warning" size={72} />
      )}
      <AppText
        role="heading"
        variant={isNarrow ? 'emphasis' : 'title'}
        color="onPrimary"
        align="center"
      >
        {t(`scanner.${cause}Title`)}
      </AppText>
      <AppText variant="secondary" color="onHeaderSecondary" align="center">
        {t(`scanner.${cause}Message`)}
      </AppText>
      {hasCamera && (
        <Button
          variant="secondary"
          icon="cog-outline"
          title={t('common.openSettings')}
          isCompact={isNarrow}
          onPress={() => permissions.openSettings()}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // It gives up its height only when the keyboard leaves none, after the panel's list has.
  area: { flexBasis: 200, flexShrink: 0.01 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 24,
    paddingTop: 8,
    paddingBottom: RADII.sheet + 12,
  },
});
