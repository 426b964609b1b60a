import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../Hooks/useSync';
import { HeaderPill } from './HeaderPill';

function getAppearance({ isOnline, pendingCount, errorCount }) {
  if (!isOnline) {
    const labelKey = pendingCount > 0 ? 'sync.offlinePending' : 'sync.offline';
    return { icon: 'cloud-off-outline', labelKey };
  }
  if (errorCount > 0) {
    return {
      icon: 'cloud-alert',
      iconColor: 'highlight',
      labelKey: 'sync.pending',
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

  const { labelKey, ...iconProps } = getAppearance(syncStatus);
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
