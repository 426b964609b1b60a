import groupBy from 'lodash/groupBy';
import zipObject from 'lodash/zipObject';
import { readCsvTable } from './csvTable';
import { assertNoIssues } from './importIssues';
import { findFieldName, parseHeader } from './userColumns';
import { normalizeField, parseUserInput } from './userInput';

const MAX_ROW_COUNT = 10_000;

/** False for a row without a value, and for a spreadsheet's totals row. */
function isUserRow({ cells }) {
  const values = cells.map(normalizeField).filter(Boolean);
  const isTotalsRow =
    /^total\b/i.test(values[0]) && !values.some(value => value.includes('@'));
  return values.length > 0 && !isTotalsRow;
}

function parseRow({ rowNumber, cells }, { fieldNames, headings }, employerId) {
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
    if (value && !headings[index]) {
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

/**
 * Returns `{ rows, ignoredHeadings }`, each row being `{ rowNumber, user }`, or throws one error
 * with every issue of the file.
 */
export async function readUserFile(filePath, employerId) {
  const [header, ...otherRows] = await readCsvTable(filePath, findFieldName);
  const dataRows = otherRows.filter(isUserRow);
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
  const columns = parseHeader(header);

  const rows = dataRows.map(row => parseRow(row, columns, employerId));
  assertNoIssues([
    ...rows.flatMap(row => row.issues),
    ...listDuplicateIssues(rows, 'email'),
    ...listDuplicateIssues(rows, 'id'),
  ]);
  return {
    rows: rows.map(({ rowNumber, user }) => ({ rowNumber, user })),
    ignoredHeadings: columns.headings.filter(
      (heading, index) => heading && !columns.fieldNames[index],
    ),
  };
}
