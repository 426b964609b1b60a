import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';

/** Everything that belongs to one mission. The four record lists are named after their collections. */
export const EMPTY_MISSION_DETAILS = Object.freeze({
  expectedItems: [],
  formTemplate: null,
  statusEvents: [],
  itemScans: [],
  formResponses: [],
  attachments: [],
});

export const MISSION_RECORD_COLLECTIONS = [
  'statusEvents',
  'itemScans',
  'formResponses',
  'attachments',
];

/**
 * Returns the expected items, then the extra ones, with `scannedAt` and `entryMethod` taken from
 * the scans. The server applies a scan to its item later, so the scan is the earlier source.
 */
export function listMissionItems({ expectedItems, itemScans }) {
  const scansByItemId = new Map(itemScans.map(scan => [scan.itemId, scan]));
  const extraItems = itemScans
    .filter(scan => scan.extra)
    .map(({ itemId, missionId, code, label }) => ({
      id: itemId,
      missionId,
      code,
      label,
      extra: true,
    }));

  return uniqBy([...expectedItems, ...extraItems], 'id').map(item => {
    const scan = scansByItemId.get(item.id);
    return {
      ...item,
      scannedAt: scan?.scannedAt ?? item.scannedAt,
      entryMethod: scan?.entryMethod ?? null,
    };
  });
}

/** Returns how many of the non-extra `items` exist and how many of them are scanned. */
export function getScanProgress(items) {
  const requiredItems = items.filter(item => !item.extra);
  return {
    scannedCount: requiredItems.filter(item => item.scannedAt !== null).length,
    totalCount: requiredItems.length,
  };
}

export function listAttachmentsOfKind({ attachments }, kind) {
  return attachments.filter(attachment => attachment.kind === kind);
}

export function getLatestFormResponse({ formResponses }) {
  return maxBy(formResponses, 'revision') ?? null;
}
