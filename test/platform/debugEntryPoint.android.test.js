import { environment } from '../../dev/backend/localEnvironment';
import {
  loadEntryPoint,
  renderEntryPoint,
  signInWithCannedResponses,
} from './fakes/phoneRuntime';

test('calls the functions of the local backend', async () => {
  const entryPoint = await loadEntryPoint(() =>
    require('../../dev/phoneEntry'),
  );
  const services = await renderEntryPoint(entryPoint);
  await signInWithCannedResponses(services);

  await services.mediaStore.getUrl('remote-key');

  expect(fetch.mock.lastCall[0]).toBe(
    `${environment.functionsUrl}/getMediaUrl`,
  );
}, 300_000);
