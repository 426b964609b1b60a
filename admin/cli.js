import { program } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { registerPrivacyCommands } from './privacyCommands';

program
  .name('npm run admin --')
  .description(
    'Manage the accounts and the data requests of a Jalon backend through the Admin SDK.',
  )
  .showHelpAfterError();

registerPrivacyCommands(program);

initializeApp();
program.parseAsync().catch(error => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
