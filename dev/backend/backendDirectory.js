import { copyFile, mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { VOLUME_MARKER_NAME } from '../../functions/src/media/mediaVolume';
import { buildFunctions } from '../../scripts/buildFunctions';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from './functionSettings';
import {
  BACKEND_DIRECTORY,
  environment,
  MEDIA_DIRECTORY,
  ROOT_DIRECTORY,
} from './localEnvironment';

const FUNCTIONS_DIRECTORY = path.join(BACKEND_DIRECTORY, 'functions');

function formatDotenv(variables) {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

function createEmulatorConfig() {
  const { host, ports } = environment;
  const loopbackHost = '127.0.0.1';
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host, port: ports.functions },
      hub: { host: loopbackHost, port: ports.hub },
      logging: { host: loopbackHost, port: ports.logging },
      eventarc: { host: loopbackHost, port: ports.eventarc },
      tasks: { host: loopbackHost, port: ports.tasks },
      ui: { enabled: false },
      // The rules tests use their own project, in which no trigger fires.
      singleProjectMode: false,
    },
  };
}

/** Copies the current rules and functions. Running emulators reload them. */
export async function deployToBackendDirectory() {
  for (const fileName of ['firestore.rules', 'functions/package.json']) {
    await copyFile(
      path.join(ROOT_DIRECTORY, fileName),
      path.join(BACKEND_DIRECTORY, fileName),
    );
  }
  await buildFunctions(FUNCTIONS_DIRECTORY);
}

/** Creates an empty Firebase project directory, so that no development setting sits in functions/. */
export async function prepareBackendDirectory() {
  await rm(BACKEND_DIRECTORY, { recursive: true, force: true });
  await mkdir(FUNCTIONS_DIRECTORY, { recursive: true });
  await symlink(
    path.join(ROOT_DIRECTORY, 'functions', 'node_modules'),
    path.join(FUNCTIONS_DIRECTORY, 'node_modules'),
  );
  await mkdir(MEDIA_DIRECTORY);
  await writeFile(path.join(MEDIA_DIRECTORY, VOLUME_MARKER_NAME), '');
  await writeFile(
    path.join(BACKEND_DIRECTORY, 'firebase.json'),
    JSON.stringify(createEmulatorConfig()),
  );
  await writeFile(
    path.join(FUNCTIONS_DIRECTORY, '.env.local'),
    formatDotenv(FUNCTION_PARAMETERS),
  );
  await writeFile(
    path.join(FUNCTIONS_DIRECTORY, '.secret.local'),
    formatDotenv(FUNCTION_SECRETS),
  );
  await deployToBackendDirectory();
}
