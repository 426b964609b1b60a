import { makeStyles } from '@rneui/themed';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SCREEN_MARGIN } from '../Themes/metrics';

/** The root of a screen. It shrinks above the keyboard, so that its ActionBar stays visible. */
export const Screen = ({ style, children }) => {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, style]}>
      {children}
    </KeyboardAvoidingView>
  );
};

/** The scrolling body of a screen, with the standard margin and gap. */
export const ScreenContent = ({ contentStyle, ...scrollViewProps }) => {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollViewProps}
    />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 12, padding: SCREEN_MARGIN },
}));
