import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { ProgressBar } from '../../Components/ProgressBar';

const MAX_SEGMENT_COUNT = 24;

/** One segment per mission, or a continuous bar for a long route. The caption below states the count. */
export const RouteProgress = ({ missions, currentMission, doneCount }) => {
  const styles = useStyles();

  if (missions.length > MAX_SEGMENT_COUNT) {
    return (
      <View aria-hidden>
        <ProgressBar
          value={doneCount}
          total={missions.length}
          color="onHeaderSuccess"
          trackColor="onHeaderFill"
        />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.segments}>
      {missions.map(mission => (
        <View
          key={mission.id}
          style={[
            styles.segment,
            styles[mission.status],
            mission === currentMission && styles.currentSegment,
          ]}
        />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  segments: { flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.onHeaderFill,
  },
  completed: { backgroundColor: colors.onHeaderSuccess },
  partial: { backgroundColor: colors.highlight },
  failed: { backgroundColor: colors.onHeaderDanger },
  currentSegment: { backgroundColor: colors.onPrimary },
}));
