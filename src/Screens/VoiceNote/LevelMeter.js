import { useTheme } from '@rneui/themed';
import mean from 'lodash/mean';
import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

const BAR_COUNT = 32;
const MAX_BAR_PERCENT = 80;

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
      <View style={[StyleSheet.absoluteFill, styles.bars]}>
        {barLevels.map((level, index) => {
          const height = `${(level || 0) * MAX_BAR_PERCENT}%`;
          return (
            <View
              key={index}
              style={[styles.bar, { height, backgroundColor }]}
            />
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  meter: { flexGrow: 1, minHeight: 32, maxHeight: 132 },
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: 4, minHeight: 4, borderRadius: 2 },
});
