import { useTranslation } from 'react-i18next';
import { isClosedStatus } from '../../Domain/missionStatus';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';
import { Banner } from '../Banner';

/** The reason of a partial or failed mission, and the customer's instructions. */
export const MissionNotes = ({ mission }) => {
  const { t } = useTranslation();
  return (
    <>
      {mission.statusReason && (
        <Banner
          {...STATUS_APPEARANCE[mission.status]}
          title={t('mission.reason')}
          message={mission.statusReason}
        />
      )}
      {mission.instructions !== '' && (
        <Banner
          tone={isClosedStatus(mission.status) ? 'neutral' : 'warning'}
          icon="information-outline"
          message={mission.instructions}
        />
      )}
    </>
  );
};
