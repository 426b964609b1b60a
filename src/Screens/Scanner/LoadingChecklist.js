import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { Chip } from '../../Components/Chip';
import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { ListRow } from '../../Components/ListRow';
import { getPrintableCode } from '../../Domain/barcodeMatching';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useLoadingChecklist } from '../../Hooks/useParcelLookup';
import { useControllers } from '../../Hooks/useRuntime';
import { ScanChecklist } from './ScanChecklist';

/** The day's items that have not been seen while loading the vehicle. */
export const LoadingChecklist = () => {
  const { t } = useTranslation();
  const { parcelLookup } = useControllers();
  const { totalCount, unseenItems } = useLoadingChecklist();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const seenCount = totalCount - unseenItems.length;

  const resetChecklist = useAsyncAction(async () => {
    await parcelLookup.resetChecklist();
    setIsConfirmingReset(false);
  });

  const renderItem = ({ item }) => (
    <ListRow
      leading={<Icon name="circle-outline" color="textSecondary" />}
      title={item.label || t('items.item')}
      subtitle={getPrintableCode(item.code)}
      trailing={
        <Chip label={t('mission.title', { sequence: item.mission.sequence })} />
      }
    />
  );

  return (
    <>
      <ScanChecklist
        title={t(totalCount > 0 ? 'lookup.counter' : 'lookup.nothingToLoad', {
          count: seenCount,
          totalCount,
        })}
        trailing={
          seenCount > 0 && (
            <IconButton
              icon="restore"
              label={t('lookup.reset')}
              style={styles.reset}
              onPress={() => setIsConfirmingReset(true)}
            />
          )
        }
        doneCount={seenCount}
        totalCount={totalCount}
        items={unseenItems}
        renderItem={renderItem}
      />
      {isConfirmingReset && (
        <BottomSheet
          title={t('lookup.resetTitle')}
          subtitle={t('lookup.resetSubtitle')}
          onClose={() => setIsConfirmingReset(false)}
          actions={
            <Button
              icon="restore"
              title={t('lookup.reset')}
              onPress={resetChecklist.run}
            />
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  reset: { margin: -11 },
});
