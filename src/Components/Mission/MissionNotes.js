import { useTranslation } from 'react-i18next';
import { isClosedStatus, isReasonRequired } from '../../Domain/missionStatus';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';
import { Banner } from '../Banner';

/** The reason of a partial or failed mission, and the customer's instructions. */
export const MissionNotes = ({ mission }) => {
  const { t } = useTranslation();
  return (
    <>
      {isReasonRequired(mission.status) && Boolean(mission.statusReason) && (
        <Banner
          tone={STATUS_APPEARANCE[mission.status].tone}
          icon="alert-circle"
          title={t(`mission.${mission.status}Title`)}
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
