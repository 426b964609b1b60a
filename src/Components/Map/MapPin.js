import { StyleSheet, View } from 'react-native';
import { lightColors } from '../../Themes/colors';
import { MAP_SHADOW } from '../../Themes/mapAppearance';
import { RADII } from '../../Themes/metrics';

/** A disc for white `children`. It takes the light theme's `tone`, on which white is legible. */
export const MapPin = ({ tone, children }) => (
  <View style={[styles.pin, { backgroundColor: lightColors[tone] }]}>
    {children}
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
