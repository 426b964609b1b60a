import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { ProgressBar } from '../../Components/ProgressBar';

/** A counter above a short scrolling list, which is the part that shrinks on a small screen. */
export const ScanChecklist = ({
  title,
  trailing,
  doneCount,
  totalCount,
  items,
  renderItem,
}) => (
  <>
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="title" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      <ProgressBar
        label={title}
        value={doneCount}
        total={totalCount}
        color={doneCount === totalCount ? 'success' : 'accent'}
      />
    </View>
    {items.length > 0 && (
      <FlatList
        data={items}
        renderItem={renderItem}
        initialNumToRender={4}
        style={styles.list}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  summary: { gap: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  list: { flexGrow: 0, maxHeight: 132, marginVertical: -6 },
});
