import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { ItemRow } from '../../Components/Mission/ItemRow';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { getPrintableCode } from '../../Domain/barcodeMatching';
import { getScanProgress, listMissionItems } from '../../Domain/missionDetails';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useMissionDetails, useMissionsById } from '../../Hooks/useMissions';
import { useControllers } from '../../Hooks/useRuntime';
import { ExtraItemSheet } from './ExtraItemSheet';
import { ScanChecklist } from './ScanChecklist';
import { ScannerLayout } from './ScannerLayout';
import { useScanner } from './useScanner';

const renderItem = ({ item }) => <ItemRow item={item} />;

function getCounterKey({ scannedCount, totalCount }) {
  if (totalCount === 0) {
    return 'scanner.nothingExpected';
  }
  return scannedCount === totalCount ? 'scanner.allScanned' : 'scanner.counter';
}

export const ScannerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { scans } = useControllers();
  const { missionId } = route.params;
  const missionsById = useMissionsById();
  const items = listMissionItems(useMissionDetails(missionId));
  /** The scan result that the extra-item sheet is open for. */
  const [extraResult, setExtraResult] = useState(null);

  const describeResult = ({ type, code, item, nextItem }) => {
    const values = {
      code: getPrintableCode(item?.code ?? code),
      label: item?.label || t(item?.extra ? 'items.extraItem' : 'items.item'),
      mission: missionsById[item?.missionId],
    };
    return {
      title: t(`scanner.${type}.title`, values),
      detail: t(
        nextItem ? 'scanner.sharedCode' : `scanner.${type}.detail`,
        values,
      ),
    };
  };
  const scanner = useScanner({
    createSession: () => scans.createSession(missionId),
    describeResult,
  });

  const addExtraItem = useAsyncAction(async label => {
    const { code, entryMethod } = extraResult;
    const item = await scans.addExtraItem({
      missionId,
      code,
      label,
      entryMethod,
    });
    setExtraResult(null);
    scanner.showResult({ type: 'match', code, item });
  });

  const { result } = scanner;
  const progress = getScanProgress(items);
  return (
    <ScannerLayout
      scanner={scanner}
      header={<ScreenHeader isOverlay title={t('scanner.title')} />}
      hint={t('scanner.waiting', { returnObjects: true })}
      isPaused={extraResult !== null}
      primaryAction={{
        title: t('common.done'),
        onPress: () => navigation.goBack(),
      }}
    >
      {['unknown', 'otherMission'].includes(result?.type) && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          title={t('scanner.addExtra')}
          onPress={() => setExtraResult(result)}
        />
      )}
      <ScanChecklist
        title={t(getCounterKey(progress), {
          count: progress.scannedCount,
          totalCount: progress.totalCount,
        })}
        trailing={
          <AppText variant="secondary" color="textSecondary">
            {t('mission.title', { sequence: missionsById[missionId].sequence })}
          </AppText>
        }
        doneCount={progress.scannedCount}
        totalCount={progress.totalCount}
        items={sortBy(items, item => item.scannedAt !== null)}
        renderItem={renderItem}
      />
      {extraResult && (
        <ExtraItemSheet
          code={extraResult.code}
          onAdd={addExtraItem.run}
          onClose={() => setExtraResult(null)}
        />
      )}
    </ScannerLayout>
  );
};
