import { StyleSheet, View } from 'react-native';
import { lightColors } from '../../Themes/colors';
import { MAP_SHADOW } from '../../Themes/mapAppearance';
import { RADII } from '../../Themes/metrics';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';
import { AppText } from '../AppText';

/** A numbered pin in its status colour, or in `tone`. The light tones carry white text in both themes. */
export const MissionPin = ({
  mission,
  tone = STATUS_APPEARANCE[mission.status].tone,
}) => (
  <View style={[styles.pin, { backgroundColor: lightColors[tone] }]}>
    <AppText
      variant="secondaryStrong"
      color="onPrimary"
      maxFontSizeMultiplier={1.2}
    >
      {mission.sequence}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pin: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: lightColors.paper,
    boxShadow: MAP_SHADOW,
  },
});
