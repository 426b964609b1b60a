import express from 'express';
import { EMULATOR_LOG_PATH } from './backend/emulators';
import { environment } from './backend/localEnvironment';
import { startBackend } from './backend/startBackend';
import { addFleetSimulationRoutes } from './preview/fleetSimulationRoutes';
import { startPreviewServer } from './preview/previewServer';
import { runCommand } from './runCommand';
import { startFleetSimulation } from './seed/fleetSimulation';
import { seedDay } from './seed/seedDay';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';

function printSummary() {
  const loginLines = TEST_LOGINS.map(
    login => `  ${login.email.padEnd(32)}${login.description}`,
  );
  console.log(`
Jalon is running.

  Preview    ${environment.previewUrl}
  Inbox      ${environment.inboxUrl}
  Functions  ${environment.functionsUrl}
  Log        ${EMULATOR_LOG_PATH}

Test logins, all with the password "${TEST_PASSWORD}":

${loginLines.join('\n')}

Press Ctrl-C to stop.`);
}

runCommand(async ({ onExit }) => {
  const router = express.Router();
  onExit(await startPreviewServer({ rebuildsOnLoad: true, router }));
  console.log('Starting the Firebase emulators…');
  onExit(await startBackend());
  console.log('Seeding the day…');
  const simulation = startFleetSimulation(await seedDay());
  onExit(simulation.stop);
  addFleetSimulationRoutes(router, simulation);
  printSummary();
});
