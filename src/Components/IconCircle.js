import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../Themes/metrics';
import { Icon } from './Icon';

export const IconCircle = ({ icon, tone = 'accent', size = 36 }) => {
  const { colors } = useTheme().theme;
  const fillStyle = {
    width: size,
    height: size,
    backgroundColor: colors[`${tone}Fill`],
  };
  return (
    <View style={[styles.circle, fillStyle]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
