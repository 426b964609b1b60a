import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { applyMissionChange } from './driverProgress';
import { handleSummaryRequest } from './summary';

export const updateDriverProgress = onDocumentWritten(
  { document: 'missions/{missionId}', retry: true },
  event => applyMissionChange(event.data),
);

// Each request holds the entries of a whole fleet in memory.
export const getFleetSummary = onCall(
  { memory: '1GiB', concurrency: 10 },
  handleSummaryRequest,
);
