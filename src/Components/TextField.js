import { makeStyles, useTheme } from '@rneui/themed';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { PRIMARY_ACTION_HEIGHT, RADII } from '../Themes/metrics';
import { FONTS } from '../Themes/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';

/** Without a visible `label`, pass an `aria-label`. Other props go to the TextInput. */
export const TextField = ({
  label,
  icon,
  trailing,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const { colors } = useTheme().theme;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {label && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 8 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: 14, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: PRIMARY_ACTION_HEIGHT - 3,
    paddingHorizontal: 14,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: {
    minHeight: 96,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
}));
