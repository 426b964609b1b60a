import { makeStyles } from '@rneui/themed';
import { PRIMARY_ACTION_HEIGHT, RADII } from '../Themes/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** One option of a choice. `role` is 'radio' or 'checkbox'. */
export const ChoiceTile = ({
  role = 'radio',
  icon,
  label,
  isSelected,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: PRIMARY_ACTION_HEIGHT,
    paddingHorizontal: 10,
    paddingVertical: 8,
    backgroundColor: colors.card,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selectedTile: {
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  label: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
}));
