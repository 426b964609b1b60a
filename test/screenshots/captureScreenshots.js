import { readdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { program } from 'commander';
import { ROOT_DIRECTORY } from '../../dev/backend/localEnvironment';
import { startBackend } from '../../dev/backend/startBackend';
import { startPreviewServer } from '../../dev/preview/previewServer';
import { runCommand } from '../../dev/runCommand';
import { openPhone } from '../e2e/pages/phone';
import { runTeardown } from '../helpers/teardown';
import { auditScreen } from './auditScreen';
import { emulateFontScale } from './fontScale';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'screenshots');
const LAYOUT_SETTLE_MS = 600;

const VARIANTS = {
  'light-en': { language: 'en', colorScheme: 'light' },
  'dark-fr': { language: 'fr', colorScheme: 'dark' },
  'small-fr': {
    language: 'fr',
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
  },
  'large-text-fr': {
    language: 'fr',
    colorScheme: 'light',
    preparePage: page => emulateFontScale(page, 1.5),
  },
  'large-en': {
    language: 'en',
    colorScheme: 'light',
    viewport: { width: 430, height: 932 },
  },
};

/** Each function exported by a file of scenarios/ receives `{ phone, capture }`. */
function listScenarios(nameFilter) {
  return readdirSync(SCENARIO_DIRECTORY)
    .flatMap(fileName =>
      Object.entries(require(path.join(SCENARIO_DIRECTORY, fileName))).map(
        ([exportName, run]) => ({
          name: `${path.parse(fileName).name}.${exportName}`,
          run,
        }),
      ),
    )
    .filter(scenario => new RegExp(nameFilter, 'i').test(scenario.name));
}

/** Returns the problems that the scenario met. */
async function runScenario(scenario, variantName) {
  const problems = [];
  const phone = await openPhone({
    ...VARIANTS[variantName],
    deviceScaleFactor: 2,
  });

  async function capture(stateName, { page = phone.page } = {}) {
    await delay(LAYOUT_SETTLE_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`),
    });
    problems.push(
      ...(await auditScreen(page)).map(problem => `${stateName}: ${problem}`),
    );
  }

  try {
    await scenario.run({ phone, capture, variant: VARIANTS[variantName] });
  } catch (error) {
    problems.push(error.stack);
    await phone.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'failures', `${scenario.name}.png`),
    });
  }
  await runTeardown().catch(error => problems.push(error.message));
  return problems;
}

program
  .argument('[filter]', 'regular expression for the scenario names', '')
  .option('--variant <names...>', 'variants to capture', Object.keys(VARIANTS))
  .option('--no-backend', 'use the backend that "npm run backend" started')
  .parse();

runCommand(async ({ onExit }) => {
  const { backend: startsBackend, variant: variantNames } = program.opts();
  if (startsBackend) {
    onExit(await startPreviewServer());
    onExit(await startBackend());
  }

  let problemCount = 0;
  for (const scenario of listScenarios(program.processedArgs[0])) {
    for (const variantName of variantNames) {
      const problems = await runScenario(scenario, variantName);
      console.log(
        [`${scenario.name} (${variantName})`, ...problems].join('\n  '),
      );
      problemCount += problems.length;
    }
  }
  console.log(`${problemCount} problems. Pictures are in ${OUTPUT_DIRECTORY}`);
  return problemCount === 0 ? 0 : 1;
});
