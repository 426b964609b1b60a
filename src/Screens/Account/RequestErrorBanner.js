import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';

export const RequestErrorBanner = ({ errorCode }) => {
  const { t } = useTranslation();
  return errorCode ? (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={t(`errors.${errorCode}`)}
    />
  ) : null;
};
