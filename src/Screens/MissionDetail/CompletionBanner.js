import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { MISSION_RECORD_COLLECTIONS } from '../../Domain/missionDetails';

export const CompletionBanner = ({ details }) => {
  const { t } = useTranslation();
  const isSent = MISSION_RECORD_COLLECTIONS.every(collection =>
    details[collection].every(record => record.synced),
  );
  return (
    <Banner
      tone="success"
      icon="check-circle"
      title={t('mission.completedTitle')}
      message={t(isSent ? 'mission.completedSent' : 'mission.completedPending')}
    />
  );
};
