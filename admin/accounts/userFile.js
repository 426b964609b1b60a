import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import zipObject from 'lodash/zipObject';
import { readCsvTable } from './csvTable';
import { assertNoIssues } from './importIssues';
import { normalizeField, parseUserInput, USER_FIELD_NAMES } from './userInput';

const MAX_ROW_COUNT = 10_000;
const REQUIRED_FIELD_NAMES = ['email', 'displayName'];

/** Ignores case, accents and punctuation, so that "E-mail" and "Display name" are recognised. */
function findFieldName(heading) {
  const key = deburr(heading)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
  return USER_FIELD_NAMES.find(fieldName => fieldName.toLowerCase() === key);
}

function isHeader(cells) {
  const fieldNames = cells.map(findFieldName);
  return REQUIRED_FIELD_NAMES.some(fieldName => fieldNames.includes(fieldName));
}

// An unknown column is refused, because ignoring a misspelt one would drop its values.
function listHeaderIssues({ rowNumber, cells }, fieldNames) {
  const headingIssues = cells.flatMap((value, index) => {
    const issue = { rowNumber, fieldName: index + 1, value };
    if (fieldNames[index]) {
      return fieldNames.indexOf(fieldNames[index]) < index
        ? [{ ...issue, message: 'duplicate column' }]
        : [];
    }
    return normalizeField(value)
      ? [
          {
            ...issue,
            message: `unknown column; delete it or use one of ${USER_FIELD_NAMES.join(', ')}`,
          },
        ]
      : [];
  });
  const missingIssues = REQUIRED_FIELD_NAMES.filter(
    fieldName => !fieldNames.includes(fieldName),
  ).map(fieldName => ({
    rowNumber,
    fieldName,
    value: '',
    message: 'this column is required',
  }));
  return [...headingIssues, ...missingIssues];
}

function parseRow({ rowNumber, cells }, fieldNames, employerId) {
  const values = cells.map(normalizeField);
  const fields = zipObject(fieldNames, values);
  fields.employerId ??= employerId;
  const { user, issues } = parseUserInput(fields);

  if (fields.employerId !== employerId) {
    issues.push({
      fieldName: 'employerId',
      value: fields.employerId,
      message: `differs from --employer ${employerId}`,
    });
  }
  values.forEach((value, index) => {
    if (value && !fieldNames[index]) {
      issues.push({
        fieldName: index + 1,
        value,
        message:
          'this column has no heading; put quotes around a value that contains the delimiter',
      });
    }
  });
  return {
    rowNumber,
    fields,
    user,
    issues: issues.map(issue => ({ rowNumber, ...issue })),
  };
}

function listDuplicateIssues(rows, fieldName) {
  const rowsByValue = groupBy(
    rows.filter(({ fields }) => fields[fieldName]),
    ({ fields }) => fields[fieldName].toLowerCase(),
  );
  return Object.values(rowsByValue).flatMap(([firstRow, ...duplicateRows]) =>
    duplicateRows.map(({ rowNumber, fields }) => ({
      rowNumber,
      fieldName,
      value: fields[fieldName],
      message: `duplicate of row ${firstRow.rowNumber}`,
    })),
  );
}

/** Returns `{ rowNumber, user }` for each row, or throws one error with every issue of the file. */
export async function readUserFile(filePath, employerId) {
  const [header, ...dataRows] = await readCsvTable(filePath, isHeader);
  if (!header) {
    throw new Error(
      `No header row with the columns email and displayName in ${filePath}; expected CSV separated by semicolons, commas or tabs`,
    );
  }
  if (dataRows.length === 0) {
    throw new Error(`No user below the header in row ${header.rowNumber}`);
  }
  if (dataRows.length > MAX_ROW_COUNT) {
    throw new Error(
      `Too many rows; split the file: rowCount=${dataRows.length}, maxRowCount=${MAX_ROW_COUNT}`,
    );
  }
  const fieldNames = header.cells.map(findFieldName);
  assertNoIssues(listHeaderIssues(header, fieldNames));

  const rows = dataRows.map(row => parseRow(row, fieldNames, employerId));
  assertNoIssues([
    ...rows.flatMap(row => row.issues),
    ...listDuplicateIssues(rows, 'email'),
    ...listDuplicateIssues(rows, 'id'),
  ]);
  return rows.map(({ rowNumber, user }) => ({ rowNumber, user }));
}
