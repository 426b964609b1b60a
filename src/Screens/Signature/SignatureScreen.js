import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionBar } from '../../Components/ActionBar';
import { Button } from '../../Components/Button';
import { BUTTON_WIDTHS, ButtonRow } from '../../Components/ButtonRow';
import { UnsavedProofSheet } from '../../Components/Proofs/UnsavedProofSheet';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { TextField } from '../../Components/TextField';
import { MAX_SIGNER_NAME_LENGTH } from '../../Domain/limits';
import { buildSvgPath, isSignatureDrawn } from '../../Domain/signatureStrokes';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useLeaveGuard } from '../../Hooks/useLeaveGuard';
import { useControllers } from '../../Hooks/useRuntime';
import { DeliverySummary } from './DeliverySummary';
import { SignatureArea } from './SignatureArea';

export const SignatureScreen = ({ route }) => {
  const { missionId } = route.params;
  const { t } = useTranslation();
  const { attachments } = useControllers();

  const scrollRef = useRef(null);
  const padRef = useRef(null);
  const nameRef = useRef(null);
  const [nameInput, setNameInput] = useState('');
  const [hasInk, setHasInk] = useState(false);
  const [isDrawing, setIsDrawing] = useState(false);
  const [isNameRefused, setIsNameRefused] = useState(false);
  const [isPadRefused, setIsPadRefused] = useState(false);
  const signerName = nameInput.trim();
  const leaveGuard = useLeaveGuard(hasInk || signerName !== '');

  const handleStrokeStart = () => {
    setIsDrawing(true);
    setHasInk(true);
    setIsPadRefused(false);
  };

  const handleStrokeEnd = () => {
    setIsDrawing(false);
    Keyboard.dismiss();
  };

  const clearSignature = () => {
    padRef.current.clearSignature();
    setHasInk(false);
  };

  const saveSignature = useAsyncAction(async () => {
    const { pngBase64, strokes } = await padRef.current.readSignature();
    const isDrawn = isSignatureDrawn(strokes);
    setIsPadRefused(!isDrawn);
    if (!isDrawn) {
      Keyboard.dismiss();
      scrollRef.current.scrollToEnd({ animated: false });
      return;
    }
    if (!signerName) {
      setIsNameRefused(true);
      nameRef.current.focus();
      return;
    }
    await attachments.addSignature({
      missionId,
      pngBase64,
      svgPath: buildSvgPath(strokes),
      signerName,
    });
    leaveGuard.leaveScreen();
  });

  return (
    <Screen>
      <ScreenHeader title={t('tiles.signature')} />
      <ScreenContent
        ref={scrollRef}
        scrollEnabled={!isDrawing}
        alwaysBounceVertical={false}
      >
        <DeliverySummary missionId={missionId} />
        <TextField
          ref={nameRef}
          label={t('signature.signerName')}
          error={
            isNameRefused && !signerName && t('signature.signerNameRequired')
          }
          autoCapitalize="words"
          // Suggestions would show the names of earlier customers.
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={MAX_SIGNER_NAME_LENGTH}
          value={nameInput}
          onChangeText={setNameInput}
        />
        <SignatureArea
          ref={padRef}
          isRefused={isPadRefused}
          onStrokeStart={handleStrokeStart}
          onStrokeEnd={handleStrokeEnd}
        />
      </ScreenContent>
      <ActionBar>
        <ButtonRow>
          <Button
            variant="secondary"
            title={t('signature.clear')}
            style={BUTTON_WIDTHS.narrow}
            onPress={clearSignature}
          />
          <Button
            icon="check"
            title={t('common.save')}
            isLoading={saveSignature.isRunning}
            style={BUTTON_WIDTHS.wide}
            onPress={saveSignature.run}
          />
        </ButtonRow>
      </ActionBar>
      <UnsavedProofSheet
        kind="signature"
        leaveGuard={leaveGuard}
        onSave={saveSignature.run}
      />
    </Screen>
  );
};
