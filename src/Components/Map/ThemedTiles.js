import { useTheme } from '@rneui/themed';
import { Platform, StyleSheet, View } from 'react-native';
import { MAP_COLORS } from '../../Themes/mapAppearance';

const LAND_COLOR = '#F1EFE9';
const INVERTED_TILE_TINT = 'rgba(28, 50, 84, 0.42)';

/** Draws its tiles on the colour of land, and turns them into a night map in the dark theme. */
export const ThemedTiles = ({ children }) => {
  const { mode } = useTheme().theme;
  // React Native has no invert filter on iOS.
  const isInverted = mode === 'dark' && Platform.OS !== 'ios';
  const tint = isInverted ? INVERTED_TILE_TINT : MAP_COLORS[mode].tileTint;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, isInverted && styles.brightened]}>
        <View style={[styles.land, isInverted && styles.inverted]}>
          {children}
        </View>
      </View>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tint }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  land: { flex: 1, overflow: 'hidden', backgroundColor: LAND_COLOR },
  inverted: { filter: 'invert(1) hue-rotate(180deg) saturate(0.6)' },
  // On its own view, because Android applies a list of colour filters in reverse order.
  brightened: { filter: 'brightness(2.2)' },
});
