import { createAccountController } from './AccountController';
import { createAttachmentController } from './AttachmentController';
import { createBadgeController } from './BadgeController';
import { createFleetController } from './FleetController';
import { createFormController } from './FormController';
import { createMapTileController } from './MapTileController';
import { createMissionController } from './MissionController';
import { createNavigationController } from './NavigationController';
import { createParcelLookupController } from './ParcelLookupController';
import { createPrivacyController } from './PrivacyController';
import { createScanController } from './ScanController';
import { createSyncController } from './SyncController';
import { createTrackingController } from './TrackingController';

/** Creates the controllers of one session. Their optional `start` runs once the user is signed in. */
export function createControllers(scope) {
  const sync = createSyncController(scope);
  const tracking = createTrackingController(scope, { sync });
  const attachments = createAttachmentController(scope, { sync });
  const mapTiles = createMapTileController(scope);
  return {
    sync,
    tracking,
    attachments,
    mapTiles,
    missions: createMissionController(scope, { sync, tracking }),
    scans: createScanController(scope, { sync }),
    parcelLookup: createParcelLookupController(scope),
    forms: createFormController(scope, { sync, attachments }),
    navigation: createNavigationController(scope, { mapTiles, tracking }),
    badge: createBadgeController(scope),
    account: createAccountController(scope, { sync }),
    privacy: createPrivacyController(scope),
    fleet: createFleetController(scope, { sync }),
  };
}
