import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';

const MAX_VALUE_LENGTH = 100;

function formatIssue({ rowNumber, fieldName, value, message }) {
  const quotedValue = JSON.stringify(
    truncate(value, { length: MAX_VALUE_LENGTH }),
  );
  return `  row ${rowNumber}, column ${fieldName}, value ${quotedValue}: ${message}`;
}

/** Throws one error that lists every `{ rowNumber, fieldName, value, message }`. */
export function assertNoIssues(issues) {
  if (issues.length > 0) {
    const lines = sortBy(issues, 'rowNumber').map(formatIssue);
    throw new Error(
      ['Nothing was imported. Correct the file:', ...lines].join('\n'),
    );
  }
}
