import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { getErrorCode } from '../Domain/errors';

/** Returns a function that shows the sentence of an error. */
export const useErrorToast = () => {
  const { t } = useTranslation();
  return error =>
    Toast.show({ type: 'error', text1: t(`errors.${getErrorCode(error)}`) });
};
