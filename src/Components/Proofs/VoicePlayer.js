import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PRIMARY_ACTION_HEIGHT, RADII } from '../../Themes/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { formatTimer } from './formatTimer';
import { usePlayback } from './usePlayback';

/** `fetchUri` is called on each play, so a download URL is never stale. */
export const VoicePlayer = ({ durationS, fetchUri, disabled }) => {
  const { t } = useTranslation();
  const { positionMs, togglePlayback } = usePlayback(fetchUri);
  const isPlaying = positionMs !== null;
  const positionS = Math.min(durationS, (positionMs ?? 0) / 1000);

  return (
    <View style={styles.player}>
      <Button
        variant={isPlaying ? 'primary' : 'secondary'}
        icon={isPlaying ? 'stop' : 'play'}
        aria-label={t(isPlaying ? 'voice.stopPlayback' : 'voice.play')}
        isLoading={togglePlayback.isRunning}
        disabled={disabled}
        style={styles.button}
        onPress={togglePlayback.run}
      />
      <View style={styles.track}>
        <ProgressBar
          value={positionS}
          total={durationS}
          label={t('voice.playbackPosition')}
        />
        <View style={styles.times}>
          <AppText variant="secondary" color="textSecondary">
            {formatTimer(positionS)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {formatTimer(durationS)}
          </AppText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  button: { minWidth: PRIMARY_ACTION_HEIGHT, borderRadius: RADII.pill },
  track: { flex: 1, gap: 4, paddingTop: 24 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
