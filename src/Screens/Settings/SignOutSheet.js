import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useSessionController } from '../../Hooks/useRuntime';
import { useSyncStatus } from '../../Hooks/useSync';

/** First tries to send what is pending, then warns about what is left. Cancel is the primary action. */
export const SignOutSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const session = useSessionController();
  const { pendingCount } = useSyncStatus();
  const [hasAttemptEnded, setHasAttemptEnded] = useState(false);

  const signOut = useAsyncAction(session.signOut);
  const isSending = pendingCount > 0 && !hasAttemptEnded;
  const losesItems = pendingCount > 0 && hasAttemptEnded;

  useEffect(() => {
    session.sendPendingItems().then(() => setHasAttemptEnded(true));
  }, [session]);

  return (
    <BottomSheet
      title={t('signOut.title')}
      subtitle={t('signOut.subtitle')}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="danger"
            title={t(losesItems ? 'signOut.confirmLoss' : 'signOut.action')}
            disabled={isSending}
            isLoading={isSending || signOut.isRunning}
            onPress={signOut.run}
          />
          <Button
            title={t('common.cancel')}
            disabled={signOut.isRunning}
            onPress={onClose}
          />
        </>
      }
    >
      {isSending && (
        <Banner
          icon="cloud-upload-outline"
          title={t('signOut.sending', { count: pendingCount })}
          message={t('signOut.sendingHint')}
        />
      )}
      {losesItems && (
        <Banner
          tone="danger"
          icon="alert-outline"
          title={t('signOut.pendingWarning', { count: pendingCount })}
          message={t('signOut.pendingHint')}
        />
      )}
    </BottomSheet>
  );
};
