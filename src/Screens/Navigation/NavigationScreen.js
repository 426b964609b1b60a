import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../Components/Screen';
import { getLegKey, getProfileKey } from '../../Domain/offlinePlan';
import { useGuidance } from '../../Hooks/useGuidance';
import { useMission } from '../../Hooks/useMissions';
import { useAccount } from '../../Hooks/useSession';
import { GuidanceHeader } from './GuidanceHeader';
import { GuidanceMap } from './GuidanceMap';
import { GuidanceNotices } from './GuidanceNotices';
import { NoRouteView } from './NoRouteView';
import { TripPanel } from './TripPanel';
import { TurnListSheet } from './TurnListSheet';

const MissionGuidance = ({ mission }) => {
  const guidance = useGuidance(mission);
  const [showsTurns, setShowsTurns] = useState(false);
  const [noticesHeight, setNoticesHeight] = useState(0);

  if (!guidance.track && guidance.isCacheLoaded && guidance.problemCode) {
    return <NoRouteView guidance={guidance} mission={mission} />;
  }
  return (
    <Screen>
      <GuidanceHeader guidance={guidance} mission={mission} />
      <View style={styles.mapArea}>
        <GuidanceMap
          guidance={guidance}
          mission={mission}
          coveredHeight={noticesHeight}
        />
        <GuidanceNotices
          guidance={guidance}
          mission={mission}
          onHeightChange={setNoticesHeight}
        />
      </View>
      <TripPanel
        guidance={guidance}
        mission={mission}
        onOpenTurns={() => setShowsTurns(true)}
      />
      {showsTurns && (
        <TurnListSheet
          guidance={guidance}
          mission={mission}
          onClose={() => setShowsTurns(false)}
        />
      )}
    </Screen>
  );
};

export const NavigationScreen = ({ route }) => {
  const { i18n } = useTranslation();
  const { user } = useAccount();
  const mission = useMission(route.params.missionId);

  // Guidance starts again when the employer moves the mission or changes the vehicle.
  const guidanceKey = getLegKey(
    { destination: mission },
    getProfileKey(user, i18n.language),
  );
  return <MissionGuidance key={guidanceKey} mission={mission} />;
};

const styles = StyleSheet.create({
  mapArea: { flex: 1 },
});
