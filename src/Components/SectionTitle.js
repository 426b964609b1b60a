import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export const SectionTitle = ({ style, children }) => (
  <AppText
    role="heading"
    variant="secondaryStrong"
    color="textSecondary"
    style={[styles.title, style]}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: { marginTop: 4 },
});
