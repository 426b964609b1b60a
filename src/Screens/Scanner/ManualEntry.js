import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../Components/IconButton';
import { TextField } from '../../Components/TextField';

export const ManualEntry = ({ onSubmit, ...textFieldProps }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';

  const handleSubmit = () => {
    if (!isEmpty) {
      onSubmit(text, { onRecognized: () => setText('') });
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
      submitBehavior="submit"
      value={text}
      onChangeText={setText}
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
