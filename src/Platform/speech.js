import Tts from '@iternio/react-native-tts';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

const VOICE_LOCALES = { en: 'en-GB', fr: 'fr-FR' };
// The library lowers other audio with AudioFocusRequest.
const AUDIO_FOCUS_API_LEVEL = 26;

async function selectIosVoice(language) {
  await Tts.setDucking(true);
  await Tts.setIgnoreSilentSwitch('ignore');
  await Tts.setDefaultLanguage(VOICE_LOCALES[language]);
  return true;
}

async function selectAndroidVoice(language) {
  // A network voice would send street names to the engine's vendor.
  const voices = (await Tts.voices()).filter(
    voice =>
      voice.language.startsWith(language) &&
      !voice.networkConnectionRequired &&
      !voice.notInstalled,
  );
  const selectedVoice =
    voices.find(voice => voice.language === VOICE_LOCALES[language]) ??
    voices[0];
  if (!selectedVoice) {
    return false;
  }
  await Tts.setDucking(Platform.Version >= AUDIO_FOCUS_API_LEVEL);
  await Tts.setDefaultVoice(selectedVoice.id);
  return true;
}

/** Resolves false when the phone has no on-device voice for the language. */
const selectVoice = Platform.select({
  android: selectAndroidVoice,
  ios: selectIosVoice,
});

async function hasEngine() {
  try {
    await Tts.getInitStatus();
    return true;
  } catch {
    return false;
  }
}

async function replaceSentence(text) {
  // The engine queues sentences, and a queued instruction would come after its turn.
  await Tts.stop();
  try {
    await Tts.speak(text, {});
  } catch (error) {
    // Android refuses the audio focus during a call, when silence is the right result.
    if (error.code !== 'request_focus_failed') {
      throw error;
    }
  }
}

export function createSpeech() {
  // In order, so that `stop` also cancels a sentence whose voice is still being selected.
  const runSerially = pLimit(1);
  let selectedLanguage = null;

  async function speak({ text, language }) {
    if (selectedLanguage !== language) {
      const hasVoice = (await hasEngine()) && (await selectVoice(language));
      if (!hasVoice) {
        return;
      }
      selectedLanguage = language;
    }
    await replaceSentence(text);
  }

  async function stop() {
    if (selectedLanguage) {
      await Tts.stop();
    }
  }

  return {
    speak: utterance => runSerially(speak, utterance),
    stop: () => runSerially(stop),
  };
}
