import { useTranslation } from 'react-i18next';
import { listAttachmentsOfKind } from '../../Domain/missionDetails';
import { useFormatters } from '../../Hooks/useFormatters';
import { FormAnswers } from './FormAnswers';
import { ProofCard } from './ProofCard';

/** `response` is null until the form is submitted. */
export const FormCard = ({ response, details, showsAnswers }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const subtitle = response
    ? t(response.revision > 1 ? 'form.correctedAt' : 'form.submittedAt', {
        time: formatTime(response.submittedAt),
      })
    : t('form.notSubmitted');

  return (
    <ProofCard
      icon="clipboard-text"
      title={details.formTemplate?.name || t('tiles.form')}
      subtitle={subtitle}
      records={response ? [response] : []}
    >
      {response && showsAnswers && (
        <FormAnswers
          response={response}
          photos={listAttachmentsOfKind(details, 'photo')}
        />
      )}
    </ProofCard>
  );
};
