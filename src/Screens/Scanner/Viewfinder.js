import { makeStyles, useTheme } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';
import { RADII } from '../../Themes/metrics';
import { SCAN_APPEARANCE } from './scanAppearance';

/** Enough to pass under the header. It is the same below, so the frame marks the image's centre. */
const CAMERA_OVERFLOW = 130;
/** What the header, the result and the buttons need. The viewfinder takes half of the rest. */
const RESERVED_HEIGHT = 300;

/** Dims the camera in `children` around a frame that takes the colour of the last result. */
export const Viewfinder = ({ resultType, children }) => {
  const { colors } = useTheme().theme;
  const styles = useStyles();
  const { height: windowHeight, fontScale } = useWindowDimensions();

  const height = (windowHeight - RESERVED_HEIGHT * fontScale) / 2;
  const borderColor =
    colors[SCAN_APPEARANCE[resultType]?.frameColor ?? 'onPrimary'];
  return (
    <View style={[styles.viewfinder, { height }]}>
      <View style={styles.camera}>{children}</View>
      <View style={styles.mask}>
        <View style={[styles.frame, { borderColor }]} />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  viewfinder: { minHeight: 96 },
  camera: {
    position: 'absolute',
    top: -CAMERA_OVERFLOW,
    bottom: -CAMERA_OVERFLOW,
    width: '100%',
  },
  mask: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -RADII.sheet,
    paddingBottom: RADII.sheet + 12,
    overflow: 'hidden',
  },
  frame: {
    flex: 1,
    width: '82%',
    maxHeight: 210,
    borderWidth: 4,
    borderRadius: RADII.sheet,
    boxShadow: `0 0 0 600px ${colors.cameraScrim}`,
  },
}));
