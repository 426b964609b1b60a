import compact from 'lodash/compact';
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

/** Removes the whitespace next to a digit, as in `1Z 999 AA1 01`. */
function joinDigitGroups(text) {
  return text.replace(/(\d)\s+/g, '$1').replace(/\s+(\d)/g, '$1');
}

export function getPrintableCode(code) {
  return stripCodeFraming(code).replaceAll(GROUP_SEPARATOR, ' ');
}

/**
 * Returns the parsed `gs1` (or null), the normalised `text`, and `compactText`, which is `text`
 * without separators. A GS1 code keeps its case, because lots and serial numbers are case-sensitive.
 */
function normalizeCode(code) {
  const content = stripCodeFraming(code);
  const text = DIGIT_GROUPS_PATTERN.test(content)
    ? joinDigitGroups(content)
    : content;
  const gs1 = parseGs1Code(text);
  if (gs1) {
    return { gs1, text, compactText: gs1.elementString };
  }
  const lowerCaseText = text.toLowerCase();
  return {
    gs1,
    text: lowerCaseText,
    compactText: joinDigitGroups(lowerCaseText),
  };
}

export function getSerialNumber(code) {
  return normalizeCode(code).gs1?.serialNumber ?? null;
}

function createKey(...parts) {
  return JSON.stringify(parts);
}

/** Returns the keys under which an expected code is indexed. */
function listExpectedKeys(code) {
  const { gs1, text, compactText } = normalizeCode(code);
  const keys = [
    createKey('exact', code),
    createKey('text', text),
    createKey('compactText', compactText),
  ];
  if (gs1 && !gs1.isAmbiguous) {
    keys.push(
      createKey('gs1', gs1.sscc ?? gs1.gtin, gs1.lot, gs1.serialNumber),
    );
  }
  return keys;
}

function listScannedGs1Keys({ sscc, gtin, lot, serialNumber }) {
  return compact([sscc, gtin]).flatMap(identifier => [
    createKey('gs1', identifier, lot, serialNumber),
    createKey('gs1', identifier, null, serialNumber),
    createKey('gs1', identifier, lot, null),
    createKey('gs1', identifier, null, null),
  ]);
}

/** Returns the keys that a scanned code satisfies, from the most to the least specific. */
function listScannedKeys(code) {
  const { gs1, text, compactText } = normalizeCode(code);
  if (text === '') {
    return [];
  }
  return [
    createKey('exact', code),
    createKey('text', text),
    // Either side may have lost its separators. Codes that have them at different positions differ.
    createKey('text', compactText),
    createKey('compactText', text),
    ...(gs1 ? listScannedGs1Keys(gs1) : []),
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
