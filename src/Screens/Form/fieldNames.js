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
