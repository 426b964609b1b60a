import { useTranslation } from 'react-i18next';
import { ListRow } from '../../Components/ListRow';
import { useAccount } from '../../Hooks/useSession';
import { useTrackingStatus } from '../../Hooks/useTracking';
import { TRACKING_APPEARANCE } from './trackingAppearance';

export const TrackingStatusRow = () => {
  const { t } = useTranslation();
  const isManager = useAccount().user.role === 'manager';
  const status = useTrackingStatus();
  const { icon, tone, labelKey } = TRACKING_APPEARANCE[status];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`tracking.title.${labelKey}`)}
      subtitle={t(`tracking.detail.${isManager ? 'manager' : status}`)}
    />
  );
};
