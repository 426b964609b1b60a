import { makeStyles, useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { useIsNarrowScreen } from '../Hooks/useIsNarrowScreen';
import { RADII } from '../Themes/metrics';
import { AppText } from './AppText';
import { GradientIcon } from './GradientIcon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `badge` is `{ tone, description }` with either `text` or `icon`. */
export const ActionTile = ({ icon, label, badge, ...touchableProps }) => {
  const { colors } = useTheme().theme;
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();

  return (
    <Touchable
      aria-label={badge ? `${label}, ${badge.description}` : label}
      style={[styles.tile, !isNarrow && styles.equalWidth]}
      {...touchableProps}
    >
      <View>
        <GradientIcon icon={icon} />
        {badge && (
          <View
            style={[
              styles.badge,
              { backgroundColor: colors[`${badge.tone}Fill`] },
            ]}
          >
            {badge.icon ? (
              <Icon name={badge.icon} size={14} color={badge.tone} />
            ) : (
              <AppText
                variant="chip"
                color={badge.tone}
                allowFontScaling={false}
              >
                {badge.text}
              </AppText>
            )}
          </View>
        )}
      </View>
      <AppText variant="chip" align="center" maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tile: { flexGrow: 1, alignItems: 'center', gap: 6 },
  equalWidth: { flexBasis: 0 },
  badge: {
    position: 'absolute',
    top: -8,
    right: -6,
    minWidth: 26,
    height: 26,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
