import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ImageViewer } from 'react-native-image-zoom-viewer';
import { AppText } from '../../Components/AppText';
import { IconButton } from '../../Components/IconButton';
import { AttachmentImage } from '../../Components/Proofs/AttachmentImage';
import { useFormatters } from '../../Hooks/useFormatters';
import { PhotoLayout } from './PhotoLayout';
import { useRefreshedPhotos } from './useRefreshedPhotos';

const renderPhoto = ({ photo, label, style }) => (
  <AttachmentImage
    attachment={photo}
    label={label}
    resizeMode="contain"
    showsReason
    style={style}
  />
);

const renderNoIndicator = () => null;

export const PhotoViewerScreen = ({ route }) => {
  const photos = useRefreshedPhotos(route.params.photos);
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [photoIndex, setPhotoIndex] = useState(route.params.initialIndex);
  const [pageSize, setPageSize] = useState(null);

  // With a size, ImageViewer does not load `url`, which leaves the loading to AttachmentImage.
  const buildPage = (photo, index) => ({
    url: '',
    width: pageSize.width,
    height: pageSize.height,
    props: { photo, label: t('photo.label', { number: index + 1 }) },
  });

  return (
    <PhotoLayout
      title={t('photo.viewerTitle', {
        number: photoIndex + 1,
        total: photos.length,
      })}
      content={
        <View
          style={styles.fill}
          onLayout={event => setPageSize(event.nativeEvent.layout)}
        >
          {pageSize?.width > 0 && (
            <ImageViewer
              imageUrls={photos.map(buildPage)}
              index={photoIndex}
              backgroundColor="transparent"
              saveToLocalByLongPress={false}
              doubleClickInterval={300}
              renderImage={renderPhoto}
              renderIndicator={renderNoIndicator}
              onChange={setPhotoIndex}
            />
          )}
        </View>
      }
    >
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          size={32}
          color="onPrimary"
          label={t('photo.previous')}
          disabled={photoIndex === 0}
          onPress={() => setPhotoIndex(photoIndex - 1)}
        />
        <View style={styles.fill}>
          <AppText variant="label" color="onPrimary" align="center">
            {formatDateTime(photos[photoIndex].createdAt)}
          </AppText>
          <AppText variant="secondary" color="onHeaderSecondary" align="center">
            {t('photo.zoomHint')}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          size={32}
          color="onPrimary"
          label={t('photo.next')}
          disabled={photoIndex === photos.length - 1}
          onPress={() => setPhotoIndex(photoIndex + 1)}
        />
      </View>
    </PhotoLayout>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center' },
});
