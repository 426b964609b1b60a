import { StackActions } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Banner } from '../../Components/Banner';
import { Button } from '../../Components/Button';
import { BUTTON_WIDTHS, ButtonRow } from '../../Components/ButtonRow';
import { UnsavedProofSheet } from '../../Components/Proofs/UnsavedProofSheet';
import { MAX_PHOTO_COUNT } from '../../Domain/limits';
import { listAttachmentsOfKind } from '../../Domain/missionDetails';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useIsScreenActive } from '../../Hooks/useIsScreenActive';
import { useLeaveGuard } from '../../Hooks/useLeaveGuard';
import { useMissionDetails } from '../../Hooks/useMissions';
import { usePermission } from '../../Hooks/usePermission';
import { useControllers, useServices } from '../../Hooks/useRuntime';
import { CameraControls } from './CameraControls';
import { CameraDenied, CameraUnavailable } from './CameraProblems';
import { PhotoLayout } from './PhotoLayout';
import { ThumbnailTray } from './ThumbnailTray';
import { usePhotoLimit } from './usePhotoLimit';

/** The viewfinder, and the review of each capture. With `formField`, one photo goes back to the form. */
export const PhotoScreen = ({ navigation, route }) => {
  const { missionId, formField } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { PhotoCamera } = useServices().views;
  const { attachments } = useControllers();
  const hasPermission = usePermission('camera');
  const isScreenActive = useIsScreenActive();
  const photos = listAttachmentsOfKind(useMissionDetails(missionId), 'photo');
  const fieldKey = formField?.key;
  const isAtLimit = photos.length >= usePhotoLimit({ missionId, fieldKey });

  const cameraRef = useRef(null);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [captureUri, setCaptureUri] = useState(null);
  const [isUnavailable, setIsUnavailable] = useState(false);

  const handleUnavailable = useCallback(() => setIsUnavailable(true), []);

  const capturePhoto = useAsyncAction(async () => {
    const { uri } = await cameraRef.current.capturePhoto({ isFlashOn });
    setCaptureUri(uri);
  });
  const leaveGuard = useLeaveGuard(
    capturePhoto.isRunning || captureUri !== null,
  );

  const keepPhoto = useAsyncAction(async ({ leavesScreen }) => {
    const photo = await attachments.addPhoto({
      missionId,
      uri: captureUri,
      fieldKey,
    });
    setCaptureUri(null);
    if (formField) {
      const capturedPhoto = { fieldKey, photoId: photo.id };
      leaveGuard.leaveScreen(
        StackActions.popTo('Form', { missionId, capturedPhoto }),
      );
    } else if (leavesScreen) {
      leaveGuard.leaveScreen();
    }
  });

  const discardCapture = () => {
    attachments.discardCapture(captureUri);
    setCaptureUri(null);
  };

  if (!captureUri && hasPermission === false) {
    return <CameraDenied />;
  }
  if (!captureUri && isUnavailable) {
    return <CameraUnavailable onRetry={() => setIsUnavailable(false)} />;
  }

  const limitErrorCode =
    photos.length >= MAX_PHOTO_COUNT ? 'photoLimitReached' : 'photosReserved';

  return (
    <PhotoLayout
      title={formField?.label ?? t('photo.title')}
      trailing={
        <AppText
          variant="secondaryStrong"
          color="onPrimary"
          maxFontSizeMultiplier={1.2}
        >
          {t('photo.count', { number: photos.length, total: MAX_PHOTO_COUNT })}
        </AppText>
      }
      content={
        <>
          {hasPermission && (
            <PhotoCamera
              ref={cameraRef}
              isActive={isScreenActive}
              onUnavailable={handleUnavailable}
            />
          )}
          {captureUri && (
            <Image
              accessible
              aria-label={t('photo.review')}
              source={{ uri: captureUri }}
              resizeMode="contain"
              style={styles.capture}
            />
          )}
        </>
      }
    >
      {captureUri ? (
        <ButtonRow>
          <Button
            variant="secondary"
            title={t('photo.retake')}
            disabled={keepPhoto.isRunning}
            style={BUTTON_WIDTHS.narrow}
            onPress={discardCapture}
          />
          <Button
            icon="check"
            title={t('photo.keep')}
            isLoading={keepPhoto.isRunning}
            style={BUTTON_WIDTHS.wide}
            onPress={() => keepPhoto.run({ leavesScreen: false })}
          />
          <UnsavedProofSheet
            kind="photo"
            leaveGuard={leaveGuard}
            onSave={() => keepPhoto.run({ leavesScreen: true })}
            onDiscard={discardCapture}
          />
        </ButtonRow>
      ) : (
        <>
          {isAtLimit && (
            <Banner
              tone="warning"
              icon="image-multiple-outline"
              message={t(`errors.${limitErrorCode}`)}
            />
          )}
          {photos.length > 0 && <ThumbnailTray photos={photos} />}
          <CameraControls
            isFlashOn={isFlashOn}
            canCapture={hasPermission && !isAtLimit && !capturePhoto.isRunning}
            onToggleFlash={() => setIsFlashOn(!isFlashOn)}
            onCapture={capturePhoto.run}
            onDone={() => navigation.goBack()}
          />
        </>
      )}
    </PhotoLayout>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  // The camera keeps running underneath, so that Retake is immediate.
  capture: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.ink,
  },
}));
