import countBy from 'lodash/countBy';

const TIME_FIELDS_BY_COLLECTION = {
  statusEvents: 'at',
  itemScans: 'scannedAt',
  formResponses: 'submittedAt',
  attachments: 'createdAt',
};

/** Lists `{ collection, record }` for each record of one mission's `details` made since `sinceMs`. */
export function listRecordsSince(details, sinceMs) {
  return Object.entries(TIME_FIELDS_BY_COLLECTION).flatMap(
    ([collection, timeField]) =>
      details[collection]
        .filter(record => record[timeField] >= sinceMs)
        .map(record => ({ collection, record })),
  );
}

/** Counts the records made since `sinceMs` by collection, and the attachments by kind. */
export function countRecordsSince(detailsByMissionId, sinceMs) {
  const entries = Object.values(detailsByMissionId).flatMap(details =>
    listRecordsSince(details, sinceMs),
  );
  return {
    statusEvents: 0,
    itemScans: 0,
    formResponses: 0,
    photo: 0,
    signature: 0,
    voice: 0,
    ...countBy(entries, ({ collection, record }) => record.kind ?? collection),
  };
}
