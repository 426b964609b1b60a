import {
  createItemIndex,
  findMatchingItem,
  getSerialNumber,
  listMatchingItems,
} from './barcodeMatching';
import { MAX_CODE_LENGTH } from './limits';

/** Only serial numbers can prove that two scans of the same product are two parcels. */
function isDistinctParcel(code, earlierCodes) {
  const serialNumbers = [code, ...earlierCodes].map(getSerialNumber);
  return (
    !serialNumbers.includes(null) &&
    serialNumbers.lastIndexOf(serialNumbers[0]) === 0
  );
}

function classifyExpectedCode(code, { items, itemScans }) {
  const findScan = item => itemScans.find(scan => scan.itemId === item.id);
  const scannedItems = items.filter(
    item => item.scannedAt !== null || findScan(item),
  );
  const nextItem = items.find(item => !scannedItems.includes(item)) ?? null;
  const earlierCodes = scannedItems.map(
    item => findScan(item)?.code ?? item.code,
  );

  if (
    nextItem &&
    (nextItem === items[0] || isDistinctParcel(code, earlierCodes))
  ) {
    return { type: 'match', code, item: nextItem };
  }
  return {
    type: 'repeat',
    code,
    item: scannedItems[scannedItems.length - 1],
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
  const matchingItems = listMatchingItems(code, itemIndex);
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
