import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { isTransportErrorCode } from '../../Domain/errors';

function getMessageKey(errorCode, hasDownloadStarted) {
  if (hasDownloadStarted && isTransportErrorCode(errorCode)) {
    return 'signIn.downloadFailed';
  }
  return ['offline', 'timeout'].includes(errorCode)
    ? 'signIn.offline'
    : `errors.${errorCode}`;
}

export const SignInErrorBanner = ({
  errorCode,
  hasDownloadStarted,
  onResetPassword,
  onChangeAccount,
}) => {
  const { t } = useTranslation();
  const changeAccount = {
    label: t('signIn.changeAccount'),
    onPress: onChangeAccount,
  };
  const actionsByErrorCode = {
    accountDisabled: changeAccount,
    accountIncomplete: changeAccount,
    tooManyAttempts: {
      label: t('signIn.resetPassword'),
      onPress: onResetPassword,
    },
  };

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={t(getMessageKey(errorCode, hasDownloadStarted))}
      action={actionsByErrorCode[errorCode]}
    />
  );
};
