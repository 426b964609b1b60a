import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPrintableCode } from '../../Domain/barcodeMatching';
import { useFormatters } from '../../Hooks/useFormatters';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

const ITEM_ICONS = {
  scanned: { name: 'check-circle', color: 'success' },
  toScan: { name: 'circle-outline', color: 'textSecondary' },
  missing: { name: 'alert-circle-outline', color: 'danger' },
};

/** One entry of `listMissionItems`. An unscanned item of a closed mission is missing. */
export const ItemRow = ({ item, isMissionClosed, onPress }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isScanned = item.scannedAt !== null;
  const unscannedState = isMissionClosed ? 'missing' : 'toScan';

  return (
    <ListRow
      leading={<Icon {...ITEM_ICONS[isScanned ? 'scanned' : unscannedState]} />}
      title={item.label || t(item.extra ? 'items.extraItem' : 'items.item')}
      subtitle={getPrintableCode(item.code)}
      onPress={onPress}
      trailing={
        <View style={styles.state}>
          <AppText variant="secondary" color="textSecondary">
            {isScanned
              ? formatTime(item.scannedAt)
              : t(`items.${unscannedState}`)}
          </AppText>
          {item.extra && (
            <Chip tone="accent" icon="plus" label={t('items.extra')} />
          )}
          {item.entryMethod === 'manual' && (
            <Chip icon="keyboard-outline" label={t('items.typed')} />
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  state: { alignItems: 'flex-end', gap: 4 },
});
