import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/** `leading` replaces the icon. With `onPress` the row is a button and ends with a chevron. */
export const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress}>
      {leading ?? <IconCircle icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
