import kebabCase from 'lodash/kebabCase';

/** Returns one error for `{ fieldName, value, message }` issues, naming each field as its option. */
export function createOptionError(issues) {
  const lines = issues.map(
    ({ fieldName, value, message }) =>
      `--${kebabCase(fieldName)} "${value}": ${message}`,
  );
  return new Error(lines.join('\n'));
}
