import { makeStyles, useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { RADII } from '../../Themes/metrics';
import { SCAN_APPEARANCE } from './scanAppearance';

/** Dims the camera image around a frame that takes the colour of the last result. */
export const Viewfinder = ({ resultType, isScanning }) => {
  const { colors } = useTheme().theme;
  const styles = useStyles();

  if (!isScanning) {
    return <View style={styles.pausedArea} />;
  }
  const borderColor =
    colors[SCAN_APPEARANCE[resultType]?.frameColor ?? 'onPrimary'];
  return (
    <View style={styles.area}>
      <View style={[styles.frame, { borderColor }]} />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  area: {
    flex: 1,
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: RADII.sheet + 12,
    overflow: 'hidden',
  },
  pausedArea: {
    flex: 1,
    minHeight: RADII.sheet,
    backgroundColor: colors.cameraScrim,
  },
  frame: {
    flex: 1,
    width: '82%',
    maxHeight: 220,
    borderWidth: 4,
    borderRadius: RADII.sheet,
    boxShadow: `0 0 0 1000px ${colors.cameraScrim}`,
  },
}));
