import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startBackend } from '../dev/backend/startBackend';
import { startPreviewServer } from '../dev/preview/previewServer';
import { runCommand } from '../dev/runCommand';

// Starts the backend and the preview once, then runs Jest with this command's arguments.
runCommand(async ({ onExit }) => {
  onExit(await startPreviewServer());
  onExit(await startBackend());
  const jestArguments = [
    require.resolve('jest/bin/jest'),
    ...process.argv.slice(2),
  ];
  const jestProcess = spawn(process.execPath, jestArguments, {
    stdio: 'inherit',
  });
  onExit(() => jestProcess.kill());
  const [exitCode] = await once(jestProcess, 'exit');
  return exitCode ?? 1;
});
