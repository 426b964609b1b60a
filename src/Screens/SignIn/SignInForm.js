import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../Components/Banner';
import { Button } from '../../Components/Button';
import { PasswordField } from '../../Components/PasswordField';
import { TextField } from '../../Components/TextField';
import { isTransportErrorCode } from '../../Domain/errors';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useSessionController } from '../../Hooks/useRuntime';
import { DownloadProgress } from './DownloadProgress';

function getErrorKey(errorCode, hasDownloadStarted) {
  if (hasDownloadStarted && isTransportErrorCode(errorCode)) {
    return 'signIn.downloadFailed';
  }
  return ['offline', 'timeout'].includes(errorCode)
    ? 'signIn.offline'
    : `errors.${errorCode}`;
}

export const SignInForm = () => {
  const { t } = useTranslation();
  const session = useSessionController();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [progress, setProgress] = useState(null);
  const passwordRef = useRef(null);

  const signIn = useAsyncAction(
    () => session.signIn({ email, password, onProgress: setProgress }),
    { showsToast: false },
  );

  const handleSubmit = () => {
    setHasSubmitted(true);
    if (email.trim() && password) {
      Keyboard.dismiss();
      setProgress(null);
      signIn.run();
    }
  };

  return (
    <View style={styles.form}>
      <TextField
        label={t('signIn.email')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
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
      <View style={styles.actions}>
        {signIn.errorCode && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            message={t(getErrorKey(signIn.errorCode, progress !== null))}
          />
        )}
        {signIn.isRunning && progress ? (
          <DownloadProgress {...progress} />
        ) : (
          <Button
            title={t(
              signIn.errorCode && progress
                ? 'common.tryAgain'
                : 'signIn.submit',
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
