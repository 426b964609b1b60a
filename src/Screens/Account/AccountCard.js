import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { IconCircle } from '../../Components/IconCircle';

/** A card that introduces the fields or the button in `children`. */
export const AccountCard = ({ icon, title, message, style, children }) => (
  <Card style={[styles.card, style]}>
    <View style={styles.header}>
      <IconCircle icon={icon} size={44} />
      <View style={styles.text}>
        <AppText role="heading" variant="emphasis">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
