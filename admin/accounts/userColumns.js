import deburr from 'lodash/deburr';
import findKey from 'lodash/findKey';
import { assertNoIssues } from './importIssues';
import { normalizeField, USER_FIELD_NAMES } from './userInput';

const REQUIRED_FIELD_NAMES = ['email', 'displayName'];

// Ignoring a column that is meant as one of these fields would import the field's default instead.
const SIMILAR_HEADING_PATTERNS = {
  role: /^roles?$|fonction/,
  badgePhotoUrl: /photo/,
  badgeValidUntil: /valid|expir/,
  badgeNumber: /badge|matricule/,
  truckHeightM: /heig|hauteur/,
  truckWeightT: /weig|poids|ptac/,
  vehicleProfile: /vehic|profil/,
};

/** Drops case, accents and punctuation, so that "E-mail" and "Display name" are recognised. */
function normalizeHeading(heading) {
  return deburr(heading)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export function findFieldName(heading) {
  const normalizedHeading = normalizeHeading(heading);
  return USER_FIELD_NAMES.find(
    fieldName => fieldName.toLowerCase() === normalizedHeading,
  );
}

function getHeadingError(heading, columnIndex, fieldNames) {
  if (fieldNames[columnIndex]) {
    return fieldNames.indexOf(fieldNames[columnIndex]) < columnIndex
      ? 'duplicate column'
      : null;
  }
  const similarFieldName = findKey(
    SIMILAR_HEADING_PATTERNS,
    (pattern, fieldName) =>
      !fieldNames.includes(fieldName) &&
      pattern.test(normalizeHeading(heading)),
  );
  return similarFieldName
    ? `unknown column; rename it to ${similarFieldName} or delete it`
    : null;
}

/** Returns each column's heading and field name, which is undefined for an ignored column. */
export function parseHeader({ rowNumber, cells }) {
  const fieldNames = cells.map(findFieldName);
  const headings = cells.map(normalizeField);
  const headingIssues = cells
    .map((value, index) => ({
      rowNumber,
      fieldName: index + 1,
      value,
      message: getHeadingError(value, index, fieldNames),
    }))
    .filter(issue => issue.message);
  const missingIssues = REQUIRED_FIELD_NAMES.filter(
    fieldName => !fieldNames.includes(fieldName),
  ).map(fieldName => ({
    rowNumber,
    fieldName,
    value: '',
    message: 'this column is required',
  }));
  assertNoIssues([...headingIssues, ...missingIssues]);
  return { fieldNames, headings };
}
