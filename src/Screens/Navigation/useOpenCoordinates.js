import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useServices } from '../../Hooks/useRuntime';
import { useAccount } from '../../Hooks/useSession';

/** Hands the mission's position to another app. Show `truckWarning`, when not null, with the action. */
export const useOpenCoordinates = ({ lat, lon }) => {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { vehicleProfile } = useAccount().user;
  const { run } = useAsyncAction(() => linking.openCoordinates({ lat, lon }));

  return {
    openCoordinates: run,
    truckWarning:
      vehicleProfile === 'truck' ? t('guidance.truckWarning') : null,
  };
};
