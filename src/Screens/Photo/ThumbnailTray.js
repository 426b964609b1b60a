import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PhotoThumbnail } from '../../Components/Proofs/PhotoThumbnail';
import { usePhotoViewer } from '../../Components/Proofs/usePhotoViewer';
import { SCREEN_MARGIN } from '../../Themes/metrics';

/** The mission's photos in one row, scrolled to the newest. */
export const ThumbnailTray = ({ photos }) => {
  const { t } = useTranslation();
  const showPhotos = usePhotoViewer();
  const scrollRef = useRef(null);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.tray}
      contentContainerStyle={styles.thumbnails}
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({ animated: false })
      }
    >
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          label={t('photo.label', { number: index + 1 })}
          style={styles.thumbnail}
          onPress={() => showPhotos(photos, index)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  tray: { marginHorizontal: -SCREEN_MARGIN },
  thumbnails: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  thumbnail: { width: 60 },
});
