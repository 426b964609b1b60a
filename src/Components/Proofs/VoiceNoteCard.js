import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../Hooks/useFormatters';
import { useControllers } from '../../Hooks/useRuntime';
import { ProofCard } from './ProofCard';
import { getSyncState } from './syncState';
import { VoicePlayer } from './VoicePlayer';

export const VoiceNoteCard = ({ voiceNote }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { attachments } = useControllers();

  return (
    <ProofCard
      icon="microphone"
      title={t('voice.title')}
      subtitle={t('voice.recordedAt', {
        time: formatTime(voiceNote.createdAt),
      })}
      records={[voiceNote]}
    >
      <VoicePlayer
        durationS={voiceNote.durationS}
        disabled={getSyncState(voiceNote) === 'uploading'}
        fetchUri={() => attachments.fetchMediaUri(voiceNote)}
      />
    </ProofCard>
  );
};
