import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useSessionController } from '../../Hooks/useRuntime';
import { useSyncStatus } from '../../Hooks/useSync';

export const SignOutSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const session = useSessionController();
  const { pendingCount } = useSyncStatus();
  const signOut = useAsyncAction(session.signOut);

  return (
    <BottomSheet
      title={t('signOut.title')}
      subtitle={t('signOut.subtitle')}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="danger"
            title={t(
              pendingCount > 0 ? 'signOut.confirmLoss' : 'signOut.action',
            )}
            isLoading={signOut.isRunning}
            onPress={signOut.run}
          />
          <Button title={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {pendingCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-outline"
          message={t('signOut.pendingWarning', { count: pendingCount })}
        />
      )}
    </BottomSheet>
  );
};
