import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Touchable } from '../../Components/Touchable';
import { MIN_TARGET_SIZE, RADII } from '../../Themes/metrics';

const MAIN_COUNTER_TONES = {
  completed: 'success',
  ongoing: 'accent',
  delayed: 'danger',
};
const OTHER_COUNTERS = ['planned', 'partial', 'failed'];

// The header does not scroll, so large text must leave room for the list.
const MAX_FONT_SCALE = 1.2;
// More digits do not fit a third of a small screen in the display size.
const MAX_LARGE_FIGURE = 999;

/** `counts` is undefined while the summary loads. `onOpenCounter` receives a counter's name. */
export const FleetCounters = ({ counts, onOpenCounter }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const figureVariant = counts?.total > MAX_LARGE_FIGURE ? 'title' : 'display';

  return (
    <View>
      <View style={styles.row}>
        {Object.entries(MAIN_COUNTER_TONES).map(([counter, tone]) => (
          <Touchable
            key={counter}
            testID={`counter-${counter}`}
            style={styles.tile}
            onPress={() => onOpenCounter(counter)}
          >
            <AppText
              variant={figureVariant}
              color={counts?.[counter] > 0 ? tone : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {counts?.[counter] ?? '–'}
            </AppText>
            <AppText
              variant="chip"
              color="textSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t(`fleet.counters.${counter}.label`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={[styles.row, styles.pills]}>
        {counts &&
          OTHER_COUNTERS.map(counter => (
            <Touchable
              key={counter}
              testID={`counter-${counter}`}
              style={styles.pillTarget}
              onPress={() => onOpenCounter(counter)}
            >
              <View style={styles.pill}>
                <AppText
                  variant="chip"
                  color="onPrimary"
                  align="center"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {t(`fleet.counters.${counter}.label`, {
                    count: counts[counter],
                  })}
                </AppText>
              </View>
            </Touchable>
          ))}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.onHeaderFill,
    backgroundColor: colors.card,
  },
  pills: { minHeight: MIN_TARGET_SIZE, marginBottom: -10 },
  pillTarget: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: 4,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.onHeaderFill,
  },
}));
