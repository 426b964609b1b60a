import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { IconButton } from '../../Components/IconButton';
import { Touchable } from '../../Components/Touchable';
import { PRIMARY_ACTION_HEIGHT, RADII } from '../../Themes/metrics';

export const CameraControls = ({
  isFlashOn,
  canCapture,
  onToggleFlash,
  onCapture,
  onDone,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.controls}>
      <View style={styles.side}>
        <IconButton
          role="switch"
          aria-checked={isFlashOn}
          label={t('photo.flash')}
          icon={isFlashOn ? 'flash' : 'flash-off'}
          color={isFlashOn ? 'ink' : 'onPrimary'}
          style={[styles.pill, isFlashOn && styles.activeFlash]}
          onPress={onToggleFlash}
        />
      </View>
      <Touchable
        aria-label={t('photo.capture')}
        disabled={!canCapture}
        style={styles.shutterRing}
        onPress={onCapture}
      >
        <View style={styles.shutter} />
      </Touchable>
      <View style={[styles.side, styles.trailingSide]}>
        <Touchable style={[styles.pill, styles.done]} onPress={onDone}>
          <AppText
            variant="label"
            color="onPrimary"
            maxFontSizeMultiplier={1.2}
          >
            {t('common.done')}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  controls: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'flex-start' },
  trailingSide: { alignItems: 'flex-end' },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: PRIMARY_ACTION_HEIGHT,
    minHeight: PRIMARY_ACTION_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.onHeaderFill,
  },
  activeFlash: { backgroundColor: colors.highlight },
  done: { minWidth: 84, paddingHorizontal: 12 },
  shutterRing: {
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.paper,
  },
  shutter: {
    width: 62,
    height: 62,
    borderRadius: RADII.pill,
    backgroundColor: colors.paper,
  },
}));
