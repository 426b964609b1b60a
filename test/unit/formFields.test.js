import {
  findInputError,
  listFormFields,
  parseFormInputs,
  readFieldInput,
} from '../../src/Domain/formFields';

function buildField(type, overrides) {
  return { key: type, type, required: true, options: ['A', 'B'], ...overrides };
}

test.each([
  ['number', '0'],
  ['yes_no', false],
])('a required %s field accepts %j', (type, input) => {
  expect(findInputError(buildField(type), input)).toBeNull();
});

test.each([
  ['text', '  '],
  ['number', ''],
  ['yes_no', null],
  ['single_choice', 'Removed option'],
  ['multi_choice', []],
  ['photo', null],
  ['date', null],
])('a required %s field refuses %j', (type, input) => {
  expect(findInputError(buildField(type), input)).toBe('required');
});

test('a malformed number is an error even in an optional field', () => {
  const field = buildField('number', { required: false });

  expect(findInputError(field, '12,.,3')).toBe('invalidNumber');
});

test.each([
  buildField('sketch'),
  buildField('constructor'),
  buildField('single_choice', { options: [] }),
])('an unanswerable required $type field does not block the form', field => {
  expect(findInputError(field, null)).toBeNull();
});

test('inputs become typed values, without the unanswered fields', () => {
  const fields = ['text', 'number', 'yes_no', 'multi_choice', 'date'].map(
    type => buildField(type, { required: false }),
  );
  const inputs = {
    text: ' Done ',
    number: '1 234,5',
    yes_no: false,
    multi_choice: ['B', 'A'],
  };

  expect(parseFormInputs(fields, inputs)).toStrictEqual({
    text: 'Done',
    number: 1234.5,
    yes_no: false,
    multi_choice: ['A', 'B'],
  });
});

test('an input saved for another field type is ignored', () => {
  expect(readFieldInput(buildField('text'), { text: true })).toBeNull();
});

test('a key that names an Object member is unanswered until it has an input', () => {
  const field = buildField('text', { key: 'constructor' });

  expect(readFieldInput(field, {})).toBeNull();
});

test('only the keys that cannot be stored are replaced by their index', () => {
  const keys = ['a.b', '__proto__', 'a.b', '#1', 'k'.repeat(257), 'length'];
  const fields = keys.map(key => buildField('text', { key }));

  expect(listFormFields({ fields }).map(({ key }) => key)).toEqual([
    'a.b',
    '#1',
    '#2',
    '#3',
    '#4',
    'length',
  ]);
});
