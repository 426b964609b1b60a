import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { Banner } from '../../Components/Banner';
import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { ForgotPasswordForm } from './ForgotPasswordForm';

export const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [requestedEmail, setRequestedEmail] = useState(null);

  return (
    <Screen>
      <ScreenHeader title={t('forgotPassword.title')} />
      {requestedEmail ? (
        <>
          <ScreenContent>
            <EmptyState
              icon="email-check-outline"
              tone="success"
              title={t('forgotPassword.sentTitle')}
              message={t('forgotPassword.sentMessage', {
                email: requestedEmail,
              })}
            >
              <Banner
                icon="information-outline"
                message={t('forgotPassword.sentHint')}
              />
            </EmptyState>
          </ScreenContent>
          <ActionBar>
            <Button
              title={t('forgotPassword.backToSignIn')}
              onPress={() => navigation.goBack()}
            />
          </ActionBar>
        </>
      ) : (
        <ForgotPasswordForm
          initialEmail={route.params.email}
          onSent={setRequestedEmail}
        />
      )}
    </Screen>
  );
};
