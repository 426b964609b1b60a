import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { SCREEN_MARGIN } from '../../Themes/metrics';

/** A dark screen. `content` fills the space between the header and `children`. */
export const PhotoLayout = ({ title, trailing, content, children }) => {
  const styles = useStyles();
  const paddingBottom = Math.max(SCREEN_MARGIN, useSafeAreaInsets().bottom);

  return (
    <View style={styles.screen}>
      <ScreenHeader isOverlay title={title} trailing={trailing} />
      <View style={styles.content}>{content}</View>
      <View style={[styles.footer, { paddingBottom }]}>{children}</View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ink },
  content: { flex: 1, overflow: 'hidden' },
  footer: { gap: 16, padding: SCREEN_MARGIN },
}));
