import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { ActionBar } from '../../Components/ActionBar';
import { Button } from '../../Components/Button';
import { PasswordField } from '../../Components/PasswordField';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  validatePasswordChange,
} from '../../Domain/credentials';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useControllers } from '../../Hooks/useRuntime';
import { useAccount } from '../../Hooks/useSession';
import { AccountCard } from './AccountCard';
import { EmailField } from './EmailField';
import { RequestErrorBanner } from './RequestErrorBanner';
import { ResetLinkRequest } from './ResetLinkRequest';

const EMPTY_VALUES = { currentPassword: '', newPassword: '', confirmation: '' };
const LENGTH_LIMITS = {
  minLength: MIN_PASSWORD_LENGTH,
  maxLength: MAX_PASSWORD_LENGTH,
};
const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
};

export const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { account } = useControllers();
  const { email, user } = useAccount();
  const [values, setValues] = useState(EMPTY_VALUES);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const fieldRefs = {
    currentPassword: useRef(null),
    newPassword: useRef(null),
    confirmation: useRef(null),
  };
  const fieldErrors = validatePasswordChange(values);

  const changePassword = useAsyncAction(
    async () => {
      await account.changePassword(values);
      Toast.show({ type: 'success', text1: t('changePassword.success') });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    { showsToast: false },
  );

  const focusField = fieldName => fieldRefs[fieldName].current.focus();

  const handleSubmit = () => {
    setHasSubmitted(true);
    const invalidFieldName = Object.keys(values).find(
      fieldName => fieldErrors[fieldName],
    );
    if (invalidFieldName) {
      focusField(invalidFieldName);
    } else {
      changePassword.run();
    }
  };

  const getFieldProps = fieldName => ({
    ref: fieldRefs[fieldName],
    value: values[fieldName],
    error:
      hasSubmitted &&
      fieldErrors[fieldName] &&
      t(`changePassword.${fieldErrors[fieldName]}`, LENGTH_LIMITS),
    // A password manager fills several fields before the next render.
    onChangeText: text =>
      setValues(previousValues => ({ ...previousValues, [fieldName]: text })),
  });

  return (
    <Screen>
      <ScreenHeader title={t('changePassword.title')} />
      <ScreenContent>
        <AccountCard
          icon="shield-key-outline"
          title={t('changePassword.formTitle', LENGTH_LIMITS)}
          message={t('changePassword.formMessage')}
        >
          <EmailField readOnly style={styles.readOnlyField} value={email} />
          <PasswordField
            {...getFieldProps('currentPassword')}
            label={t(
              user.hasInitialPassword
                ? 'changePassword.initialPassword'
                : 'changePassword.currentPassword',
            )}
            enterKeyHint="next"
            onSubmitEditing={() => focusField('newPassword')}
          />
          <ResetLinkRequest />
          <PasswordField
            {...getFieldProps('newPassword')}
            {...NEW_PASSWORD_PROPS}
            label={t('changePassword.newPassword')}
            enterKeyHint="next"
            onSubmitEditing={() => focusField('confirmation')}
          />
          <PasswordField
            {...getFieldProps('confirmation')}
            {...NEW_PASSWORD_PROPS}
            label={t('changePassword.confirmation')}
            enterKeyHint="done"
            onSubmitEditing={handleSubmit}
          />
        </AccountCard>
      </ScreenContent>
      <ActionBar>
        <RequestErrorBanner
          errorCode={
            changePassword.errorCode === 'wrongCredentials'
              ? 'wrongCurrentPassword'
              : changePassword.errorCode
          }
        />
        <Button
          title={t('changePassword.submit')}
          isLoading={changePassword.isRunning}
          onPress={handleSubmit}
        />
      </ActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  readOnlyField: { opacity: 0.65 },
});
