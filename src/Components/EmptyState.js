import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

/** An empty, denied or failed state. `children` go under the sentence. */
export const EmptyState = ({ icon, tone, title, message, children }) => (
  <View style={styles.container}>
    <Illustration icon={icon} tone={tone} />
    <View style={styles.text}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    paddingVertical: 16,
  },
  text: { gap: 6, paddingHorizontal: 12 },
});
