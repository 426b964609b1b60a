import { deployToBackendDirectory } from './backend/backendDirectory';
import { EMULATOR_LOG_PATH } from './backend/emulators';
import { startBackend } from './backend/startBackend';
import { startPreviewServer } from './preview/previewServer';
import { runCommand } from './runCommand';

// Keeps an empty backend and the preview running for repeated `npx jest` runs.
// `--reload` updates the rules and functions of the one that is running.
runCommand(async ({ onExit }) => {
  if (process.argv.includes('--reload')) {
    await deployToBackendDirectory();
    return 0;
  }
  onExit(await startPreviewServer({ rebuildsOnLoad: true }));
  onExit(await startBackend());
  console.log(`Backend ready. Log: ${EMULATOR_LOG_PATH}`);
});
