import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { MissionShortcut } from '../../Components/Mission/MissionShortcut';
import { isOngoingStatus } from '../../Domain/missionStatus';
import { useTrackingStatus } from '../../Hooks/useTracking';
import { useTrackingAction } from '../Tracking/useTrackingAction';

export const TodayActions = ({ mission }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trackingStatus = useTrackingStatus();
  const trackingAction = useTrackingAction();

  if (trackingStatus === 'notStarted') {
    return (
      <ActionBar isAboveTabBar>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('tracking.startDayHint')}
        </AppText>
        <Button {...trackingAction} />
      </ActionBar>
    );
  }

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
