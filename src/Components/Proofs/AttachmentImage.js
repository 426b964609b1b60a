import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { getSyncState } from './syncState';
import { useImageSource } from './useImageSource';

const ABSENCE_ICONS = {
  uploading: 'cloud-upload-outline',
  unavailable: 'image-off-outline',
};

/** The picture of a photo or a signature. With `showsReason`, a missing picture has a sentence. */
export const AttachmentImage = ({
  attachment,
  label,
  resizeMode = 'cover',
  showsReason = false,
  style,
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const styles = useStyles();
  const { source, hasFailed, reportFailure } = useImageSource(attachment);

  if (source) {
    return (
      <Image
        accessible
        aria-label={label}
        source={source}
        resizeMode={resizeMode}
        // Android otherwise decodes a downloaded thumbnail at full size.
        resizeMethod={resizeMode === 'cover' ? 'resize' : 'scale'}
        style={style}
        onError={reportFailure}
      />
    );
  }

  const isUploading = getSyncState(attachment) === 'uploading';
  const reason = isUploading ? 'uploading' : hasFailed && 'unavailable';
  return (
    <View style={[style, styles.placeholder]}>
      {reason ? (
        <Icon name={ABSENCE_ICONS[reason]} size={28} color="neutral" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.neutral} />
      )}
      {reason && showsReason && (
        <AppText variant="secondary" color="neutral" align="center">
          {t(`proofs.image.${reason}`)}
        </AppText>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 12,
    backgroundColor: colors.neutralFill,
  },
}));
