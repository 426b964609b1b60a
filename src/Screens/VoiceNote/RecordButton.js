import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
import { RADII } from '../../Themes/metrics';

const HOLD_DELAY_MS = 250;

/** A release before this duration is a slow tap, and the recording goes on. */
const MIN_HOLD_DURATION_S = 1;

/** A thumb drifts off the button during a long note. */
const PRESS_RETENTION_OFFSET = 200;

/** A tap starts or stops the recording. A hold records until the release. */
export const RecordButton = ({ isRecording, durationS, onStart, onStop }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const stopHintKey = isHeld ? 'voice.holdingHint' : 'voice.recordingHint';

  const handleLongPress = () => {
    setIsHeld(true);
    if (!isRecording) {
      onStart();
    }
  };

  const handlePressOut = () => {
    if (isHeld && durationS >= MIN_HOLD_DURATION_S) {
      onStop();
    }
    setIsHeld(false);
  };

  return (
    <View style={styles.container}>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t(isRecording ? stopHintKey : 'voice.readyHint')}
      </AppText>
      <Touchable
        aria-label={t(isRecording ? 'voice.stopRecording' : 'voice.record')}
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        style={[styles.button, isRecording && styles.recordingButton]}
        onPress={isRecording ? onStop : onStart}
        onLongPress={handleLongPress}
        onPressOut={handlePressOut}
      >
        <Icon
          name={isRecording ? 'stop' : 'microphone'}
          size={40}
          color="onPrimary"
        />
      </Touchable>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: 12 },
  button: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: RADII.pill,
    borderWidth: 10,
    borderColor: colors.accentFill,
  },
  recordingButton: {
    backgroundColor: colors.destructive,
    borderColor: colors.dangerFill,
  },
}));
