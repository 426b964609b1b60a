import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../Themes/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An icon with no background, in a full-size target. */
export const IconButton = ({
  icon,
  label,
  color = 'textSecondary',
  size,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.target, style]}
    {...touchableProps}
  >
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
