import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../IconCircle';
import { Touchable } from '../Touchable';
import { AttachmentImage } from './AttachmentImage';
import { getSyncState, SYNC_APPEARANCE } from './syncState';

/** A square photo, marked while it is not sent. `style` gives it its width. */
export const PhotoThumbnail = ({ photo, label, style, onPress }) => {
  const { t } = useTranslation();
  const syncState = getSyncState(photo);
  const stateLabel = syncState && t(`proofs.syncState.${syncState}`);

  return (
    <Touchable
      aria-label={[label, stateLabel].filter(Boolean).join(', ')}
      style={[styles.thumbnail, style]}
      onPress={onPress}
    >
      <AttachmentImage attachment={photo} label={label} style={styles.image} />
      {syncState === 'pending' && (
        <View style={styles.mark}>
          <IconCircle {...SYNC_APPEARANCE.pending} size={24} />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 1, borderRadius: 12, overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  mark: { position: 'absolute', right: 4, bottom: 4 },
});
