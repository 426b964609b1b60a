import { BACKEND_REGION } from '../src/Domain/region';

export const PROJECT_ID = 'demo-jalon';

const BASE_PORTS = {
  preview: 7100,
  auth: 7101,
  firestore: 7102,
  functions: 7103,
  smtp: 7104,
  inbox: 7105,
  firestoreWebsocket: 7106,
  hub: 7107,
  logging: 7108,
  eventarc: 7109,
  tasks: 7110,
};

/** Returns the addresses of one local backend. `portOffset` lets several run side by side. */
export function createEnvironment({ host = '127.0.0.1', portOffset = 0 } = {}) {
  const ports = Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  );
  return {
    host,
    ports,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${BACKEND_REGION}`,
    inboxUrl: `http://127.0.0.1:${ports.inbox}`,
    previewUrl: `http://127.0.0.1:${ports.preview}`,
  };
}
