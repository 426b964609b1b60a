import { NativeModules } from 'react-native';
import { createSpeech } from '../../src/Platform/speech';
import { setApiLevel } from './fakes/androidVersion';

const { TextToSpeech: engine } = NativeModules;
const UTTERANCE = { text: 'Tournez à droite', language: 'fr' };
const NETWORK_VOICE = {
  id: 'fr-network',
  language: 'fr-FR',
  networkConnectionRequired: true,
};

test('speaks with an installed on-device voice of the language', async () => {
  engine.voices.mockResolvedValue([
    NETWORK_VOICE,
    { id: 'fr-missing', language: 'fr-FR', notInstalled: true },
    { id: 'en-local', language: 'en-GB' },
    { id: 'ca-local', language: 'fr-CA' },
    { id: 'fr-local', language: 'fr-FR' },
  ]);

  await createSpeech().speak(UTTERANCE);

  expect(engine.setDefaultVoice).toHaveBeenCalledWith('fr-local');
  expect(engine.speak).toHaveBeenCalledWith('Tournez à droite', {});
});

test('stays silent when only a network voice exists', async () => {
  engine.voices.mockResolvedValue([NETWORK_VOICE]);

  await createSpeech().speak(UTTERANCE);

  expect(engine.speak).not.toHaveBeenCalled();
});

test('stays silent when the phone has no speech engine', async () => {
  engine.getInitStatus.mockRejectedValue(new Error('No TTS engine installed'));

  await createSpeech().speak(UTTERANCE);

  expect(engine.speak).not.toHaveBeenCalled();
});

test('skips a sentence while a call holds the audio focus', async () => {
  engine.speak.mockRejectedValue({ code: 'request_focus_failed' });

  await expect(createSpeech().speak(UTTERANCE)).resolves.toBeUndefined();
});

test.each([
  [25, false],
  [26, true],
])('on API level %i, sets ducking to %s', async (apiLevel, isDucking) => {
  setApiLevel(apiLevel);

  await createSpeech().speak(UTTERANCE);

  expect(engine.setDucking).toHaveBeenCalledWith(isDucking);
});
