import { StyleSheet, View } from 'react-native';
import { isMissionLate } from '../../Domain/missionStatus';
import { useIsShortScreen } from '../../Hooks/useIsShortScreen';
import { useNowMs } from '../../Hooks/useNowMs';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { MissionMapThumbnail } from '../Map/MissionMapThumbnail';
import { MissionSchedule } from './MissionSchedule';

/** Who, where and when. `children` go at the bottom of the card. */
export const MissionSummaryCard = ({ mission, children }) => {
  const nowMs = useNowMs();
  // On a short screen, the map would push the customer's instructions out of view.
  const showsMap = !useIsShortScreen();
  return (
    <Card style={styles.card}>
      {showsMap && <MissionMapThumbnail mission={mission} />}
      <View style={styles.body}>
        <View>
          <AppText role="heading" variant="title">
            {mission.customerName}
          </AppText>
          <AppText selectable variant="secondary" color="textSecondary">
            {mission.address}
          </AppText>
          <MissionSchedule
            mission={mission}
            isLate={isMissionLate(mission, nowMs)}
          />
        </View>
        {children}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  body: { gap: 10, padding: 14 },
});
