import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from '../environment';
import { BACKEND_DIRECTORY } from './localEnvironment';
import { StartupError } from './prerequisites';

export const EMULATOR_LOG_PATH = path.join(BACKEND_DIRECTORY, 'emulators.log');

function waitUntilReady(emulatorProcess) {
  const failure = new StartupError(
    `The emulators did not start; see ${EMULATOR_LOG_PATH}.`,
  );
  return new Promise((resolve, reject) => {
    emulatorProcess.on('exit', () => reject(failure));
    createInterface({ input: emulatorProcess.stdout }).on('line', line => {
      if (line.includes('Failed to load function definition')) {
        reject(failure);
      } else if (line.includes('All emulators ready')) {
        resolve();
      }
    });
  });
}

/** Starts the Auth, Firestore and Functions emulators and returns a function that stops them. */
export async function startEmulators() {
  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
  ];
  // Detached, so that Ctrl-C reaches the CLI once: a second signal makes it abandon its Java child.
  const emulatorProcess = spawn('firebase', args, {
    cwd: BACKEND_DIRECTORY,
    detached: true,
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Each concurrent call would start another process, which takes seconds and about 150 MB.
      FUNCTIONS_EMULATOR_PARALLEL: '1',
      JAVA_TOOL_OPTIONS: '-Xmx1500m -XX:+UseSerialGC',
      NO_UPDATE_NOTIFIER: '1',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(emulatorProcess, 'exit');
  const logStream = createWriteStream(EMULATOR_LOG_PATH);
  emulatorProcess.stdout.pipe(logStream, { end: false });
  emulatorProcess.stderr.pipe(logStream, { end: false });

  async function stopEmulators() {
    if (!emulatorProcess.killed) {
      emulatorProcess.kill('SIGINT');
    }
    await exit;
  }

  process.once('exit', stopEmulators);
  try {
    await waitUntilReady(emulatorProcess);
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return stopEmulators;
}
