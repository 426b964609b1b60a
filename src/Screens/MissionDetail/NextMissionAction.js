import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { MissionShortcut } from '../../Components/Mission/MissionShortcut';
import { findCurrentMission } from '../../Domain/missionListing';
import { useListedMissions } from '../../Hooks/useMissions';

export const NextMissionAction = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextMission = findCurrentMission(useListedMissions());

  if (!nextMission) {
    return (
      <Button
        icon="flag-checkered"
        title={t('mission.backToToday')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
      />
    );
  }
  return (
    <MissionShortcut
      mission={nextMission}
      title={t('mission.next', { sequence: nextMission.sequence })}
      onOpenScreen={navigation.replace}
    />
  );
};
