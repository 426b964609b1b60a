import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../Themes/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const Chip = ({ tone = 'neutral', icon, label, style }) => {
  const { colors } = useTheme().theme;
  return (
    <View
      style={[styles.chip, { backgroundColor: colors[`${tone}Fill`] }, style]}
    >
      {icon && <Icon scalesWithText name={icon} size={15} color={tone} />}
      <AppText variant="chip" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
