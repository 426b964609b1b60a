import { createRuntime } from '../../src/Controllers/createRuntime';
import { onTeardown } from './teardown';

/** Starts the app without its views. A second call with the same `services` is a restart. */
export async function startApp(services) {
  const runtime = createRuntime(services);
  onTeardown(runtime.session.stop);
  await runtime.session.start();
  return { ...runtime, controllers: runtime.session.getControllers() };
}
