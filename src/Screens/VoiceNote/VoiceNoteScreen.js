import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { Banner } from '../../Components/Banner';
import { Button } from '../../Components/Button';
import { BUTTON_WIDTHS, ButtonRow } from '../../Components/ButtonRow';
import { OpenSettingsButton } from '../../Components/Proofs/OpenSettingsButton';
import { ProofUnavailable } from '../../Components/Proofs/ProofUnavailable';
import { UnsavedProofSheet } from '../../Components/Proofs/UnsavedProofSheet';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { useLeaveGuard } from '../../Hooks/useLeaveGuard';
import { usePermission } from '../../Hooks/usePermission';
import { RecordButton } from './RecordButton';
import { RecorderCard } from './RecorderCard';
import { useVoiceNote } from './useVoiceNote';

export const VoiceNoteScreen = ({ route }) => {
  const { t } = useTranslation();
  const hasPermission = usePermission('microphone');
  const note = useVoiceNote(route.params.missionId);
  const { phase, stopRecording } = note;
  const isInReview = phase === 'review';
  const leaveGuard = useLeaveGuard(phase === 'recording' || isInReview);

  const leaveScreen = () => leaveGuard.leaveScreen();
  const saveAndLeave = () => note.saveNote(leaveScreen);

  useEffect(() => {
    if (leaveGuard.isBlocked) {
      stopRecording();
    }
  }, [leaveGuard.isBlocked, stopRecording]);

  if (phase === 'ready' && hasPermission === false) {
    return (
      <ProofUnavailable
        screenTitle={t('voice.title')}
        icon="microphone-off"
        title={t('voice.deniedTitle')}
        message={t('voice.deniedMessage')}
      >
        <OpenSettingsButton />
      </ProofUnavailable>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('voice.title')} />
      <ScreenContent>
        {note.autoSaveReason && (
          <Banner
            tone="success"
            icon="check-circle"
            message={t(`voice.endReason.${note.autoSaveReason}`)}
          />
        )}
        <RecorderCard note={note} />
      </ScreenContent>
      <ActionBar>
        {isInReview || phase === 'saved' ? (
          <ButtonRow>
            <Button
              variant="secondary"
              title={t(
                isInReview ? 'voice.recordAgain' : 'voice.recordAnother',
              )}
              disabled={note.isSaving}
              style={BUTTON_WIDTHS.narrow}
              onPress={note.resetNote}
            />
            <Button
              icon="check"
              title={t(isInReview ? 'voice.save' : 'common.done')}
              isLoading={note.isSaving}
              style={BUTTON_WIDTHS.wide}
              onPress={isInReview ? saveAndLeave : leaveScreen}
            />
          </ButtonRow>
        ) : (
          <RecordButton
            isRecording={phase === 'recording'}
            durationS={note.durationS}
            onStart={note.startRecording}
            onStop={stopRecording}
          />
        )}
      </ActionBar>
      {isInReview && (
        <UnsavedProofSheet
          kind="voice"
          saveTitle={t('voice.save')}
          leaveGuard={leaveGuard}
          onSave={saveAndLeave}
          onDiscard={note.resetNote}
        />
      )}
    </Screen>
  );
};
