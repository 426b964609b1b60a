import { buildAttachmentInsert, listAttachments } from './attachmentsTable';
import {
  buildFormResponseInsert,
  listFormResponses,
} from './formResponsesTable';
import { buildItemScanInsert, listItemScans } from './itemScansTable';
import { buildStatusEventInsert, listStatusEvents } from './statusEventsTable';

/** The table of each collection in `MISSION_RECORD_COLLECTIONS`. */
export const RECORD_TABLES = {
  statusEvents: {
    buildInsert: buildStatusEventInsert,
    listRecords: listStatusEvents,
  },
  itemScans: { buildInsert: buildItemScanInsert, listRecords: listItemScans },
  formResponses: {
    buildInsert: buildFormResponseInsert,
    listRecords: listFormResponses,
  },
  attachments: {
    buildInsert: buildAttachmentInsert,
    listRecords: listAttachments,
  },
};
