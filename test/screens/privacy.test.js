import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../helpers/renderApp';
import { changeStatuses, emitFix, setOnline } from '../helpers/trackedDriver';

const RESUME_OFFER = 'Back from your break?';

const pressText = text =>
  act(async () => fireEvent.press(screen.getAllByText(text).at(-1)));
const pressLabel = label =>
  act(async () => fireEvent.press(screen.getAllByLabelText(label).at(-1)));

const takeBreak = ({ controllers }) => controllers.tracking.pauseTracking();

test('"Start my day" explains tracking before the system prompt', async () => {
  const { services } = await renderSignedInApp({
    acceptsLocationNotice: false,
  });
  const locationRequest = { type: 'permissionRequest', detail: 'location' };

  await pressText('Start my day');
  expect(await screen.findByText('Kept for 60 days')).toBeOnTheScreen();
  expect(services.deviceEvents).not.toContainEqual(locationRequest);

  await pressText('Continue');
  expect(services.deviceEvents).toContainEqual(locationRequest);
});

test('denied background location shows the banner with a way to the system settings', async () => {
  const { services } = await renderSignedInApp({
    prepare: app =>
      app.services.permissions.deniedPermissions.add('backgroundLocation'),
  });
  expect(
    screen.getByText('Tracking off — your manager cannot see progress.'),
  ).toBeOnTheScreen();

  await pressText('Open settings');

  expect(services.deviceEvents).toContainEqual({ type: 'systemSettings' });
});

test('the offer to resume waits until the scanner is closed', async () => {
  const { missions } = await renderSignedInApp({
    missions: [{ items: [{ code: 'A1', label: 'Box' }] }],
    prepare: async app => {
      app.services.permissions.deniedPermissions.add('camera');
      await takeBreak(app);
    },
  });
  await pressText(missions[0].customerName);
  await pressLabel(/^Scan,/);
  fireEvent.changeText(await screen.findByLabelText('Code on the label'), 'A1');
  await pressLabel('Check code');
  expect(screen.queryByText(RESUME_OFFER)).toBeNull();

  await pressText('Done');

  expect(await screen.findByText(RESUME_OFFER)).toBeOnTheScreen();
});

test('the offer to resume follows the reason sheet', async () => {
  const { missions } = await renderSignedInApp({
    missions: [{ status: 'arrived' }, {}],
    prepare: takeBreak,
  });
  await pressText(missions[0].customerName);
  await pressText('Failed');
  await pressText('Customer absent');

  await pressText('Mark as failed');

  expect(await screen.findByText(RESUME_OFFER)).toBeOnTheScreen();
  expect(screen.queryByText('Mark as failed')).toBeNull();
});

test('Your data counts a position as it is recorded', async () => {
  const app = await renderSignedInApp();
  await pressText('Location shared');
  await screen.findByText('0 positions');

  await act(() => emitFix(app));

  expect(await screen.findByText('1 position')).toBeOnTheScreen();
});

test('the rights sheet writes to the employer’s contact', async () => {
  const { services } = await renderSignedInApp();
  await pressText('Location shared');
  await pressText('Your rights and who to contact');

  await pressText('Write an e-mail');

  expect(services.deviceEvents).toContainEqual({
    type: 'email',
    detail: 'dpo@transports-valmont.example',
  });
});

test('without a foreground service, the summary asks to keep the app open', async () => {
  await renderSignedInApp({
    missions: [{ status: 'in_progress' }],
    services: { foregroundService: { isSupported: false } },
    prepare: async app => {
      setOnline(app, false);
      await changeStatuses(app, app.missions[0], 'completed');
    },
  });

  expect(
    screen.getByText(/Keep Jalon open until it is sent/),
  ).toBeOnTheScreen();
});
