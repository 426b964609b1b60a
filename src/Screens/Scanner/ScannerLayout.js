import { makeStyles } from '@rneui/themed';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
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
import { ScanResultCard } from './ScanResultCard';
import { Viewfinder } from './Viewfinder';

const PANEL_GAP = 12;

/**
 * The camera, manual entry and last result, shared by the mission scanner and the parcel lookup.
 * `hint` is the `{ title, detail }` shown before the first scan, `children` follow the result, and
 * `primaryAction` holds the props of the last button.
 */
export const ScannerLayout = ({
  scanner,
  header,
  hint,
  resultLeading,
  isPaused,
  isAboveTabBar,
  primaryAction,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { ScannerCamera } = useServices().views;
  const isScanning = useIsScreenActive() && !isPaused;
  const isNarrow = useIsNarrowScreen();
  const isGranted = usePermission('camera');
  const [hasCamera, setHasCamera] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  /** While typing, the panel takes the whole screen, so that it fits above the keyboard. */
  const [isTyping, setIsTyping] = useState(false);

  const { result, resumeFrames } = scanner;
  const showsCamera = isGranted !== false && hasCamera && !isTyping;
  const paddingBottom = Math.max(PANEL_GAP, isAboveTabBar ? 0 : insets.bottom);
  const modeLabel = t(isTyping ? 'scanner.useCamera' : 'scanner.typeCode');

  const toggleTyping = () => {
    // Without a camera the field stays mounted, and would keep the keyboard open.
    Keyboard.dismiss();
    setIsTyping(!isTyping);
  };

  useEffect(() => {
    if (isScanning && showsCamera) {
      resumeFrames();
    }
  }, [isScanning, showsCamera, resumeFrames]);

  return (
    <Screen style={styles.screen}>
      <View style={styles.header}>{header}</View>
      {showsCamera && (
        <Viewfinder resultType={result?.type}>
          {isGranted && (
            <ScannerCamera
              isActive={isScanning}
              isTorchOn={isScanning && isTorchOn}
              onCodesScanned={scanner.handleFrame}
              onUnavailable={() => setHasCamera(false)}
            />
          )}
        </Viewfinder>
      )}
      {!showsCamera && !isTyping && (
        <CameraExplanation
          hasCamera={hasCamera}
          onRetry={() => setHasCamera(true)}
        />
      )}
      <View style={[styles.panel, { paddingBottom }]}>
        {!showsCamera && (
          <ManualEntry
            autoFocus={isTyping}
            value={scanner.typedCode}
            onChangeText={scanner.setTypedCode}
            onFocus={() => setIsTyping(true)}
            onSubmit={scanner.submitCode}
          />
        )}
        {(result || showsCamera) && (
          <ScanResultCard {...(result ?? hint)} leading={resultLeading} />
        )}
        {result?.nextItem && (
          <Button
            isCompact
            variant="secondary"
            icon="plus"
            title={t('scanner.countAnother')}
            onPress={scanner.countAnother}
          />
        )}
        {children}
        <ButtonRow>
          {showsCamera && (
            <Button
              role="switch"
              aria-label={t('scanner.torch')}
              aria-checked={isTorchOn}
              variant={isTorchOn ? 'warning' : 'secondary'}
              icon="flashlight"
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
          {(showsCamera || isTyping) && (
            <Button
              variant="secondary"
              icon={isTyping ? 'barcode-scan' : 'keyboard-outline'}
              aria-label={modeLabel}
              title={isNarrow && primaryAction ? null : modeLabel}
              style={BUTTON_WIDTHS.narrow}
              onPress={toggleTyping}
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
  screen: { backgroundColor: colors.ink, overflow: 'hidden' },
  // The viewfinder's camera image extends under the header.
  header: { zIndex: 1, backgroundColor: colors.cameraScrim },
  panel: {
    flex: 1,
    gap: PANEL_GAP,
    padding: SCREEN_MARGIN,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
}));
