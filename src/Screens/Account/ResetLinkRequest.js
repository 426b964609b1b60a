import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useControllers } from '../../Hooks/useRuntime';
import { useAccount } from '../../Hooks/useSession';
import { ForgotPasswordLink } from './ForgotPasswordLink';

/** Sends a reset link to the signed-in user, who would lose unsent work by signing out. */
export const ResetLinkRequest = () => {
  const { t } = useTranslation();
  const { account } = useControllers();
  const { email } = useAccount();
  const [isSent, setIsSent] = useState(false);

  const requestReset = useAsyncAction(async () => {
    await account.requestPasswordReset(email);
    setIsSent(true);
  });

  return isSent ? (
    <Banner
      tone="success"
      icon="email-check-outline"
      title={t('forgotPassword.sentTitle')}
      message={t('forgotPassword.sentWhileSignedIn')}
    />
  ) : (
    <ForgotPasswordLink
      isLoading={requestReset.isRunning}
      onPress={requestReset.run}
    />
  );
};
