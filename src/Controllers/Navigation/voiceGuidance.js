import lowerFirst from 'lodash/lowerFirst';
import { getDuePrompt, roundDistance } from '../../Domain/guidancePrompts';

/** Speaks each prompt of a track once. Prompts that fall due while muted are skipped. */
export function createVoiceGuidance(scope) {
  const { speech } = scope.services;
  const { t, language } = scope.i18n;
  let currentTrack = null;
  let promptIds = new Set();

  function buildSentence({ text, distanceM }) {
    if (distanceM === undefined) {
      return text;
    }
    const { value, unit } = roundDistance(distanceM);
    return t(`guidance.spoken.${unit}`, {
      count: value,
      value: String(value).replace('.', t('format.decimalSeparator')),
      instruction: lowerFirst(text),
    });
  }

  function announceProgress({ track, progress, isMuted }) {
    if (track !== currentTrack) {
      currentTrack = track;
      promptIds = new Set();
    }
    const prompt = getDuePrompt(track, progress);
    if (!prompt || promptIds.has(prompt.id)) {
      return;
    }
    promptIds.add(prompt.id);
    if (!isMuted) {
      scope.runInBackground(() =>
        speech.speak({ text: buildSentence(prompt), language }),
      );
    }
  }

  return {
    announceProgress,
    stopSpeech: () => scope.runInBackground(speech.stop),
  };
}
