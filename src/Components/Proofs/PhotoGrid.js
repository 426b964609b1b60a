import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from './PhotoThumbnail';

export const PhotoGrid = ({ photos, onPressIndex }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <PhotoThumbnail
            photo={photo}
            label={t('photo.label', { number: index + 1 })}
            onPress={() => onPressIndex(index)}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '25%', padding: 4 },
});
