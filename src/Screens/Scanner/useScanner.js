import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useErrorToast } from '../../Hooks/useErrorToast';
import { useServices } from '../../Hooks/useRuntime';
import { SCAN_APPEARANCE } from './scanAppearance';

/**
 * Connects a scan session to a screen. `describeResult(result)` returns `{ title, detail }`, which
 * is both shown and announced.
 */
export const useScanner = ({ createSession, describeResult }) => {
  const { vibration } = useServices();
  const showErrorToast = useErrorToast();
  const [session] = useState(createSession);
  const [result, setResult] = useState(null);

  const showResult = scanResult => {
    const { title, detail } = describeResult(scanResult);
    setResult({ ...scanResult, title, detail });
    vibration.vibrate(SCAN_APPEARANCE[scanResult.type].vibration);
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  };

  // Frames arrive many times a second, so one without a result must not render.
  const handleFrame = async codes => {
    try {
      const results = await session.readFrame(codes);
      const mostUrgentResult =
        results.find(({ type }) => type !== 'match') ?? results.pop();
      if (mostUrgentResult) {
        showResult(mostUrgentResult);
      }
    } catch (error) {
      vibration.vibrate('problem');
      showErrorToast(error);
    }
  };

  // An unknown code stays in the field, so that a typing mistake can be corrected.
  const submitCode = useAsyncAction(async (text, { onRecognized }) => {
    const typedResult = await session.submitTypedCode(text);
    showResult(typedResult);
    if (typedResult.item) {
      onRecognized();
    }
  });
  const countAnother = useAsyncAction(async () =>
    showResult(await session.countAnotherItem(result)),
  );

  return {
    result,
    showResult,
    handleFrame,
    submitCode: submitCode.run,
    countAnother: countAnother.run,
  };
};
