import { makeStyles } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { SCREEN_MARGIN } from '../../Themes/metrics';

/** A dark screen. `background` fills it; `content` fills the space between the header and `children`. */
export const PhotoLayout = ({
  title,
  trailing,
  background,
  content,
  children,
}) => {
  const styles = useStyles();
  const paddingBottom = Math.max(SCREEN_MARGIN, useSafeAreaInsets().bottom);

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <View style={styles.header}>
        <ScreenHeader isOverlay title={title} trailing={trailing} />
      </View>
      <View style={styles.content}>{content}</View>
      <View style={[styles.footer, { paddingBottom }]}>{children}</View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ink },
  header: { backgroundColor: colors.cameraScrim },
  content: { flex: 1 },
  footer: {
    gap: 12,
    padding: SCREEN_MARGIN,
    backgroundColor: colors.cameraScrim,
  },
}));
