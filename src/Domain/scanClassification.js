import findLast from 'lodash/findLast';
import takeWhile from 'lodash/takeWhile';
import {
  createItemIndex,
  findMatchingItem,
  getSerialNumber,
  listMatchingItems,
} from './barcodeMatching';
import { MAX_CODE_LENGTH } from './limits';

/**
 * Only serial numbers can prove that two scans of the same product are two parcels. A decoder that
 * drops a separator appends the next element to the serial number, so a prefix proves nothing.
 */
function areDistinctParcels(...codes) {
  const [first, second] = codes.map(getSerialNumber);
  return (
    first !== null &&
    second !== null &&
    !first.startsWith(second) &&
    !second.startsWith(first)
  );
}

/** An item that names the scanned serial number excludes those that accept any. */
function listCandidateItems(code, itemIndex) {
  const items = listMatchingItems(code, itemIndex);
  const serializedItems = takeWhile(items, item => getSerialNumber(item.code));
  return serializedItems.length > 0 ? serializedItems : items;
}

function classifyExpectedCode(code, { items, itemScans }) {
  const findScan = item => itemScans.find(scan => scan.itemId === item.id);
  const scannedItems = items.filter(
    item => item.scannedAt !== null || findScan(item),
  );
  const nextItem = items.find(item => !scannedItems.includes(item)) ?? null;
  const isDistinctFrom = item =>
    areDistinctParcels(code, findScan(item)?.code ?? item.code);

  if (
    nextItem &&
    (nextItem === items[0] || scannedItems.every(isDistinctFrom))
  ) {
    return { type: 'match', code, item: nextItem };
  }
  return {
    type: 'repeat',
    code,
    item: findLast(scannedItems, findScan) ?? scannedItems[0],
    nextItem,
  };
}

/**
 * Says what a code means. `itemIndex` holds the whole day, `isItemExpected` selects the items that
 * are being checked off, and `itemScans` are their scans so far. The result's `type` is:
 *
 * - 'match': `item` can be checked off;
 * - 'repeat': `item` already is; `nextItem`, when not null, is an unscanned item with the same code;
 * - 'otherMission': `item` belongs to another mission;
 * - 'unknown' or 'tooLong'.
 */
export function classifyCode(code, { itemIndex, isItemExpected, itemScans }) {
  if (code.length > MAX_CODE_LENGTH) {
    return { type: 'tooLong', code };
  }
  const matchingItems = listCandidateItems(code, itemIndex);
  const items = matchingItems.filter(isItemExpected);
  if (items.length > 0) {
    return classifyExpectedCode(code, { items, itemScans });
  }

  const extraScan = findMatchingItem(
    code,
    createItemIndex(itemScans.filter(scan => scan.extra)),
  );
  if (extraScan) {
    return {
      type: 'repeat',
      code,
      item: { ...extraScan, id: extraScan.itemId },
      nextItem: null,
    };
  }
  if (matchingItems.length > 0) {
    return { type: 'otherMission', code, item: matchingItems[0] };
  }
  return { type: 'unknown', code };
}
