import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { listMissionItems } from '../../Domain/missionDetails';
import { useFormatters } from '../../Hooks/useFormatters';
import { useMission, useMissionDetails } from '../../Hooks/useMissions';
import { useNowMs } from '../../Hooks/useNowMs';

/** What the customer signs for. It omits the instructions, which are written for the driver. */
export const DeliverySummary = ({ missionId }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { customerName } = useMission(missionId);
  const items = listMissionItems(useMissionDetails(missionId));
  const nowMs = useNowMs();
  const count = items.filter(item => item.scannedAt !== null).length;

  return (
    <View>
      <AppText variant="title">{customerName}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {count > 0 && `${t('signature.itemCount', { count })} · `}
        {formatDateTime(nowMs)}
      </AppText>
    </View>
  );
};
