import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '../../Components/ActionTile';
import { hasSignature, isFormSubmitted } from '../../Domain/missionCompletion';
import {
  getScanProgress,
  listAttachmentsOfKind,
  listMissionItems,
} from '../../Domain/missionDetails';
import { isClosedStatus } from '../../Domain/missionStatus';

export const ProofTiles = ({ mission, details }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosed = isClosedStatus(mission.status);
  const doneBadge = {
    tone: 'success',
    icon: 'check-bold',
    description: t('tiles.done'),
  };

  const getScanBadge = () => {
    const { scannedCount, totalCount } = getScanProgress(
      listMissionItems(details),
    );
    if (scannedCount < totalCount) {
      const description = t('tiles.scanProgress', { scannedCount, totalCount });
      return {
        tone: 'warning',
        text: `${scannedCount}/${totalCount}`,
        description,
      };
    }
    return totalCount > 0 ? doneBadge : null;
  };

  const getCountBadge = kind => {
    const count = listAttachmentsOfKind(details, kind).length;
    return count > 0
      ? {
          tone: 'success',
          text: count,
          description: t('tiles.savedCount', { count }),
        }
      : null;
  };

  const getTaskBadge = ({ isDone, isRequired }) => {
    if (isDone) {
      return doneBadge;
    }
    return isRequired && !isClosed
      ? { tone: 'warning', text: '!', description: t('tiles.required') }
      : null;
  };

  const openScreen = routeName =>
    navigation.navigate(routeName, { missionId: mission.id });

  return (
    <View style={styles.tiles}>
      <ActionTile
        icon="barcode-scan"
        label={t('tiles.scan')}
        badge={getScanBadge()}
        disabled={isClosed}
        onPress={() => openScreen('Scanner')}
      />
      <ActionTile
        icon="camera"
        label={t('tiles.photo')}
        badge={getCountBadge('photo')}
        onPress={() => openScreen('Photo')}
      />
      <ActionTile
        icon="microphone"
        label={t('tiles.voiceNote')}
        badge={getCountBadge('voice')}
        onPress={() => openScreen('VoiceNote')}
      />
      {mission.formTemplateId && (
        <ActionTile
          icon="clipboard-text"
          label={t('tiles.form')}
          badge={getTaskBadge({
            isDone: isFormSubmitted(mission, details),
            isRequired: true,
          })}
          onPress={() => openScreen('Form')}
        />
      )}
      <ActionTile
        icon="draw"
        label={t('tiles.signature')}
        badge={getTaskBadge({
          isDone: hasSignature(details),
          isRequired: mission.signatureRequired,
        })}
        disabled={isClosed}
        onPress={() => openScreen('Signature')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', marginTop: 4, marginHorizontal: -10 },
});
