import { useNavigation, useRoute } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { FieldError } from '../../Components/FieldError';
import { PhotoGrid } from '../../Components/Proofs/PhotoGrid';
import { PhotoThumbnail } from '../../Components/Proofs/PhotoThumbnail';
import { usePhotoViewer } from '../../Components/Proofs/usePhotoViewer';
import { listAttachmentsOfKind } from '../../Domain/missionDetails';
import { useMissionDetails } from '../../Hooks/useMissions';
import { RADII } from '../../Themes/metrics';

/** `input` is the id of one of the mission's photos: a new one, or one taken earlier. */
export const PhotoInput = ({ field, input, error, onChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { missionId } = useRoute().params;
  const photos = listAttachmentsOfKind(useMissionDetails(missionId), 'photo');
  const showPhotos = usePhotoViewer();
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const photo = photos.find(({ id }) => id === input);

  const openCamera = () =>
    navigation.navigate('Photo', { missionId, formField: field });
  const choosePhoto = index => {
    setIsChoosing(false);
    onChange(photos[index].id);
  };

  if (photo) {
    return (
      <View style={[styles.frame, styles.answer]}>
        <PhotoThumbnail
          photo={photo}
          label={field.label}
          style={styles.thumbnail}
          onPress={() => showPhotos([photo])}
        />
        <Button
          variant="plain"
          icon="camera-retake-outline"
          title={t('form.changePhoto')}
          style={styles.change}
          onPress={() => onChange(null)}
        />
      </View>
    );
  }
  return (
    <>
      <Button
        variant="plain"
        icon="camera-plus-outline"
        title={t('form.takePhoto')}
        style={[styles.frame, styles.empty, error && styles.invalid]}
        onPress={openCamera}
      />
      {photos.length > 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="image-multiple-outline"
          title={t('form.choosePhoto')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <FieldError message={error} />
      {isChoosing && (
        <BottomSheet
          title={t('form.choosePhotoTitle')}
          onClose={() => setIsChoosing(false)}
        >
          <PhotoGrid photos={photos} onPressIndex={choosePhoto} />
        </BottomSheet>
      )}
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    backgroundColor: colors.card,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  empty: { minHeight: 72, borderStyle: 'dashed', borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  answer: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  thumbnail: { width: 72 },
  change: { flex: 1 },
}));
