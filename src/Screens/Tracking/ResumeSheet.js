import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { Illustration } from '../../Components/Illustration';

export const ResumeSheet = ({ onAccept, onClose }) => {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('tracking.resumeOffer.title')}
      subtitle={t('tracking.resumeOffer.subtitle')}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="secondary"
            title={t('tracking.resumeOffer.decline')}
            onPress={onClose}
          />
          <Button icon="play" title={t('tracking.resume')} onPress={onAccept} />
        </>
      }
    >
      <Illustration icon="coffee" />
    </BottomSheet>
  );
};
