import { useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ActionBar } from '../../Components/ActionBar';
import { Banner } from '../../Components/Banner';
import { Button } from '../../Components/Button';
import { FieldError } from '../../Components/FieldError';
import { UnsavedProofSheet } from '../../Components/Proofs/UnsavedProofSheet';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { listFormFields } from '../../Domain/formFields';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useFormatters } from '../../Hooks/useFormatters';
import { useLeaveGuard } from '../../Hooks/useLeaveGuard';
import { useControllers } from '../../Hooks/useRuntime';
import { SCREEN_MARGIN } from '../../Themes/metrics';
import { createFieldScroller } from './fieldScroller';
import { FormField } from './FormField';
import { FormProgress } from './FormProgress';
import {
  buildDefaultValues,
  createResolver,
  getFieldName,
  getInputsByKey,
} from './formValues';
import { useDraftSaving } from './useDraftSaving';

/** More than a screen holds. The other fields mount after the first paint. */
const INITIAL_FIELD_COUNT = 10;

/** Starts from `draftInputs`, else from `response`, which it then corrects, else empty. */
export const FormEditor = ({
  template,
  draftInputs,
  response,
  onCancelCorrection,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { missionId, capturedPhoto } = useRoute().params;
  const { forms } = useControllers();
  const { formatNumber } = useFormatters();
  const isAnimated = !useReducedMotion();

  const [fields] = useState(() => listFormFields(template));
  const mountedFieldCount = useDeferredValue(
    fields.length,
    INITIAL_FIELD_COUNT,
  );
  const [fieldScroller] = useState(() => createFieldScroller({ isAnimated }));
  const [defaultValues] = useState(() =>
    buildDefaultValues({ fields, draftInputs, response, formatNumber }),
  );
  const form = useForm({
    defaultValues,
    resolver: createResolver(fields),
    shouldFocusError: false,
  });
  const { control, getValues, handleSubmit, setValue } = form;
  const hasDraft = draftInputs !== null;
  const draft = useDraftSaving({ missionId, fields, form, hasDraft });
  const leaveGuard = useLeaveGuard(draft.errorCode !== null);

  const submitValues = async formValues => {
    const inputs = getInputsByKey(fields, formValues);
    await forms.submitForm({ missionId, inputs });
    leaveGuard.leaveScreen();
  };
  const scrollToFirstError = errors => {
    Keyboard.dismiss();
    const fieldNames = fields.map((_field, index) => getFieldName(index));
    fieldScroller.scrollToField(fieldNames.find(name => errors[name]));
  };
  const submitForm = useAsyncAction(() =>
    handleSubmit(submitValues, scrollToFirstError)(),
  );

  const saveDraftAndLeave = useAsyncAction(async () => {
    const inputs = getInputsByKey(fields, getValues());
    await forms.saveDraft({ missionId, inputs });
    leaveGuard.leaveScreen();
  });

  useEffect(() => {
    if (capturedPhoto) {
      const { fieldKey, photoId } = capturedPhoto;
      const index = fields.findIndex(field => field.key === fieldKey);
      setValue(getFieldName(index), photoId, { shouldValidate: true });
      navigation.setParams({ capturedPhoto: undefined });
    }
  }, [capturedPhoto, fields, navigation, setValue]);

  return (
    <Screen>
      <ScreenHeader title={template.name} />
      <ScreenContent
        contentStyle={styles.scrollContent}
        {...fieldScroller.scrollViewProps}
      >
        <View
          ref={fieldScroller.contentRef}
          collapsable={false}
          style={styles.content}
        >
          {response && (
            <Banner
              icon="pencil-outline"
              message={t('form.correcting')}
              action={{
                label: t('form.cancelCorrection'),
                onPress: onCancelCorrection,
              }}
            />
          )}
          <FormProgress
            fields={fields}
            control={control}
            isDraftSaved={draft.isSaved}
          />
          {fields.slice(0, mountedFieldCount).map((field, index) => (
            <FormField
              key={field.key}
              field={field}
              name={getFieldName(index)}
              control={control}
              fieldScroller={fieldScroller}
            />
          ))}
        </View>
      </ScreenContent>
      <ActionBar>
        <FieldError
          message={draft.errorCode && t(`errors.${draft.errorCode}`)}
        />
        <Button
          title={t(response ? 'form.submitCorrection' : 'form.submit')}
          isLoading={submitForm.isRunning}
          onPress={submitForm.run}
        />
      </ActionBar>
      <UnsavedProofSheet
        kind="form"
        leaveGuard={leaveGuard}
        onSave={saveDraftAndLeave.run}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  scrollContent: { padding: 0 },
  content: { gap: 20, padding: SCREEN_MARGIN },
});
