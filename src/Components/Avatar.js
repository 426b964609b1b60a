import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../Domain/personName';
import { RADII } from '../Themes/metrics';
import { AppText } from './AppText';

export const Avatar = ({ name, size = 44 }) => {
  const { colors } = useTheme().theme;
  const fillStyle = {
    width: size,
    height: size,
    backgroundColor: colors.accentFill,
  };
  const textStyle = { fontSize: size * 0.35, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, fillStyle]}>
      <AppText
        variant="title"
        color="accent"
        allowFontScaling={false}
        style={textStyle}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
