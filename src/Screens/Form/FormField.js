import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Banner } from '../../Components/Banner';
import { isFieldRequired, isFieldSupported } from '../../Domain/formFields';
import {
  MultiChoiceInput,
  SingleChoiceInput,
  YesNoInput,
} from './ChoiceInputs';
import { DateInput } from './DateInput';
import { PhotoInput } from './PhotoInput';
import { NumberInput, TextAnswerInput } from './TextInputs';

const INPUTS_BY_TYPE = {
  text: TextAnswerInput,
  number: NumberInput,
  yes_no: YesNoInput,
  single_choice: SingleChoiceInput,
  multi_choice: MultiChoiceInput,
  photo: PhotoInput,
  date: DateInput,
};

/** It subscribes to its own input, so typing renders no other field. */
export const FormField = memo(({ field, name, control, fieldScroller }) => {
  const { t } = useTranslation();
  const { field: controller, fieldState } = useController({ name, control });
  const errorType = fieldState.error?.type;
  const errorKey =
    errorType === 'required' ? `requiredError.${field.type}` : errorType;

  const Input = isFieldSupported(field) && INPUTS_BY_TYPE[field.type];
  return (
    <View
      ref={view => fieldScroller.registerField(name, view)}
      collapsable={false}
      style={styles.field}
    >
      <AppText variant="label">
        {field.label}
        {isFieldRequired(field) && (
          <AppText variant="secondary" color="textSecondary">
            {`  ${t('form.required')}`}
          </AppText>
        )}
      </AppText>
      {Input ? (
        <Input
          field={field}
          input={controller.value}
          error={errorType && t(`form.${errorKey}`)}
          onChange={controller.onChange}
          onFocus={() => fieldScroller.reportFocus(name)}
          onBlur={() => fieldScroller.reportBlur(name)}
        />
      ) : (
        <Banner
          tone="neutral"
          icon="information-outline"
          message={t('form.unsupportedField')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: 8 },
});
