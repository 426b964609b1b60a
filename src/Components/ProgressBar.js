import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';

export const ProgressBar = ({
  value,
  total,
  label,
  color = 'accent',
  trackColor = 'neutralFill',
}) => {
  const { colors } = useTheme().theme;
  const width = `${total > 0 ? (100 * value) / total : 0}%`;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
