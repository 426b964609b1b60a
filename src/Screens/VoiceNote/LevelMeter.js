import { useTheme } from '@rneui/themed';
import mean from 'lodash/mean';
import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

const BAR_COUNT = 32;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

function listLatestLevels(levels) {
  return times(BAR_COUNT, index => levels[levels.length - BAR_COUNT + index]);
}

function listAverageLevels(levels) {
  const levelsPerBar = levels.length / BAR_COUNT;
  return times(BAR_COUNT, index =>
    mean(
      levels.slice(
        Math.floor(index * levelsPerBar),
        Math.ceil((index + 1) * levelsPerBar),
      ),
    ),
  );
}

/** Draws the latest `levels` (0 to 1) while `isLive`, otherwise all of them. */
export const LevelMeter = ({ levels, isLive, tone }) => {
  const { colors } = useTheme().theme;
  const barLevels = isLive
    ? listLatestLevels(levels)
    : listAverageLevels(levels);
  const backgroundColor = colors[levels.length > 0 ? tone : 'border'];

  return (
    <View aria-hidden style={styles.meter}>
      {barLevels.map((level, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (level || 0) * MAX_BAR_HEIGHT);
        return (
          <View key={index} style={[styles.bar, { height, backgroundColor }]} />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MAX_BAR_HEIGHT,
  },
  bar: { width: 4, borderRadius: 2 },
});
