import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '../../Hooks/useNowMs';
import { HeaderPill } from '../HeaderPill';
import { useAgeFormatter } from './useAgeFormatter';

const AGE_UPDATE_INTERVAL_MS = 1_000;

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
  const formatAge = useAgeFormatter();
  const nowMs = useNowMs(AGE_UPDATE_INTERVAL_MS);
  const { receivedAt, errorCode, refresh } = resource;

  if (receivedAt === null) {
    return null;
  }
  const age = formatAge(nowMs - receivedAt);

  return (
    <HeaderPill
      {...getIconProps(errorCode)}
      label={refresh.isRunning ? t('fleet.updating') : upperFirst(age)}
      aria-label={t('fleet.refreshLabel', { age })}
      aria-busy={refresh.isRunning}
      onPress={refresh.run}
    />
  );
};
