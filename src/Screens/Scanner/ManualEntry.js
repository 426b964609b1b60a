import { useTranslation } from 'react-i18next';
import { IconButton } from '../../Components/IconButton';
import { TextField } from '../../Components/TextField';

export const ManualEntry = ({ value, onSubmit, ...textFieldProps }) => {
  const { t } = useTranslation();
  const isEmpty = value.trim() === '';

  const handleSubmit = () => {
    if (!isEmpty) {
      onSubmit();
    }
  };

  return (
    <TextField
      {...textFieldProps}
      aria-label={t('scanner.codeField')}
      placeholder={t('scanner.codeField')}
      icon="keyboard-outline"
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      value={value}
      onSubmitEditing={handleSubmit}
      trailing={
        <IconButton
          icon="arrow-right-circle"
          size={32}
          color="accent"
          label={t('scanner.checkCode')}
          disabled={isEmpty}
          onPress={handleSubmit}
        />
      }
    />
  );
};
