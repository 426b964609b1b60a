import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export const PasswordField = textFieldProps => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      label={t('signIn.password')}
      icon="lock-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...textFieldProps}
    />
  );
};
