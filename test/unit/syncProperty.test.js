import fc from 'fast-check';
import { createFakeTarget } from '../helpers/faultScenarios/fakeTarget';
import { runScenario } from '../helpers/faultScenarios/runScenario';
import { scenarioArbitrary } from '../helpers/faultScenarios/scenarioSteps';

test('once the faults stop, every action is on the server exactly once', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async steps => {
    expect(await runScenario(createFakeTarget, steps)).toMatchObject({
      lostActionCount: 0,
      duplicateActionCount: 0,
      queuedItemCount: 0,
      statusRegressionCount: 0,
      divergentMissionCount: 0,
    });
  });

  await fc.assert(property, { seed: 1, numRuns: 25, unbiased: true });
});
