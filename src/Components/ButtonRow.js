import { StyleSheet, View } from 'react-native';

/** Lays buttons side by side and wraps them when they do not fit. Give each a `BUTTON_WIDTHS` style. */
export const ButtonRow = ({ children }) => (
  <View style={styles.row}>{children}</View>
);

export const BUTTON_WIDTHS = StyleSheet.create({
  narrow: { flexGrow: 1, maxWidth: '100%' },
  wide: { flexGrow: 4, maxWidth: '100%' },
  /** Takes the remaining width and wraps its own title instead of moving to the next line. */
  remaining: { flex: 1 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
