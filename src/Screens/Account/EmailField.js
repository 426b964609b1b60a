import { useTranslation } from 'react-i18next';
import { TextField } from '../../Components/TextField';

/** The `username` hint makes password managers store the address with the password. */
export const EmailField = textFieldProps => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('signIn.email')}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
};
