import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../Themes/metrics';

const VERTICAL_PADDING = 12;

/** Holds a screen's primary actions at the bottom, within reach of a thumb. */
export const ActionBar = ({ isAboveTabBar = false, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(
    VERTICAL_PADDING,
    isAboveTabBar ? 0 : insets.bottom,
  );
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    gap: 12,
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
