import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { applyScanToItem } from './itemScan';

export const applyItemScan = onDocumentCreated(
  { document: 'itemScans/{scanId}', retry: true },
  event => applyScanToItem(event.data.data()),
);

/** Lets a phone tell a working network from one that only looks connected. */
export const checkHealth = onRequest((_request, response) => {
  response.set('Cache-Control', 'no-store').sendStatus(204);
});
