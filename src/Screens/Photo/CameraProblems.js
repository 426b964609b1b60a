import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { OpenSettingsButton } from '../../Components/Proofs/OpenSettingsButton';
import { ProofUnavailable } from '../../Components/Proofs/ProofUnavailable';

export const CameraDenied = () => {
  const { t } = useTranslation();
  return (
    <ProofUnavailable
      screenTitle={t('photo.title')}
      icon="camera-off"
      title={t('photo.deniedTitle')}
      message={t('photo.deniedMessage')}
    >
      <OpenSettingsButton />
    </ProofUnavailable>
  );
};

export const CameraUnavailable = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <ProofUnavailable
      screenTitle={t('photo.title')}
      icon="camera-off"
      title={t('photo.unavailableTitle')}
      message={t('photo.unavailableMessage')}
    >
      <Button icon="refresh" title={t('common.tryAgain')} onPress={onRetry} />
    </ProofUnavailable>
  );
};
