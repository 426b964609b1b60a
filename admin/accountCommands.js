import { InvalidArgumentError } from 'commander';
import { documentIdSchema } from '../src/Domain/documentSchemas';
import {
  runCreateEmployer,
  runCreateUser,
  runImportUsers,
  runListUsers,
  runResendCredentials,
  runSetDisabled,
} from './accounts/accountActions';

function parseId(text) {
  if (!documentIdSchema.safeParse(text).success) {
    throw new InvalidArgumentError('Expected an id, without "/".');
  }
  return text;
}

function parseDayCount(text) {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new InvalidArgumentError('Expected a positive integer.');
  }
  return Number(text);
}

export const USER_ARGUMENT = ['<user>', 'e-mail address or id'];
const EMPLOYER_OPTION = ['--employer <id>', 'id of the employer', parseId];

export function registerAccountCommands(program) {
  program
    .command('create-employer')
    .description('create an employer and print its id')
    .requiredOption('--name <name>', 'name in the app and the e-mails')
    .option('--id <id>', 'document id (default: generated)', parseId)
    .option('--time-zone <zone>', 'IANA time zone (default: Europe/Paris)')
    .option('--language <code>', 'fr or en, for the e-mails (default: fr)')
    .option('--privacy-contact <contact>', 'contact for data requests')
    .option(
      '--position-retention-days <count>',
      'days before positions are deleted (default: 60)',
      parseDayCount,
    )
    .option(
      '--proof-retention-days <count>',
      'days before proofs are deleted (default: 365)',
      parseDayCount,
    )
    .action(runCreateEmployer);

  program
    .command('create-user')
    .description('create a user, who receives a password by e-mail')
    .requiredOption(...EMPLOYER_OPTION)
    .requiredOption('--email <address>', 'sign-in address')
    .requiredOption('--display-name <name>', 'first name and surname')
    .option('--role <role>', 'driver or manager (default: driver)')
    .option('--id <id>', 'user id (default: generated)', parseId)
    .option('--badge-number <number>', 'number on the badge')
    .option('--badge-photo-url <url>', 'https URL of the badge photo')
    .option('--badge-valid-until <date>', '2027-12-31 or 31/12/2027')
    .option('--vehicle-profile <profile>', 'car or truck (default: car)')
    .option('--truck-height-m <metres>', 'height of the truck')
    .option('--truck-weight-t <tonnes>', 'weight of the truck')
    .action(runCreateUser);

  program
    .command('import-users')
    .description('create the users of a CSV file that do not exist yet')
    .argument(
      '<file>',
      'CSV with the columns email, displayName and any other field of create-user',
    )
    .requiredOption(...EMPLOYER_OPTION)
    .option(
      '--dry-run',
      'validate the file and print its users, without a backend',
    )
    .option('--json', 'print JSON')
    .action(runImportUsers);

  program
    .command('list-users')
    .description('list users with the state of their login e-mail')
    .requiredOption(...EMPLOYER_OPTION)
    .option('--json', 'print JSON')
    .action(runListUsers);

  program
    .command('resend-credentials')
    .description('replace the password and send a new login e-mail')
    .argument(...USER_ARGUMENT)
    .action(runResendCredentials);

  program
    .command('disable-user')
    .description('end access and revoke the sessions')
    .argument(...USER_ARGUMENT)
    .action(emailOrId => runSetDisabled(emailOrId, true));

  program
    .command('enable-user')
    .description('restore access, with the same password')
    .argument(...USER_ARGUMENT)
    .action(emailOrId => runSetDisabled(emailOrId, false));
}
