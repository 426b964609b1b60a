import last from 'lodash/last';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { MAX_CODE_LENGTH } from '../../Domain/limits';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useErrorToast } from '../../Hooks/useErrorToast';
import { useServices } from '../../Hooks/useRuntime';
import { SCAN_APPEARANCE } from './scanAppearance';

/**
 * Connects a scan session to a screen. `describeResult(result)` returns `{ title, detail }`, which
 * is both shown and announced, and optionally a `spokenTitle` that is announced instead of `title`.
 */
export const useScanner = ({ createSession, describeResult }) => {
  const { t } = useTranslation();
  const { vibration } = useServices();
  const showErrorToast = useErrorToast();
  const [session] = useState(createSession);
  const [result, setResult] = useState(null);
  const [typedCode, setTypedCode] = useState('');

  const showResult = scanResult => {
    const {
      title,
      detail,
      spokenTitle = title,
    } = scanResult.type === 'tooLong'
      ? t('scanner.tooLong', {
          returnObjects: true,
          maxLength: MAX_CODE_LENGTH,
        })
      : describeResult(scanResult);
    setResult({ ...scanResult, title, detail });
    // An unknown code stays in the field, so that a typing mistake can be corrected.
    if (scanResult.item) {
      setTypedCode('');
    }
    vibration.vibrate(SCAN_APPEARANCE[scanResult.type].vibration);
    AccessibilityInfo.announceForAccessibility(`${spokenTitle}. ${detail}`);
  };

  // Frames arrive many times a second, so one without a result must not render.
  const handleFrame = async codes => {
    try {
      const results = await session.readFrame(codes);
      if (results.length > 0) {
        showResult(last(results));
      }
    } catch (error) {
      // The previous parcel's confirmation must not pass for this one's.
      setResult(null);
      vibration.vibrate('problem');
      showErrorToast(error);
    }
  };

  const submitCode = useAsyncAction(async () =>
    showResult(await session.submitTypedCode(typedCode)),
  );
  const countAnother = useAsyncAction(async () =>
    showResult(await session.countAnotherItem(result)),
  );

  return {
    result,
    showResult,
    handleFrame,
    resumeFrames: session.resumeFrames,
    typedCode,
    setTypedCode,
    submitCode: submitCode.run,
    countAnother: countAnother.run,
  };
};
