import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '../../Components/AppText';
import { TextField } from '../../Components/TextField';
import { MAX_TEXT_ANSWER_LENGTH } from '../../Domain/formFields';

const MIN_COUNTED_LENGTH = 0.8 * MAX_TEXT_ANSWER_LENGTH;

// The numeric keypads of iOS have no minus sign.
const NUMBER_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

export const TextAnswerInput = ({
  field,
  input,
  onChange,
  ...textFieldProps
}) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        aria-label={field.label}
        multiline
        maxLength={MAX_TEXT_ANSWER_LENGTH}
        value={input ?? ''}
        onChangeText={onChange}
        {...textFieldProps}
      />
      {input?.length >= MIN_COUNTED_LENGTH && (
        <AppText variant="secondary" color="warning" align="right">
          {t('form.characterCount', {
            characterCount: input.length,
            maxCount: MAX_TEXT_ANSWER_LENGTH,
          })}
        </AppText>
      )}
    </>
  );
};

export const NumberInput = ({ field, input, onChange, ...textFieldProps }) => (
  <TextField
    aria-label={field.label}
    keyboardType={NUMBER_KEYBOARD_TYPE}
    enterKeyHint="done"
    autoCorrect={false}
    maxLength={MAX_TEXT_ANSWER_LENGTH}
    value={input ?? ''}
    onChangeText={onChange}
    {...textFieldProps}
  />
);
