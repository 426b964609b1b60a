import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { PasswordField } from '../../Components/PasswordField';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useSessionController } from '../../Hooks/useRuntime';
import { EmailField } from '../Account/EmailField';
import { ForgotPasswordLink } from '../Account/ForgotPasswordLink';
import { DownloadProgress } from './DownloadProgress';
import { SignInErrorBanner } from './SignInErrorBanner';

export const SignInForm = ({ onErrorLayout }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSessionController();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [progress, setProgress] = useState(null);
  const emailRef = useRef(null);
  const passwordRef = useRef(null);

  const signIn = useAsyncAction(
    () => session.signIn({ email, password, onProgress: setProgress }),
    { showsToast: false },
  );
  const errorCode = hasSubmitted ? signIn.errorCode : null;

  const handleSubmit = () => {
    setHasSubmitted(true);
    if (email.trim() && password) {
      Keyboard.dismiss();
      setProgress(null);
      signIn.run();
    }
  };

  const openForgotPassword = () =>
    navigation.navigate('ForgotPassword', { email });

  const clearForm = () => {
    setEmail('');
    setPassword('');
    setHasSubmitted(false);
    emailRef.current.focus();
  };

  return (
    <View style={styles.form}>
      <EmailField
        ref={emailRef}
        enterKeyHint="next"
        readOnly={signIn.isRunning}
        value={email}
        error={hasSubmitted && !email.trim() && t('signIn.emailRequired')}
        onChangeText={setEmail}
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        enterKeyHint="go"
        readOnly={signIn.isRunning}
        value={password}
        error={hasSubmitted && !password && t('signIn.passwordRequired')}
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      <ForgotPasswordLink onPress={openForgotPassword} />
      <View style={styles.actions}>
        {errorCode && (
          <View onLayout={onErrorLayout}>
            <SignInErrorBanner
              errorCode={errorCode}
              hasDownloadStarted={progress !== null}
              onResetPassword={openForgotPassword}
              onChangeAccount={clearForm}
            />
          </View>
        )}
        {signIn.isRunning && progress ? (
          <DownloadProgress {...progress} />
        ) : (
          <Button
            title={t(
              errorCode && progress ? 'common.tryAgain' : 'signIn.submit',
            )}
            isLoading={signIn.isRunning}
            onPress={handleSubmit}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: 16 },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: 12 },
});
