import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import {
  fireAndSettle,
  pressLabel,
  pressText,
  pressTile,
  renderProofScreen,
} from '../helpers/renderProofScreen';

const WEIGHT_FIELD = {
  key: 'weight',
  label: 'Weight',
  type: 'number',
  required: true,
};

const SEAL_FIELD = {
  key: 'seal',
  label: 'Seal',
  type: 'photo',
  required: true,
};

function renderForm(fields, options) {
  const formTemplate = { name: 'Check', version: 1, fields };
  return renderProofScreen('Form', { formTemplate, ...options });
}

function typeText(label, text) {
  return fireAndSettle(screen.getByLabelText(label), 'changeText', text);
}

function listSentValues(backend) {
  return backend.listDocuments('formResponses').map(({ values }) => values);
}

function submitWeight({ controllers, missions }) {
  return controllers.forms.submitForm({
    missionId: missions[0].id,
    inputs: { weight: '12,5' },
  });
}

test('submits 0 and No as required answers', async () => {
  const { backend } = await renderForm([
    WEIGHT_FIELD,
    { key: 'isIntact', label: 'Intact?', type: 'yes_no', required: true },
  ]);
  await typeText('Weight', '0');
  await pressText('No');

  await pressText('Submit form');

  expect(listSentValues(backend)).toEqual([{ weight: 0, isIntact: false }]);
});

test('shows a field error for "12,.,3" and submits nothing', async () => {
  const { backend } = await renderForm([{ ...WEIGHT_FIELD, required: false }]);
  await typeText('Weight', '12,.,3');

  await pressText('Submit form');

  expect(screen.getByText(/Enter one number/)).toBeOnTheScreen();
  expect(listSentValues(backend)).toEqual([]);
});

test('clears a field error as soon as the answer is valid', async () => {
  await renderForm([WEIGHT_FIELD]);
  await pressText('Submit form');
  expect(screen.getByText(/Enter a number/)).toBeOnTheScreen();

  await typeText('Weight', '12');

  expect(screen.queryByText(/Enter a number/)).toBeNull();
});

test('restores the draft when the form is opened again', async () => {
  await renderForm([WEIGHT_FIELD]);
  await typeText('Weight', '12,');

  await pressLabel('Back');
  await pressTile('Form');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('12,');
});

test('asks before Back drops a draft that could not be saved', async () => {
  const { services } = await renderForm([WEIGHT_FIELD]);
  await services.database.executeBatch([['DROP TABLE formDrafts', []]]);
  await typeText('Weight', '12');

  await pressLabel('Back');

  expect(screen.getByText('Save this form?')).toBeOnTheScreen();
});

test('starts a correction from the submitted answers', async () => {
  await renderForm([WEIGHT_FIELD], { prepare: submitWeight });

  await pressText('Edit answers');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('12.5');
});

test('offers no correction once the mission is closed', async () => {
  await renderForm([WEIGHT_FIELD], {
    missions: [{ status: 'in_progress' }],
    prepare: submitWeight,
  });
  await pressLabel('Back');

  await pressText('Completed');
  await pressTile('Form');

  expect(screen.getByText('12.5')).toBeOnTheScreen();
  expect(screen.queryByText('Edit answers')).toBeNull();
});

test('explains a required field of an unknown type and submits without it', async () => {
  const { backend } = await renderForm([{ ...WEIGHT_FIELD, type: 'sketch' }]);
  expect(screen.getByText(/cannot be answered/)).toBeOnTheScreen();

  await pressText('Submit form');

  expect(listSentValues(backend)).toEqual([{}]);
});

test('keeps every answer whatever the field keys', async () => {
  const keys = ['a.b', '__proto__', 'a.b', 'constructor'];
  const fields = keys.map((key, index) => ({
    key,
    label: `Question ${index}`,
    type: 'text',
  }));
  const { backend } = await renderForm(fields);
  for (const { label } of fields) {
    await typeText(label, label);
  }

  await pressText('Submit form');

  const [response] = backend.listDocuments('formResponses');
  expect(response.fields.map(({ key }) => response.values[key])).toEqual(
    fields.map(({ label }) => label),
  );
});

test('saves a photo taken for a field in the draft', async () => {
  await renderForm([SEAL_FIELD]);
  await pressText('Take a photo');
  await pressLabel('Take the photo');
  await pressText('Keep');

  await pressLabel('Back');
  await pressTile('Form');

  expect(screen.getByText('Change photo')).toBeOnTheScreen();
});

test('answers a photo field with an earlier photo of the mission', async () => {
  const { backend } = await renderForm([SEAL_FIELD], {
    prepare: ({ controllers, missions, services }) =>
      controllers.attachments.addPhoto({
        missionId: missions[0].id,
        uri: services.files.createCapture(),
      }),
  });
  await pressText('Use a mission photo');
  await pressLabel(/^Photo 1,/);

  await pressText('Submit form');

  const [photo] = backend.listDocuments('attachments');
  expect(listSentValues(backend)).toEqual([{ seal: photo.id }]);
});

test('accepts today without a change event from the date picker', async () => {
  const { backend } = await renderForm([
    { key: 'day', label: 'Day', type: 'date' },
  ]);
  await pressText('Choose a date');
  await pressText('Use 8 January 2027');

  await pressText('Submit form');

  expect(listSentValues(backend)).toEqual([{ day: '2027-01-08' }]);
});

test('downloads a missing template on "Try again"', async () => {
  const { backend } = await renderProofScreen('Form', {
    missions: [{ formTemplateId: 'late' }],
  });
  expect(screen.getByText('The form is not on this phone')).toBeOnTheScreen();
  backend.setDocument('formTemplates', {
    id: 'late',
    name: 'Check',
    version: 1,
    fields: [WEIGHT_FIELD],
  });

  await pressText('Try again');

  expect(await screen.findByLabelText('Weight')).toBeOnTheScreen();
});

test('typing in one of 100 fields renders only that field', async () => {
  await renderForm(
    times(100, index => ({
      key: `question${index}`,
      label: `Question ${index}`,
      type: 'text',
      required: true,
    })),
  );
  // An element gets a new props object each time that its parent renders.
  const listInputProps = () =>
    screen.getAllByLabelText(/^Question/).map(input => input.props);
  const previousProps = new Set(listInputProps());

  await typeText('Question 42', 'a');

  const renderedLabels = listInputProps()
    .filter(props => !previousProps.has(props))
    .map(props => props['aria-label']);
  expect(renderedLabels).toEqual(['Question 42']);
});
