import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../Components/Button';
import { BUTTON_WIDTHS, ButtonRow } from '../../Components/ButtonRow';
import { Screen } from '../../Components/Screen';
import { useIsNarrowScreen } from '../../Hooks/useIsNarrowScreen';
import { useIsScreenActive } from '../../Hooks/useIsScreenActive';
import { usePermission } from '../../Hooks/usePermission';
import { useServices } from '../../Hooks/useRuntime';
import { RADII, SCREEN_MARGIN } from '../../Themes/metrics';
import { CameraExplanation } from './CameraExplanation';
import { ManualEntry } from './ManualEntry';
import { Viewfinder } from './Viewfinder';

const PANEL_GAP = 12;

/**
 * The camera, its controls and manual entry, shared by the mission scanner and the parcel lookup.
 * `children` fill the panel; `primaryAction` holds the props of the last button.
 */
export const ScannerLayout = ({
  scanner,
  header,
  isPaused,
  isAboveTabBar,
  primaryAction,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { ScannerCamera } = useServices().views;
  const isScreenActive = useIsScreenActive();
  const isNarrow = useIsNarrowScreen();
  const isGranted = usePermission('camera');
  const [hasCamera, setHasCamera] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);

  const isCameraBlocked = isGranted === false || !hasCamera;
  const isScanning = isScreenActive && !isPaused && !isTyping;
  const paddingBottom = Math.max(PANEL_GAP, isAboveTabBar ? 0 : insets.bottom);
  const modeLabel = t(isTyping ? 'scanner.useCamera' : 'scanner.typeCode');

  return (
    <Screen style={styles.screen}>
      {isGranted && hasCamera && (
        <View style={styles.camera}>
          <ScannerCamera
            isActive={isScanning}
            isTorchOn={isScanning && isTorchOn}
            onCodesScanned={scanner.handleFrame}
            onUnavailable={() => setHasCamera(false)}
          />
        </View>
      )}
      <View style={styles.header}>{header}</View>
      {isCameraBlocked ? (
        <CameraExplanation hasCamera={hasCamera} />
      ) : (
        <Viewfinder resultType={scanner.result?.type} isScanning={!isTyping} />
      )}
      <View style={[styles.panel, { paddingBottom }]}>
        {children}
        {(isTyping || isCameraBlocked) && (
          <ManualEntry autoFocus={isTyping} onSubmit={scanner.submitCode} />
        )}
        <ButtonRow>
          {!isCameraBlocked && !isTyping && (
            <Button
              role="switch"
              aria-label={t('scanner.torch')}
              aria-checked={isTorchOn}
              variant={isTorchOn ? 'warning' : 'secondary'}
              icon="flashlight"
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
          {!isCameraBlocked && (
            <Button
              variant="secondary"
              icon={isTyping ? 'barcode-scan' : 'keyboard-outline'}
              aria-label={modeLabel}
              title={isNarrow && primaryAction ? null : modeLabel}
              style={BUTTON_WIDTHS.narrow}
              onPress={() => setIsTyping(!isTyping)}
            />
          )}
          {primaryAction && (
            <Button {...primaryAction} style={BUTTON_WIDTHS.wide} />
          )}
        </ButtonRow>
      </View>
    </Screen>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { backgroundColor: colors.ink },
  // The panel covers the lower part of the screen; this keeps the image's centre in the viewfinder.
  camera: { position: 'absolute', top: 0, width: '100%', height: '75%' },
  header: { backgroundColor: colors.cameraScrim },
  panel: {
    flexShrink: 1,
    gap: PANEL_GAP,
    marginTop: -RADII.sheet,
    padding: SCREEN_MARGIN,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
}));
