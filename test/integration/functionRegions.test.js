import { environment } from '../../dev/backend/localEnvironment';

async function listDeployedFunctions() {
  const { host, ports } = environment;
  const response = await fetch(`http://${host}:${ports.functions}/backends`);
  const { backends } = await response.json();
  return backends.flatMap(backend => backend.functionTriggers);
}

test('every function runs in europe-west9', async () => {
  const regions = (await listDeployedFunctions()).map(({ region }) => region);

  expect(new Set(regions)).toEqual(new Set(['europe-west9']));
});

test('purgeExpiredData is scheduled every day', async () => {
  const functions = await listDeployedFunctions();

  const purge = functions.find(({ name }) => name === 'purgeExpiredData');

  expect(purge.schedule.schedule).toBe('every day 03:30');
});
