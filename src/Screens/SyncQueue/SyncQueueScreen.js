import { useTranslation } from 'react-i18next';
import { Screen } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';

export const SyncQueueScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('sync.queueTitle')} />
    </Screen>
  );
};
