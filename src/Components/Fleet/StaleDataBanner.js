import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../Hooks/useFormatters';
import { useNowMs } from '../../Hooks/useNowMs';
import { useSession } from '../../Hooks/useSession';
import { Banner } from '../Banner';

/** Longer than a refresh interval plus a slow request, so only a resumed screen exceeds it. */
const MAX_CURRENT_AGE_MS = 2 * 60_000;
const AGE_CHECK_INTERVAL_MS = 1_000;

/** Shows when a fleet `resource` was received, if its refresh has failed or its data is old. */
export const StaleDataBanner = ({ resource, style }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { accessErrorCode } = useSession();
  const nowMs = useNowMs(AGE_CHECK_INTERVAL_MS);
  const { data, receivedAt, errorCode, refresh } = resource;

  const isCurrent = !errorCode && nowMs - receivedAt <= MAX_CURRENT_AGE_MS;
  if (!data || isCurrent) {
    return null;
  }
  const time = formatDateTime(receivedAt);
  if (!errorCode) {
    return (
      <Banner
        icon="refresh"
        title={t('fleet.updating')}
        message={t('fleet.lastUpdate', { time })}
        style={style}
      />
    );
  }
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
