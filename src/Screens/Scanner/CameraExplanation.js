import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { IconCircle } from '../../Components/IconCircle';
import { OpenSettingsButton } from '../../Components/Proofs/OpenSettingsButton';
import { useIsNarrowScreen } from '../../Hooks/useIsNarrowScreen';

/** Replaces the camera image when the permission is denied or there is no usable camera. */
export const CameraExplanation = ({ hasCamera, onRetry }) => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const cause = hasCamera ? 'denied' : 'unavailable';

  return (
    <View style={styles.area}>
      <ScrollView contentContainerStyle={styles.content}>
        {!isNarrow && (
          <IconCircle icon="camera-off-outline" tone="warning" size={72} />
        )}
        <AppText
          role="heading"
          variant="title"
          color="onPrimary"
          align="center"
        >
          {t(`scanner.${cause}Title`)}
        </AppText>
        <AppText color="onHeaderSecondary" align="center">
          {t(`scanner.${cause}Message`)}
        </AppText>
        {hasCamera ? (
          <OpenSettingsButton />
        ) : (
          <Button
            icon="refresh"
            title={t('common.tryAgain')}
            onPress={onRetry}
          />
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingBottom: 16,
  },
});
