import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { ProgressBar } from '../../Components/ProgressBar';

/** A counter and its items, in the height that the rest of the panel leaves. */
export const ScanChecklist = ({
  title,
  trailing,
  doneCount,
  totalCount,
  items,
  renderItem,
}) => (
  <FlatList
    data={items}
    renderItem={renderItem}
    keyboardShouldPersistTaps="handled"
    style={styles.list}
    ListHeaderComponent={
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
    }
  />
);

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: -10, marginBottom: -6 },
  summary: { gap: 8, paddingTop: 10, paddingBottom: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
