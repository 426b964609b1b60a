import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../Hooks/useFormatters';
import { useNowMs } from '../../Hooks/useNowMs';
import { HeaderPill } from '../HeaderPill';

const AGE_UPDATE_INTERVAL_MS = 1_000;
const JUST_NOW_AGE_MS = 5_000;

function getIconProps(errorCode) {
  if (errorCode === 'offline') {
    return { icon: 'cloud-off-outline' };
  }
  return errorCode
    ? { icon: 'cloud-alert', iconColor: 'highlight' }
    : { icon: 'refresh' };
}

/** The age of a fleet `resource`. A tap refreshes it. */
export const RefreshPill = ({ resource }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const nowMs = useNowMs(AGE_UPDATE_INTERVAL_MS);
  const { receivedAt, errorCode, refresh } = resource;

  if (receivedAt === null) {
    return null;
  }
  const ageMs = nowMs - receivedAt;
  const age =
    ageMs < JUST_NOW_AGE_MS
      ? t('fleet.justNow')
      : t('fleet.age', { duration: formatDuration(ageMs) });

  return (
    <HeaderPill
      {...getIconProps(errorCode)}
      label={refresh.isRunning ? t('fleet.updating') : age}
      aria-label={t('fleet.refreshLabel', { age })}
      aria-busy={refresh.isRunning}
      onPress={refresh.run}
    />
  );
};
