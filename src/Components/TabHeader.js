import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../Themes/metrics';
import { AppText } from './AppText';
import { Gradient } from './Gradient';

/** The large header of a tab. `overline` is the line above the title; `children` go below it. */
export const TabHeader = ({ overline, title, trailing, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <Gradient style={[styles.header, { paddingTop: insets.top + 6 }]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText
            variant="secondary"
            color="onHeaderSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {overline}
          </AppText>
          <AppText
            role="heading"
            variant="display"
            color="onPrimary"
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </Gradient>
  );
};

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 14 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
});
