import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, a pressed state and a disabled state. */
export const Touchable = ({
  role = 'button',
  disabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
