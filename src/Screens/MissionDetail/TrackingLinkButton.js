import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { AppError } from '../../Domain/errors';
import { isClosedStatus } from '../../Domain/missionStatus';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useServices } from '../../Hooks/useRuntime';
import { useAccount } from '../../Hooks/useSession';
import { useSyncStatus } from '../../Hooks/useSync';

/** Stays tappable when the link cannot be sent, so that it can say why. */
export const TrackingLinkButton = ({ mission, ...buttonProps }) => {
  const { t } = useTranslation();
  const { trackingLinkAPI, sharing } = useServices();
  const { employer } = useAccount();
  const { isOnline } = useSyncStatus();

  const sendLink = useAsyncAction(async () => {
    if (isClosedStatus(mission.status)) {
      throw new AppError(
        'trackingLinkClosed',
        `Mission is closed: status=${mission.status}`,
      );
    }
    if (!isOnline) {
      throw new AppError('trackingLinkOffline', 'Backend is unreachable');
    }
    const url = await trackingLinkAPI.fetchTrackingUrl(mission.id);
    await sharing.shareMessage(
      employer.name
        ? t('trackingLink.employerMessage', {
            employerName: employer.name,
            url,
          })
        : t('trackingLink.message', { url }),
    );
  });

  return (
    <Button
      {...buttonProps}
      title={t('trackingLink.send')}
      isLoading={sendLink.isRunning}
      onPress={sendLink.run}
    />
  );
};
