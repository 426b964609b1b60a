import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../Hooks/useFormatters';
import { useSession } from '../../Hooks/useSession';
import { Banner } from '../Banner';

/** Says when the data of a fleet `resource` dates from, once it can no longer be refreshed. */
export const RefreshFailureBanner = ({ resource, style }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { accessErrorCode } = useSession();
  const { data, receivedAt, errorCode, refresh } = resource;

  if (!data || !errorCode) {
    return null;
  }
  const time = formatDateTime(receivedAt);
  if (errorCode === 'offline') {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('sync.offline')}
        message={t('fleet.lastUpdate', { time })}
        style={style}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-alert"
      title={t('fleet.lastUpdate', { time })}
      message={t(`errors.${accessErrorCode ?? errorCode}`)}
      action={{ label: t('common.tryAgain'), onPress: refresh.run }}
      style={style}
    />
  );
};
