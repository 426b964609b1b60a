import { Option } from 'commander';
import { USER_ARGUMENT } from './accountCommands';
import { runEraseMission } from './privacy/missionErasure';
import { runEraseUser } from './privacy/userErasure';
import { runExportUser } from './privacy/userExport';

const YES_OPTION = ['--yes', 'do not ask for confirmation'];

function createMediaDirectoryOption() {
  return new Option(
    '--media-directory <path>',
    'mount point of the media volume',
  )
    .env('MEDIA_DIRECTORY')
    .makeOptionMandatory();
}

export function registerPrivacyCommands(program) {
  program
    .command('export-user')
    .description('write everything held about a user, with the media')
    .argument(...USER_ARGUMENT)
    .requiredOption('--output-directory <path>', 'directory to create')
    .addOption(createMediaDirectoryOption())
    .action(runExportUser);

  program
    .command('erase-user')
    .description(
      'delete an account with its positions and voice notes, and anonymise its proofs',
    )
    .argument(...USER_ARGUMENT)
    .option(...YES_OPTION)
    .addOption(createMediaDirectoryOption())
    .action(runEraseUser);

  program
    .command('erase-mission')
    .description('delete a mission with its customer data, proofs and files')
    .argument('<mission>', 'id of the mission')
    .option(...YES_OPTION)
    .addOption(createMediaDirectoryOption())
    .action(runEraseMission);
}
