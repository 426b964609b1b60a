import last from 'lodash/last';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../Hooks/useFormatters';
import { PhotoGrid } from './PhotoGrid';
import { ProofCard } from './ProofCard';
import { usePhotoViewer } from './usePhotoViewer';

export const PhotosCard = ({ photos }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const showPhotos = usePhotoViewer();
  const time = formatTime(last(photos).createdAt);

  return (
    <ProofCard
      icon="camera"
      title={t('photo.title')}
      subtitle={t('photo.takenAt', { count: photos.length, time })}
      records={photos}
    >
      <PhotoGrid
        photos={photos}
        onPressIndex={index => showPhotos(photos, index)}
      />
    </ProofCard>
  );
};
