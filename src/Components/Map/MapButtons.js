import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { MAP_SHADOW } from '../../Themes/mapAppearance';
import { RADII } from '../../Themes/metrics';
import { IconButton } from '../IconButton';

/** Floats over a map: a disc for one button, a pill for several. `buttons` are IconButton props. */
export const MapButtons = ({ buttons }) => {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {buttons.map((buttonProps, index) => (
        <IconButton key={index} color="accent" {...buttonProps} />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  group: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: MAP_SHADOW,
  },
}));
