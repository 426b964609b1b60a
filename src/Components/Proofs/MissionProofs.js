import { useTranslation } from 'react-i18next';
import {
  getReviewedResponse,
  getTemplateResponse,
} from '../../Domain/formResponse';
import { listAttachmentsOfKind } from '../../Domain/missionDetails';
import { useAccount } from '../../Hooks/useSession';
import { SectionTitle } from '../SectionTitle';
import { FormCard } from './FormCard';
import { PhotosCard } from './PhotosCard';
import { SignatureCard } from './SignatureCard';
import { VoiceNoteCard } from './VoiceNoteCard';

/** The proofs of a mission. `details` come from the phone for a driver, and the server for a manager. */
export const MissionProofs = ({ mission, details }) => {
  const { t } = useTranslation();
  const isManager = useAccount().user.role === 'manager';

  const photos = listAttachmentsOfKind(details, 'photo');
  const signatures = listAttachmentsOfKind(details, 'signature');
  const isSignatureMissing =
    mission.signatureRequired && signatures.length === 0;
  // The manager also sees the answers to a template that the mission no longer references.
  const response = isManager
    ? getReviewedResponse(details)
    : getTemplateResponse(mission, details);
  const hasForm = Boolean(response ?? mission.formTemplateId);

  if (details.attachments.length === 0 && !hasForm && !isSignatureMissing) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('proofs.title')}</SectionTitle>
      {photos.length > 0 && <PhotosCard photos={photos} />}
      {signatures.map(signature => (
        <SignatureCard key={signature.id} signature={signature} />
      ))}
      {isSignatureMissing && <SignatureCard />}
      {listAttachmentsOfKind(details, 'voice').map(voiceNote => (
        <VoiceNoteCard key={voiceNote.id} voiceNote={voiceNote} />
      ))}
      {hasForm && (
        <FormCard
          response={response}
          details={details}
          showsAnswers={isManager}
        />
      )}
    </>
  );
};
