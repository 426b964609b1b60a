import { parseBarcode } from 'gs1-barcode-parser-mod';
import chunk from 'lodash/chunk';

const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const SSCC_PATTERN = /^\d{18}$/;
const PARENTHESIZED_IDENTIFIER_PATTERN = /\((\d{2,4})\)/;
// The primary key (01 or 00) with its `/identifier/value` qualifiers, then the query.
const DIGITAL_LINK_PATTERN =
  /^https?:\/\/[^?#]*?\/(0[01]\/\d{8,18}(?:\/\d{2,4}\/[^/?#]+)*)\/?(?:\?([^#]*))?(?:#|$)/i;
const QUERY_ELEMENT_PATTERN = /^\d{2,4}=/;
// An SSCC, a GTIN, a lot, a serial number, a date or a measure.
const COMMON_ELEMENT_PATTERN = /^((0[01]|10|21)\d+|1[1-7]\d{6}|3[1-6]\d{8})$/;

function hasValidCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
      0,
    );
  return weightedSum % 10 === 0;
}

/** Returns the digits of `text` when they have the length of `pattern` and a valid check digit. */
function readKey(text = '', pattern) {
  const digits = text.replace(/\s/g, '');
  return pattern.test(digits) && hasValidCheckDigit(digits) ? digits : null;
}

/** Returns the `[identifier, value]` pairs of an element string or a Digital Link URL. */
function parseElements(code) {
  const [, linkPath, linkQuery = ''] = code.match(DIGITAL_LINK_PATTERN) ?? [];
  if (linkPath) {
    const queryPairs = linkQuery
      .split('&')
      .filter(parameter => QUERY_ELEMENT_PATTERN.test(parameter))
      .map(parameter => parameter.split('='));
    return [...chunk(linkPath.split('/'), 2), ...queryPairs].map(pair =>
      pair.map(decodeURIComponent),
    );
  }
  const [leadingText, ...parts] = code.split(PARENTHESIZED_IDENTIFIER_PATTERN);
  if (leadingText === '') {
    return chunk(
      parts.map(part => part.trim()),
      2,
    );
  }
  return parseBarcode(code).parsedCodeItems.map(({ ai, raw }) => [ai, raw]);
}

function listElements(code) {
  if (readKey(code, GTIN_PATTERN)) {
    return [['01', code]];
  }
  if (readKey(code, SSCC_PATTERN)) {
    return [['00', code]];
  }
  try {
    return parseElements(code);
  } catch {
    // Both parseBarcode and decodeURIComponent throw on text that is not GS1.
    return [];
  }
}

/**
 * Returns `{ sscc, gtin, lot, serialNumber, elementString, isAmbiguous }`, or null when `code` has no
 * valid SSCC or GTIN. `gtin` has 14 digits, and `elementString` is every element without separators.
 * `isAmbiguous` marks an all-digit code that may be a carrier's number, and parse only by chance.
 */
export function parseGs1Code(code) {
  const elements = listElements(code);
  const values = new Map(elements);
  const sscc = readKey(values.get('00'), SSCC_PATTERN);
  const gtin =
    readKey(values.get('01'), GTIN_PATTERN)?.padStart(14, '0') ?? null;
  const primaryKey = values.has('00') ? sscc : gtin;
  const hasConflictingValues = elements.some(
    ([identifier, value]) => values.get(identifier) !== value,
  );
  if (!primaryKey || hasConflictingValues) {
    return null;
  }
  return {
    sscc,
    gtin,
    lot: values.get('10') ?? null,
    serialNumber: values.get('21') ?? null,
    elementString: elements.flat().join(''),
    isAmbiguous:
      /^\d+$/.test(code) &&
      elements.some(element => !COMMON_ELEMENT_PATTERN.test(element.join(''))),
  };
}
