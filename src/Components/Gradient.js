import { useTheme } from '@rneui/themed';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** A view filled with the 'header' or 'tile' gradient. */
export const Gradient = ({ name = 'header', style, children }) => {
  const { colors } = useTheme().theme;
  const gradientId = useId();
  const endColor = colors[`${name}GradientEnd`];

  return (
    <View style={[styles.container, { backgroundColor: endColor }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor={colors[`${name}GradientStart`]} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
