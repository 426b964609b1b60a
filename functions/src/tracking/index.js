import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { ENGINE_FUNCTION_OPTIONS } from '../routing/routingSettings';
import { handleLinkRequest } from './linkRequest';
import { handlePageRequest } from './pageRequest';
import { ensureTrackingToken } from './trackingToken';

export const assignTrackingToken = onDocumentCreated(
  { document: 'missions/{missionId}', retry: true },
  event => ensureTrackingToken(event.data),
);

export const getTrackingLink = onCall(handleLinkRequest);

export const trackMission = onRequest(
  { ...ENGINE_FUNCTION_OPTIONS, maxInstances: 10 },
  handlePageRequest,
);
