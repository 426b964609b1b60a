import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../Themes/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A translucent button on a header. Without a `label`, pass an `aria-label`. */
export const HeaderPill = ({
  icon,
  iconColor = 'onPrimary',
  label,
  ...touchableProps
}) => {
  const styles = useStyles();
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={styles.pill}>
        <Icon name={icon} size={18} color={iconColor} />
        {label && (
          <AppText
            variant="secondaryStrong"
            color="onPrimary"
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 38,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.onHeaderFill,
  },
}));
