import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { RADII } from '../../Themes/metrics';
import { SCAN_APPEARANCE } from './scanAppearance';

const WAITING_APPEARANCE = { tone: 'neutral', icon: 'barcode-scan' };

/** Without a `type`, it is the hint shown before the first scan. `leading` replaces the icon. */
export const ScanResultCard = ({ type, title, detail, leading }) => {
  const { colors } = useTheme().theme;
  const { tone, icon } = SCAN_APPEARANCE[type] ?? WAITING_APPEARANCE;

  return (
    <View style={[styles.card, { backgroundColor: colors[`${tone}Fill`] }]}>
      {leading ?? <Icon name={icon} size={32} color={tone} />}
      <View style={styles.text}>
        <AppText variant="emphasis" color={tone} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color={tone} numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
