import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { EmptyState } from '../../Components/EmptyState';
import { ScreenContent } from '../../Components/Screen';
import { emailSchema } from '../../Domain/credentials';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useControllers } from '../../Hooks/useRuntime';
import { EmailField } from './EmailField';
import { RequestErrorBanner } from './RequestErrorBanner';

export const ForgotPasswordForm = ({ initialEmail, onSent }) => {
  const { t } = useTranslation();
  const { account } = useControllers();
  const [email, setEmail] = useState(initialEmail);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const scrollRef = useRef(null);
  const validEmail = emailSchema.safeParse(email).data;

  const requestReset = useAsyncAction(
    async () => {
      await account.requestPasswordReset(validEmail);
      onSent(validEmail);
    },
    { showsToast: false },
  );

  const handleSubmit = () => {
    setHasSubmitted(true);
    if (validEmail) {
      requestReset.run();
    }
  };

  // The keyboard shrinks the scroll view, which would hide the field below the illustration.
  const scrollToField = () =>
    scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <>
      <ScreenContent ref={scrollRef} onLayout={scrollToField}>
        <EmptyState
          icon="lock-reset"
          title={t('forgotPassword.formTitle')}
          message={t('forgotPassword.formMessage')}
        >
          <Card>
            <EmailField
              enterKeyHint="send"
              value={email}
              error={
                hasSubmitted && !validEmail && t('forgotPassword.emailInvalid')
              }
              onChangeText={setEmail}
              onSubmitEditing={handleSubmit}
            />
          </Card>
        </EmptyState>
      </ScreenContent>
      <ActionBar>
        <RequestErrorBanner errorCode={requestReset.errorCode} />
        <Button
          icon="email-fast-outline"
          title={t('forgotPassword.submit')}
          isLoading={requestReset.isRunning}
          onPress={handleSubmit}
        />
      </ActionBar>
    </>
  );
};
