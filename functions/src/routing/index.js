import { onCall, onRequest } from 'firebase-functions/v2/https';
import { handleRouteRequest } from './routeRequest';
import { ENGINE_FUNCTION_OPTIONS } from './routingSettings';
import { handleTileRequest } from './tileRequest';

export const computeRoutes = onCall(
  ENGINE_FUNCTION_OPTIONS,
  handleRouteRequest,
);

// Public, like any tile server: map views load tiles as plain images, with no ID token.
export const getMapTile = onRequest(
  { cors: true, maxInstances: 10 },
  handleTileRequest,
);
