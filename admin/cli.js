import { program } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { registerAccountCommands } from './accountCommands';
import { registerPrivacyCommands } from './privacyCommands';

const ENVIRONMENT_HELP = `
Environment:
  GCLOUD_PROJECT                  Firebase project id
  GOOGLE_APPLICATION_CREDENTIALS  key file of a service account
  docs/accounts.md lists the variables for the local backend.`;

async function connectBackend() {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) {
    throw new Error(
      'Set GCLOUD_PROJECT to the Firebase project id; see docs/accounts.md',
    );
  }
  initializeApp({ projectId });
  // Firestore retries an unreachable backend for minutes; Auth fails at once with the cause.
  try {
    await getAuth().listUsers(1);
  } catch (error) {
    throw new Error(
      `Cannot reach the backend: projectId=${projectId}, cause=${error.message}`,
    );
  }
}

function requiresBackend(command) {
  return !(command.name() === 'import-users' && command.opts().dryRun);
}

program
  .name('npm run admin --')
  .description(
    'Manage the accounts and the data requests of a Jalon backend through the Admin SDK.',
  )
  .addHelpText('after', ENVIRONMENT_HELP)
  .showHelpAfterError()
  .hook('preAction', async (_program, command) => {
    if (requiresBackend(command)) {
      await connectBackend();
    }
  });

registerAccountCommands(program);
registerPrivacyCommands(program);

program.parseAsync().catch(error => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
