import { findInputError, readFieldInput } from '../../Domain/formFields';

// react-hook-form reads "." and "[" in a name as a path, so its fields are named by index.

export function getFieldName(index) {
  return `field${index}`;
}

/** Converts react-hook-form's values to inputs by field key. */
export function getInputsByKey(fields, formValues) {
  return Object.fromEntries(
    fields.map(({ key }, index) => [key, formValues[getFieldName(index)]]),
  );
}

export function buildDefaultValues({
  fields,
  draftInputs,
  response,
  formatNumber,
}) {
  const readInput = field => {
    const input = readFieldInput(field, draftInputs ?? response?.values ?? {});
    const isStoredNumber = field.type === 'number' && input && !draftInputs;
    return isStoredNumber ? formatNumber(input) : input;
  };
  return Object.fromEntries(
    fields.map((field, index) => [getFieldName(index), readInput(field)]),
  );
}

/** A react-hook-form resolver. Unlike per-field rules, it also checks fields that are not mounted. */
export function createResolver(fields) {
  return function resolveErrors(values) {
    const errors = {};
    fields.forEach((field, index) => {
      const name = getFieldName(index);
      const type = findInputError(field, values[name]);
      if (type) {
        errors[name] = { type };
      }
    });
    return { values, errors };
  };
}
