import { setLogLevel } from 'firebase/firestore/lite';
import { createAccountAPI } from './AccountAPI';
import { createAuthAPI } from './AuthAPI';
import { createBackendClient } from './backendClient';
import { createFleetAPI } from './FleetAPI';
import { createHealthAPI } from './HealthAPI';
import { createMediaStore } from './MediaStore';
import { createMissionAPI } from './MissionAPI';
import { createRecordAPI } from './RecordAPI';
import { createRouter } from './Router';
import { createTileAPI } from './TileAPI';
import { createTrackingLinkAPI } from './TrackingLinkAPI';

/**
 * Returns the services that talk to the backend. `firebase` holds the `auth`, `firestore` and
 * `functions` handles; `functionsUrl` is the base URL of the HTTP functions.
 */
export function createRemoteServices({ firebase, functionsUrl, files, clock }) {
  // Firestore Lite logs the body of a failed request, personal data included.
  setLogLevel('silent');

  const client = createBackendClient({ firebase, clock });
  return {
    authAPI: createAuthAPI(client),
    missionAPI: createMissionAPI(client),
    recordAPI: createRecordAPI(client),
    healthAPI: createHealthAPI(client, functionsUrl),
    accountAPI: createAccountAPI(client),
    fleetAPI: createFleetAPI(client),
    tileAPI: createTileAPI(functionsUrl),
    trackingLinkAPI: createTrackingLinkAPI(client),
    router: createRouter(client),
    mediaStore: createMediaStore({ client, files, clock }),
  };
}
