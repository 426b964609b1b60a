import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '@rneui/themed';

/** Decorative: the control or the text beside it carries the label. */
export const Icon = ({
  name,
  size = 24,
  color = 'text',
  scalesWithText = false,
  style,
}) => {
  const { colors } = useTheme().theme;
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={scalesWithText}
      maxFontSizeMultiplier={1.4}
      style={style}
    />
  );
};
