import intersection from 'lodash/intersection';
import { z } from 'zod';
import { AppError } from './errors';
import { parseNumberInput } from './numberInput';

// An input is what a field's control holds, null when empty. A value is what a response stores.
// The input of a number field is its text.

export const MAX_TEXT_ANSWER_LENGTH = 2000;

/** Firestore limits a field path to 1,500 bytes. */
const MAX_KEY_LENGTH = 256;

const INPUT_SCHEMAS = new Map([
  ['text', z.string()],
  ['number', z.union([z.string(), z.number()]).transform(String)],
  ['yes_no', z.boolean()],
  ['single_choice', z.string()],
  ['multi_choice', z.array(z.string())],
  ['photo', z.string()],
  ['date', z.iso.date()],
]);

function isChoiceField({ type }) {
  return type === 'single_choice' || type === 'multi_choice';
}

/** False for a type from a newer console, and for a choice without options. */
export function isFieldSupported(field) {
  return isChoiceField(field)
    ? field.options.length > 0
    : INPUT_SCHEMAS.has(field.type);
}

/** A field that cannot be answered is never required. */
export function isFieldRequired(field) {
  return field.required && isFieldSupported(field);
}

/** True when Firestore accepts `key` as the key of a map. */
function isStorableKey(key) {
  const isReserved = key.startsWith('__') && key.endsWith('__');
  return key.length > 0 && key.length <= MAX_KEY_LENGTH && !isReserved;
}

/** Returns the template's fields with unique, storable keys. Any other key becomes `#<index>`. */
export function listFormFields({ fields }) {
  const keys = fields.map(field => field.key);
  return fields.map((field, index) => {
    const { key } = field;
    const isKeyUsable =
      isStorableKey(key) && !key.startsWith('#') && keys.indexOf(key) === index;
    return isKeyUsable ? field : { ...field, key: `#${index}` };
  });
}

/**
 * Returns the input of `field` from a draft's inputs or a response's values, or null when the entry
 * is absent or does not fit the field, as with another template version.
 */
export function readFieldInput(field, entriesByKey) {
  const input = INPUT_SCHEMAS.get(field.type)?.safeParse(
    entriesByKey[field.key],
  ).data;
  return input ?? null;
}

/** Returns the value to store, or null when `input` is empty or invalid. */
function parseFieldInput({ type, options }, input) {
  if (input === null) {
    return null;
  }
  switch (type) {
    case 'text':
      return input.trim() || null;
    case 'number':
      return parseNumberInput(input);
    case 'single_choice':
      return options.includes(input) ? input : null;
    case 'multi_choice': {
      const chosenOptions = intersection(options, input);
      return chosenOptions.length > 0 ? chosenOptions : null;
    }
    default:
      return input;
  }
}

/** Returns 'invalidNumber', 'required' or null. */
export function findInputError(field, input) {
  if (parseFieldInput(field, input) !== null) {
    return null;
  }
  if (field.type === 'number' && input?.trim()) {
    return 'invalidNumber';
  }
  return isFieldRequired(field) ? 'required' : null;
}

/** Returns the `values` of a response, or throws `formInvalid`. An unanswered field has no entry. */
export function parseFormInputs(fields, inputs) {
  const entries = fields.map(field => {
    const input = readFieldInput(field, inputs);
    const inputError = findInputError(field, input);
    if (inputError) {
      throw new AppError(
        'formInvalid',
        `Invalid form input: key=${field.key}, inputError=${inputError}`,
      );
    }
    return [field.key, parseFieldInput(field, input)];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}
