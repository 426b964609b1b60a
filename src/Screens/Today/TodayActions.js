import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { MissionShortcut } from '../../Components/Mission/MissionShortcut';
import { isOngoingStatus } from '../../Domain/missionStatus';

export const TodayActions = ({ mission }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleKey = isOngoingStatus(mission.status)
    ? 'today.continueMission'
    : 'today.openMission';

  return (
    <ActionBar isAboveTabBar>
      <MissionShortcut
        mission={mission}
        title={t(titleKey, { sequence: mission.sequence })}
        onOpenScreen={navigation.navigate}
      />
    </ActionBar>
  );
};
