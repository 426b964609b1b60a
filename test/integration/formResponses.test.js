import times from 'lodash/times';
import {
  listFormFields,
  MAX_TEXT_ANSWER_LENGTH,
} from '../../src/Domain/formFields';
import { MAX_FORM_FIELD_COUNT } from '../../src/Domain/limits';
import { signInOnEmulators } from '../helpers/emulatorApp';
import {
  createDriverDay,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';

/** Answers one text field for each of `keys`, and returns the answers that Firestore then holds. */
async function sendAnswers({ keys, answer }) {
  const fields = keys.map(key => ({ key, label: 'Note', type: 'text' }));
  const { driver, missions } = await createDriverDay({
    formTemplate: { name: 'Notes', version: 1, fields },
  });
  const { controllers } = await signInOnEmulators(driver);
  const inputs = Object.fromEntries(
    listFormFields({ fields }).map(({ key }) => [key, answer]),
  );

  await controllers.forms.submitForm({ missionId: missions[0].id, inputs });
  await controllers.sync.retryNow();

  const [response] = await listDriverDocuments('formResponses', driver);
  return response.fields.map(({ key }) => response.values[key]);
}

test('Firestore stores an answer for any field key', async () => {
  const keys = [
    'a.b',
    'a/b[0]*`~',
    '__proto__',
    '__name__',
    'constructor',
    ' ',
    '€'.repeat(256),
    '€'.repeat(600),
  ];

  const answers = await sendAnswers({ keys, answer: 'Yes' });

  expect(answers).toEqual(keys.map(() => 'Yes'));
});

test('Firestore stores 200 answers of the greatest length in accented letters', async () => {
  const keys = times(MAX_FORM_FIELD_COUNT, index => `note${index}`);
  const answer = 'é'.repeat(MAX_TEXT_ANSWER_LENGTH);

  const answers = await sendAnswers({ keys, answer });

  expect(answers).toEqual(keys.map(() => answer));
});
