import { setTimeout as delay } from 'node:timers/promises';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { selectTrackingPrompt } from '../../src/Redux/trackingSlice';
import { signInOnFakes } from './fakeApp';

// The tab navigator sets state from a real timer of this length after it mounts.
const TAB_BAR_TIMER_MS = 32;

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

  render(<App services={services} />);
  await screen.findByText('Settings');
  await act(() => delay(TAB_BAR_TIMER_MS));
  return { services, backend, missions, user };
}
