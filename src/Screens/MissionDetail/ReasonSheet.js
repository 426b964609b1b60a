import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { ChoiceTile } from '../../Components/ChoiceTile';
import { FieldError } from '../../Components/FieldError';
import { TextField } from '../../Components/TextField';
import { MAX_REASON_LENGTH } from '../../Domain/limits';

const REASON_ICONS = {
  failed: {
    customerAbsent: 'account-off-outline',
    refused: 'hand-back-left-outline',
    wrongAddress: 'map-marker-question-outline',
    noAccess: 'boom-gate-outline',
    damaged: 'package-variant-closed-remove',
    other: 'dots-horizontal',
  },
  partial: {
    itemMissing: 'package-variant',
    partlyRefused: 'hand-back-left-outline',
    damaged: 'package-variant-closed-remove',
    partNeeded: 'wrench-outline',
    outOfTime: 'timer-sand',
    other: 'dots-horizontal',
  },
};

// The saved reason is the tile's label followed by the note.
const MAX_NOTE_LENGTH = MAX_REASON_LENGTH - 50;
const MIN_TWO_COLUMN_WIDTH = 300;

export const ReasonSheet = ({ status, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [reasonKey, setReasonKey] = useState(null);
  const [note, setNote] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const label =
    reasonKey && reasonKey !== 'other' ? t(`reasons.${reasonKey}`) : '';
  const reason = [label, note.trim()].filter(Boolean).join(' — ');
  const errorKey =
    reasonKey === 'other' ? 'reasons.noteRequired' : 'errors.reasonRequired';

  const handleConfirm = () => {
    setHasSubmitted(true);
    if (reason) {
      onConfirm(reason);
    }
  };

  return (
    <BottomSheet
      title={t(`reasons.${status}Title`)}
      subtitle={t('reasons.subtitle')}
      onClose={onClose}
      actions={
        <>
          <FieldError message={hasSubmitted && !reason && t(errorKey)} />
          <Button
            variant={status === 'failed' ? 'destructive' : 'primary'}
            title={t(`reasons.${status}Confirm`)}
            onPress={handleConfirm}
          />
        </>
      }
    >
      <View
        role="radiogroup"
        aria-label={t('mission.reason')}
        style={styles.tiles}
      >
        {Object.entries(REASON_ICONS[status]).map(([key, icon]) => (
          <ChoiceTile
            key={key}
            icon={icon}
            label={t(`reasons.${key}`)}
            isSelected={key === reasonKey}
            style={hasTwoColumns ? styles.halfTile : styles.fullTile}
            onPress={() => setReasonKey(key)}
          />
        ))}
      </View>
      <TextField
        aria-label={t('reasons.note')}
        placeholder={t('reasons.note')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  fullTile: { width: '100%' },
  halfTile: { flexBasis: '45%', flexGrow: 1, minHeight: 68 },
});
