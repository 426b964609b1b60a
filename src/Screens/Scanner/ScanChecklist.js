import { makeStyles } from '@rneui/themed';
import { FlatList, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { ProgressBar } from '../../Components/ProgressBar';
import { SCREEN_MARGIN } from '../../Themes/metrics';

/** A counter and its items, in the height that the rest of the panel leaves. */
export const ScanChecklist = ({
  title,
  trailing,
  doneCount,
  totalCount,
  items,
  renderItem,
}) => {
  const styles = useStyles();
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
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
};

const useStyles = makeStyles(({ colors }) => ({
  list: {
    flex: 1,
    marginTop: -10,
    marginHorizontal: -SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { paddingHorizontal: SCREEN_MARGIN },
  summary: { gap: 8, paddingTop: 10, paddingBottom: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
}));
