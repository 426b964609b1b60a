import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.join(__dirname, '..');
export const PLATFORMS = ['android', 'ios'];

const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');

/** Resolves with `{ stdout, stderr }`. A failure's message includes stderr. */
export function runProgram(programPath, args) {
  return promisify(execFile)(programPath, args, {
    cwd: ROOT_DIRECTORY,
    maxBuffer: Infinity,
  });
}

/** Each entry of `options` becomes `--name=value`. */
export function runReactNativeCli(command, options = {}) {
  const args = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return runProgram(process.execPath, [CLI_PATH, command, ...args]);
}
