import { NativeModules } from 'react-native';
import { createSpeech } from '../../src/Platform/speech';

const { TextToSpeech: engine } = NativeModules;
const UTTERANCE = { text: 'Tournez à droite', language: 'fr' };

test("speaks with the system's voice for the language", async () => {
  await createSpeech().speak(UTTERANCE);

  expect(engine.setDefaultLanguage).toHaveBeenCalledWith('fr-FR');
  expect(engine.speak).toHaveBeenCalledWith('Tournez à droite', {});
});

test('speaks although the silent switch is on', async () => {
  await createSpeech().speak(UTTERANCE);

  expect(engine.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
});

test('stops a sentence that had not started when stop was called', async () => {
  const speech = createSpeech();

  await Promise.all([speech.speak(UTTERANCE), speech.stop()]);

  expect(engine.stop.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    engine.speak.mock.invocationCallOrder[0],
  );
});
