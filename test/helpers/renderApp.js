import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { selectTrackingPrompt } from '../../src/Redux/trackingSlice';
import { signInOnFakes } from './fakeApp';
import { onTeardown } from './teardown';

// Navigators, lists and animations set state from global timers. A real timer fires outside `act`;
// a fake one fires only while `findBy` or `waitFor` advances it.
const FAKE_TIMER_OPTIONS = {
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
};

/**
 * Renders the whole app, signed in on fakes, by default with the location notice accepted.
 * `prepare(app)` can act on the controllers first.
 */
export async function renderSignedInApp({
  prepare,
  acceptsLocationNotice = true,
  ...options
} = {}) {
  const { services, backend, missions, user, ...app } =
    await signInOnFakes(options);
  if (acceptsLocationNotice && selectTrackingPrompt(app.store.getState())) {
    await app.controllers.tracking.startTracking();
    services.deviceEvents.length = 0;
  }
  await prepare?.({ services, backend, missions, user, ...app });
  await app.session.stop();

  jest.useFakeTimers(FAKE_TIMER_OPTIONS);
  onTeardown(jest.useRealTimers);
  render(<App services={services} />);
  await screen.findByText('Settings');
  return { services, backend, missions, user };
}
