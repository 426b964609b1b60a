import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { Chip } from '../../Components/Chip';
import { formatTimer } from '../../Components/Proofs/formatTimer';
import { VoicePlayer } from '../../Components/Proofs/VoicePlayer';
import { MAX_VOICE_NOTE_DURATION_S } from '../../Domain/limits';
import { LevelMeter } from './LevelMeter';

const PHASE_APPEARANCE = {
  ready: { tone: 'neutral', icon: 'microphone' },
  recording: { tone: 'danger', icon: 'record' },
  review: { tone: 'accent', icon: 'headphones' },
  saved: { tone: 'success', icon: 'check' },
};

/** `note` comes from `useVoiceNote`. */
export const RecorderCard = ({ note }) => {
  const { t } = useTranslation();
  const { phase, durationS } = note;
  const { tone, icon } = PHASE_APPEARANCE[phase];
  const remainingS = MAX_VOICE_NOTE_DURATION_S - Math.floor(durationS);

  return (
    <Card style={styles.card}>
      <View style={styles.display}>
        <View style={styles.status}>
          <Chip tone={tone} icon={icon} label={t(`voice.phase.${phase}`)} />
          <AppText role="timer" variant="hero" style={styles.timer}>
            {formatTimer(durationS)}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="center">
            {t(`voice.phaseHint.${phase}`, { time: formatTimer(remainingS) })}
          </AppText>
        </View>
        <LevelMeter
          levels={note.levels}
          isLive={phase === 'recording'}
          tone={tone}
        />
      </View>
      {(phase === 'review' || phase === 'saved') && (
        <VoicePlayer durationS={durationS} fetchUri={note.fetchUri} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  display: { flexGrow: 1, justifyContent: 'center' },
  status: { alignItems: 'center', gap: 4 },
  timer: { fontSize: 56, lineHeight: 66, fontVariant: ['tabular-nums'] },
});
