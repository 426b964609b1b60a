import { execFile } from 'node:child_process';
import {
  ADMIN_VARIABLES,
  ROOT_DIRECTORY,
} from '../../dev/backend/localEnvironment';

/** Runs the admin command line on the emulators. Resolves `{ exitCode, stdout, stderr }`. */
export function runAdminCommand(args, { variables, input = '' } = {}) {
  const options = {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...ADMIN_VARIABLES, ...variables },
  };
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', 'admin/cli.js', ...args],
      options,
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}
