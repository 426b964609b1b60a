import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../Hooks/useSession';
import { useSyncStatus } from '../Hooks/useSync';
import { HeaderPill } from './HeaderPill';

function getAppearance(
  { isOnline, pendingCount, errorCount },
  accessErrorCode,
) {
  if (!isOnline) {
    const labelKey = pendingCount > 0 ? 'sync.offlinePending' : 'sync.offline';
    return { icon: 'cloud-off-outline', labelKey };
  }
  if (errorCount > 0 || accessErrorCode) {
    return {
      icon: 'cloud-alert',
      iconColor: 'highlight',
      labelKey: pendingCount > 0 ? 'sync.pending' : 'sync.suspended',
    };
  }
  if (pendingCount > 0) {
    return { icon: 'cloud-upload-outline', labelKey: 'sync.pending' };
  }
  return { icon: 'cloud-check-outline', labelKey: 'sync.synced' };
}

/** `isCompact` shows only the icon and the pending count. */
export const SyncBadge = ({ isCompact = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  const { accessErrorCode } = useSession();

  const { labelKey, ...iconProps } = getAppearance(syncStatus, accessErrorCode);
  const fullLabel = t(labelKey, { count: syncStatus.pendingCount });
  const compactLabel =
    syncStatus.pendingCount > 0 ? String(syncStatus.pendingCount) : null;

  return (
    <HeaderPill
      {...iconProps}
      aria-label={fullLabel}
      label={isCompact ? compactLabel : fullLabel}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
};
