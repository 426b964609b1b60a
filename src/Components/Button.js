import { useTheme } from '@rneui/themed';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  MIN_TARGET_SIZE,
  PRIMARY_ACTION_HEIGHT,
  RADII,
} from '../Themes/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'accentFill', content: 'accent' },
  destructive: { fill: 'destructive', content: 'onPrimary' },
  danger: { fill: 'dangerFill', content: 'danger' },
  warning: { fill: 'warningFill', content: 'warning' },
  plain: { fill: null, content: 'accent' },
};

/** Without a `title` it is a square icon button, and needs an `aria-label`. */
export const Button = ({
  title,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme().theme;
  const { fill, content } = VARIANTS[variant];
  const buttonStyle = [
    styles.button,
    isCompact && styles.compact,
    { backgroundColor: colors[fill] },
    style,
  ];

  return (
    <Touchable aria-busy={isLoading} style={buttonStyle} {...touchableProps}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 20 : 24} color={content} />
      )}
      {title && (
        <AppText
          variant={isCompact ? 'secondaryStrong' : 'emphasis'}
          color={content}
          align="center"
          maxFontSizeMultiplier={isCompact ? 1.5 : 1.3}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: 64,
    minHeight: PRIMARY_ACTION_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  compact: {
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
  },
  title: { flexShrink: 1 },
});
