import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { ProofUnavailable } from '../../Components/Proofs/ProofUnavailable';
import { getTemplateResponse } from '../../Domain/formResponse';
import { isClosedStatus } from '../../Domain/missionStatus';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useMission, useMissionDetails } from '../../Hooks/useMissions';
import { useControllers } from '../../Hooks/useRuntime';
import { EditableForm } from './EditableForm';
import { SubmittedForm } from './SubmittedForm';

export const FormScreen = ({ route }) => {
  const { missionId } = route.params;
  const { t } = useTranslation();
  const { forms } = useControllers();
  const mission = useMission(missionId);
  const details = useMissionDetails(missionId);
  const response = getTemplateResponse(mission, details);
  const isClosed = isClosedStatus(mission.status);
  const downloadTemplate = useAsyncAction(() =>
    forms.downloadTemplate(missionId),
  );

  if (details.formTemplate && !isClosed) {
    return (
      <EditableForm
        key={details.formTemplate.id}
        missionId={missionId}
        details={details}
        response={response}
      />
    );
  }
  if (response) {
    return <SubmittedForm response={response} details={details} />;
  }
  if (isClosed) {
    return (
      <ProofUnavailable
        screenTitle={t('tiles.form')}
        icon="lock-outline"
        title={t('form.closedTitle')}
        message={t('form.closedMessage')}
      />
    );
  }
  return (
    <ProofUnavailable
      screenTitle={t('tiles.form')}
      icon="clipboard-alert-outline"
      title={t('form.missingTitle')}
      message={t('form.missingMessage')}
    >
      <Button
        icon="refresh"
        title={t('common.tryAgain')}
        isLoading={downloadTemplate.isRunning}
        onPress={downloadTemplate.run}
      />
    </ProofUnavailable>
  );
};
