import trim from 'lodash/trim';
import uniq from 'lodash/uniq';
import { parseGs1Code } from './gs1';

const GROUP_SEPARATOR = '\u001d';
const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Za-z]\d/;
const DIGIT_GROUPS_PATTERN = /^[\d\s]+$/;

/** Removes what a decoder or a keyboard adds around the content of a code. */
function stripCodeFraming(code) {
  return trim(
    code.trim().replace(SYMBOLOGY_PREFIX_PATTERN, ''),
    GROUP_SEPARATOR,
  ).trim();
}

export function getPrintableCode(code) {
  return stripCodeFraming(code).replaceAll(GROUP_SEPARATOR, ' ');
}

export function getSerialNumber(code) {
  return parseGs1Code(stripCodeFraming(code))?.serialNumber ?? null;
}

function createKey(...parts) {
  return JSON.stringify(parts);
}

function createTextKey(content) {
  const text = DIGIT_GROUPS_PATTERN.test(content)
    ? content.replace(/\s/g, '')
    : content.toLowerCase();
  return createKey('text', text);
}

// A GS1 code gets no text key, because its lot and serial number are case-sensitive. Its
// `elements` key covers decoders that drop the separators between elements.

/** Returns the keys under which an expected code is indexed. */
function listExpectedKeys(code) {
  const content = stripCodeFraming(code);
  const gs1 = parseGs1Code(content);
  if (!gs1) {
    return [createKey('exact', code), createTextKey(content)];
  }
  return [
    createKey('exact', code),
    createKey('elements', gs1.elementString),
    createKey('gs1', gs1.sscc ?? gs1.gtin, gs1.lot, gs1.serialNumber),
  ];
}

/** Returns the keys that a scanned code satisfies, from the most to the least specific. */
function listScannedKeys(code) {
  const content = stripCodeFraming(code);
  const gs1 = parseGs1Code(content);
  if (!gs1) {
    return content === ''
      ? []
      : [createKey('exact', code), createTextKey(content)];
  }
  return [
    createKey('exact', code),
    createKey('elements', gs1.elementString),
    ...[gs1.sscc, gs1.gtin].flatMap(identifier => [
      createKey('gs1', identifier, gs1.lot, gs1.serialNumber),
      createKey('gs1', identifier, null, gs1.serialNumber),
      createKey('gs1', identifier, gs1.lot, null),
      createKey('gs1', identifier, null, null),
    ]),
  ];
}

/** Indexes items that have `code` and `scannedAt`. A lookup takes the same time for any item count. */
export function createItemIndex(items) {
  const itemIndex = new Map();
  for (const item of items) {
    for (const key of listExpectedKeys(item.code)) {
      if (!itemIndex.has(key)) {
        itemIndex.set(key, []);
      }
      itemIndex.get(key).push(item);
    }
  }
  return itemIndex;
}

/** Returns every item that `scannedCode` matches, the closest match first. */
export function listMatchingItems(scannedCode, itemIndex) {
  return uniq(
    listScannedKeys(scannedCode).flatMap(key => itemIndex.get(key) ?? []),
  );
}

/** An exact match wins over a normalised one, and among equals an unscanned item wins. */
export function findMatchingItem(scannedCode, itemIndex) {
  const items =
    itemIndex.get(createKey('exact', scannedCode)) ??
    listMatchingItems(scannedCode, itemIndex);
  return items.find(item => !item.scannedAt) ?? items[0] ?? null;
}
