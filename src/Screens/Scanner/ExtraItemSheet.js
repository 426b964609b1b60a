import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { TextField } from '../../Components/TextField';
import { getPrintableCode } from '../../Domain/barcodeMatching';
import { MAX_ITEM_LABEL_LENGTH } from '../../Domain/limits';

export const ExtraItemSheet = ({ code, onAdd, onClose }) => {
  const { t } = useTranslation();
  const [label, setLabel] = useState('');

  return (
    <BottomSheet
      title={t('items.extraItem')}
      subtitle={getPrintableCode(code)}
      onClose={onClose}
      actions={
        <Button
          icon="plus"
          title={t('scanner.confirmExtra')}
          onPress={() => onAdd(label.trim())}
        />
      }
    >
      <TextField
        label={t('scanner.extraLabel')}
        maxLength={MAX_ITEM_LABEL_LENGTH}
        value={label}
        onChangeText={setLabel}
      />
    </BottomSheet>
  );
};
