import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { BUTTON_WIDTHS, ButtonRow } from '../ButtonRow';

/** Asks what to do with an unsaved proof of `kind`. `leaveGuard` comes from `useLeaveGuard`. */
export const UnsavedProofSheet = ({
  kind,
  saveTitle,
  leaveGuard,
  onSave,
  onDiscard,
}) => {
  const { t } = useTranslation();

  const handleSave = () => {
    leaveGuard.cancelLeave();
    onSave();
  };
  const handleDiscard = () => {
    onDiscard?.();
    leaveGuard.leaveScreen();
  };

  if (!leaveGuard.isBlocked) {
    return null;
  }
  return (
    <BottomSheet
      title={t(`unsavedProof.${kind}`)}
      subtitle={t('unsavedProof.message')}
      onClose={leaveGuard.cancelLeave}
      actions={
        <>
          <ButtonRow>
            <Button
              variant="danger"
              title={t('unsavedProof.discard')}
              style={BUTTON_WIDTHS.narrow}
              onPress={handleDiscard}
            />
            <Button
              title={saveTitle ?? t('common.save')}
              style={BUTTON_WIDTHS.wide}
              onPress={handleSave}
            />
          </ButtonRow>
          <Button
            variant="plain"
            title={t('common.cancel')}
            onPress={leaveGuard.cancelLeave}
          />
        </>
      }
    />
  );
};
