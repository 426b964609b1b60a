import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useControllers, useServices } from '../../Hooks/useRuntime';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';

/** Sets Arrived and opens the mission. A mission that is past that status is only opened. */
export const ArrivalButton = ({ mission, ...buttonProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { missions } = useControllers();
  const { vibration } = useServices();

  const canArrive = mission.status === 'planned' && !mission.deleted;
  const endGuidance = useAsyncAction(async () => {
    if (canArrive) {
      await missions.changeStatus({ missionId: mission.id, to: 'arrived' });
      vibration.vibrate('success');
    }
    navigation.popTo('MissionDetail', { missionId: mission.id });
  });

  return (
    <Button
      icon={
        canArrive ? STATUS_APPEARANCE.arrived.icon : 'clipboard-text-outline'
      }
      title={
        canArrive
          ? t('statusAction.arrived')
          : t('mission.title', { sequence: mission.sequence })
      }
      onPress={endGuidance.run}
      {...buttonProps}
    />
  );
};
