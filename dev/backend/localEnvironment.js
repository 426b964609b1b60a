import path from 'node:path';
import { createEnvironment, PROJECT_ID } from '../environment';

export const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

const portOffset = Number(process.env.JALON_PORT_OFFSET ?? 0);

/** The backend that `JALON_DEV_HOST` and `JALON_PORT_OFFSET` select. */
export const environment = createEnvironment({
  host: process.env.JALON_DEV_HOST,
  portOffset,
});

/** Holds this backend's generated configuration, functions bundle, media and log. */
export const BACKEND_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'build',
  `backend-${portOffset}`,
);
export const MEDIA_DIRECTORY = path.join(BACKEND_DIRECTORY, 'media');

/** The variables that point the Admin SDK at the emulators. */
export const ADMIN_VARIABLES = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${environment.host}:${environment.ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${environment.host}:${environment.ports.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
