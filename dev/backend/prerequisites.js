import { once } from 'node:events';
import net from 'node:net';
import which from 'which';

const REQUIRED_COMMANDS = {
  java: 'Java was not found on PATH; install Java 17 or later, which the Firestore emulator needs.',
  firebase:
    'The Firebase CLI was not found on PATH; run "npm install -g firebase-tools@14".',
};

/** A start-up problem that the developer can fix. It is printed as one sentence, without a stack. */
export class StartupError extends Error {}

export function assertCommandsInstalled() {
  for (const [command, message] of Object.entries(REQUIRED_COMMANDS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new StartupError(message);
    }
  }
}

export async function assertPortFree(port) {
  const server = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new StartupError(
      `Port ${port} is in use; stop the program that holds it, or set JALON_PORT_OFFSET=100 to use other ports.`,
    );
  }
  await once(server.close(), 'close');
}
