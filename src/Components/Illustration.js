import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useIsShortScreen } from '../Hooks/useIsShortScreen';
import { Icon } from './Icon';

/** A roadside marker in a small town. `icon` is drawn on the marker, in the colour of `tone`. */
export const Illustration = ({ icon, tone = 'accent' }) => {
  const { colors } = useTheme().theme;
  const scale = useIsShortScreen() ? 0.7 : 1;
  const toneColor = colors[tone];
  const iconPosition = { left: 94 * scale, top: 48 * scale };

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={220 * scale} height={148 * scale} viewBox="0 0 220 148">
        <Path d="M18 132a92 116 0 0 1 184 0z" fill={colors[`${tone}Fill`]} />
        <Circle cx={172} cy={34} r={12} fill={colors.highlight} />
        <Path
          d="M24 56a9 9 0 0 1 4-17 13 13 0 0 1 25-2 10 10 0 0 1 5 19z"
          fill={toneColor}
          opacity={0.16}
        />
        <Path
          d="M36 132V96l15-12 15 12v8h16v28z"
          fill={toneColor}
          opacity={0.2}
        />
        <Rect x={46} y={100} width={10} height={10} rx={2} fill={colors.card} />
        <Path
          d="M142 132V84a4 4 0 0 1 4-4h18a4 4 0 0 1 4 4v48z"
          fill={toneColor}
          opacity={0.2}
        />
        <Path
          d="M150 92h10M150 103h10M150 114h10"
          stroke={colors.card}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Ellipse
          cx={183}
          cy={110}
          rx={9}
          ry={13}
          fill={toneColor}
          opacity={0.35}
        />
        <Path
          d="M183 114v18"
          stroke={toneColor}
          strokeWidth={2.5}
          opacity={0.5}
        />
        <Rect
          x={4}
          y={130}
          width={212}
          height={14}
          rx={7}
          fill={colors.textSecondary}
          opacity={0.3}
        />
        <Path
          d="M20 137h184"
          stroke={colors.card}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="12 12"
        />
        <Path
          d="M110 128c-16-20-38-40-38-64a38 38 0 0 1 76 0c0 24-22 44-38 64z"
          fill={toneColor}
        />
        <Circle cx={110} cy={64} r={28} fill={colors.card} />
      </Svg>
      <Icon
        name={icon}
        size={32 * scale}
        color={tone}
        style={[styles.icon, iconPosition]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  icon: { position: 'absolute' },
});
