import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useServices } from '../../Hooks/useRuntime';
import { Button } from '../Button';

export const OpenSettingsButton = () => {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const openSettings = useAsyncAction(() => permissions.openSettings());
  return (
    <Button
      icon="cog-outline"
      title={t('common.openSettings')}
      onPress={openSettings.run}
    />
  );
};
