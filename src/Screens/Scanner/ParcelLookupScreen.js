import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../Components/AppText';
import { getPrintableCode } from '../../Domain/barcodeMatching';
import { useMissionsById } from '../../Hooks/useMissions';
import { useControllers } from '../../Hooks/useRuntime';
import { LoadingChecklist } from './LoadingChecklist';
import { SCAN_APPEARANCE } from './scanAppearance';
import { ScannerLayout } from './ScannerLayout';
import { useScanner } from './useScanner';

export const ParcelLookupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { parcelLookup } = useControllers();
  const missionsById = useMissionsById();

  const describeResult = ({ type, code, item }) => {
    if (!item) {
      return { title: t('lookup.notOnRoute'), detail: getPrintableCode(code) };
    }
    const itemMission = missionsById[item.missionId];
    return {
      title: itemMission.customerName,
      spokenTitle: t('lookup.found', { mission: itemMission }),
      detail: t(`lookup.${type}`, {
        label: item.label || getPrintableCode(item.code),
      }),
    };
  };
  const scanner = useScanner({
    createSession: parcelLookup.createSession,
    describeResult,
  });

  // The tab stays mounted across midnight, when the checklist starts again.
  useFocusEffect(
    useCallback(() => {
      parcelLookup.refreshChecklist();
    }, [parcelLookup]),
  );

  const { result } = scanner;
  const mission = missionsById[result?.item?.missionId];
  const openMissionAction = mission && {
    title: t('lookup.open'),
    'aria-label': t('today.openMission', { sequence: mission.sequence }),
    onPress: () =>
      navigation.navigate('MissionDetail', { missionId: mission.id }),
  };

  return (
    <ScannerLayout
      isAboveTabBar
      scanner={scanner}
      primaryAction={openMissionAction}
      header={
        <AppText
          role="heading"
          variant="emphasis"
          color="onPrimary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={[styles.title, { marginTop: insets.top }]}
        >
          {t('lookup.title')}
        </AppText>
      }
      hint={{
        title: t('lookup.waitingTitle'),
        detail: t('lookup.waitingDetail'),
      }}
      resultLeading={
        mission && (
          <AppText
            aria-label={t('mission.title', { sequence: mission.sequence })}
            role="heading"
            variant="hero"
            color={SCAN_APPEARANCE[result.type].tone}
            allowFontScaling={false}
            style={styles.sequence}
          >
            {mission.sequence}
          </AppText>
        )
      }
    >
      <LoadingChecklist />
    </ScannerLayout>
  );
};

const styles = StyleSheet.create({
  title: { paddingVertical: 14, fontSize: 18 },
  sequence: { minWidth: 56, fontSize: 64, lineHeight: 70, textAlign: 'center' },
});
