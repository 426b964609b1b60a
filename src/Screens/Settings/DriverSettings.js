import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';
import { SectionTitle } from '../../Components/SectionTitle';
import { useFormatters } from '../../Hooks/useFormatters';
import { useSyncStatus } from '../../Hooks/useSync';

export const DriverSettings = ({ user }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { pendingCount } = useSyncStatus();

  const isTruck = user.vehicleProfile === 'truck';
  const vehicleParts = [
    t(`vehicle.${user.vehicleProfile}`),
    isTruck &&
      user.truckHeightM &&
      t('format.metres', { value: formatNumber(user.truckHeightM) }),
    isTruck &&
      user.truckWeightT &&
      t('format.tonnes', { value: formatNumber(user.truckWeightT) }),
  ];

  return (
    <>
      <SectionTitle>{t('settings.work')}</SectionTitle>
      <ListCard>
        <ListRow
          icon={user.vehicleProfile}
          title={vehicleParts.filter(Boolean).join(' · ')}
          subtitle={t('settings.vehicleHint')}
        />
        <ListRow
          icon="cloud-upload-outline"
          title={t('sync.queueTitle')}
          subtitle={t(
            pendingCount > 0 ? 'sync.pending' : 'syncQueue.emptyTitle',
            {
              count: pendingCount,
            },
          )}
          onPress={() => navigation.navigate('SyncQueue')}
        />
      </ListCard>
    </>
  );
};
