import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../Components/Button';
import { ProofUnavailable } from '../../Components/Proofs/ProofUnavailable';
import { Screen } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { getErrorCode } from '../../Domain/errors';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useControllers } from '../../Hooks/useRuntime';
import { FormEditor } from './FormEditor';
import { SubmittedForm } from './SubmittedForm';

/** The form of an open mission. It resumes the draft if there is one. */
export const EditableForm = ({ missionId, details, response }) => {
  const { t } = useTranslation();
  const { forms } = useControllers();
  const template = details.formTemplate;
  // Undefined while loading; null when there is no draft.
  const [draftInputs, setDraftInputs] = useState(undefined);
  const [loadErrorCode, setLoadErrorCode] = useState(null);
  const [isCorrecting, setIsCorrecting] = useState(false);

  const loadDraft = useCallback(() => {
    setLoadErrorCode(null);
    forms
      .loadDraft(missionId)
      .then(setDraftInputs, error => setLoadErrorCode(getErrorCode(error)));
  }, [forms, missionId]);

  const cancelCorrection = useAsyncAction(async () => {
    await forms.deleteDraft(missionId);
    setDraftInputs(null);
    setIsCorrecting(false);
  });

  useEffect(loadDraft, [loadDraft]);

  if (loadErrorCode) {
    return (
      <ProofUnavailable
        screenTitle={template.name}
        icon="clipboard-alert-outline"
        title={t('form.loadFailedTitle')}
        message={t(`errors.${loadErrorCode}`)}
      >
        <Button
          icon="refresh"
          title={t('common.tryAgain')}
          onPress={loadDraft}
        />
      </ProofUnavailable>
    );
  }
  if (draftInputs === undefined) {
    return (
      <Screen>
        <ScreenHeader title={template.name} />
        <ActivityIndicator aria-hidden size="large" style={styles.spinner} />
      </Screen>
    );
  }
  if (response && !draftInputs && !isCorrecting) {
    return (
      <SubmittedForm
        response={response}
        details={details}
        onCorrect={() => setIsCorrecting(true)}
      />
    );
  }
  return (
    <FormEditor
      template={template}
      draftInputs={draftInputs}
      response={response}
      onCancelCorrection={cancelCorrection.run}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
