import { useTheme } from '@rneui/themed';
import { Text } from 'react-native';
import { TYPOGRAPHY } from '../Themes/typography';

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. */
export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => {
  const { colors } = useTheme().theme;
  const textStyle = [
    TYPOGRAPHY[variant],
    { color: colors[color], textAlign: align },
    style,
  ];
  return <Text maxFontSizeMultiplier={2} style={textStyle} {...textProps} />;
};
