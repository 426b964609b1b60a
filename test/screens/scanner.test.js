import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderSignedInApp } from '../helpers/renderApp';

async function openScanner({ isCameraDenied = false } = {}) {
  const app = await renderSignedInApp({
    missions: [
      {
        status: 'in_progress',
        customerName: 'Garage Morel',
        items: [{ code: 'JL-1', label: 'Cool box' }],
      },
      { sequence: 7, items: [{ code: 'JL-7', label: 'Parcel' }] },
    ],
  });
  if (isCameraDenied) {
    app.services.permissions.deniedPermissions.add('camera');
  }
  fireEvent.press(screen.getByText('Garage Morel'));
  fireEvent.press(await screen.findByLabelText('Scan, 0 of 1'));
  await screen.findByText('0 of 1 scanned');
  return app;
}

const queryCamera = () => screen.UNSAFE_queryByType('ScannerCamera');
const showFrame = (...codes) =>
  act(() => queryCamera().props.onCodesScanned(codes));

async function typeCode(code) {
  fireEvent.press(screen.getByLabelText('Type code'));
  fireEvent.changeText(screen.getByLabelText('Code on the label'), code);
  await act(async () => fireEvent.press(screen.getByLabelText('Check code')));
}

test('announces a match to a screen reader', async () => {
  await openScanner();

  await showFrame('JL-1');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Cool box scanned. JL-1',
  );
});

test('vibrates differently for a match, a repeat and a problem', async () => {
  const { services } = await openScanner();

  await showFrame('JL-1');
  await act(() => services.clock.advanceTime(2000));
  await showFrame('JL-1');
  await showFrame('JL-7');

  const vibrations = services.deviceEvents.filter(
    event => event.type === 'vibration',
  );
  expect(vibrations.map(event => event.detail)).toEqual([
    'success',
    'repeat',
    'problem',
  ]);
});

test('shows the wrong parcel when a frame also holds a right one', async () => {
  await openScanner();

  await showFrame('JL-7', 'JL-1');

  expect(screen.getByText('This is for mission 7')).toBeOnTheScreen();
});

test('adds an unknown code as an extra item with its label', async () => {
  const { backend, services } = await openScanner();
  for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
    await showFrame('XX');
    await act(() => services.clock.advanceTime(250));
  }

  fireEvent.press(screen.getByText('Add as extra item'));
  fireEvent.changeText(
    await screen.findByLabelText('Description (optional)'),
    'Return',
  );
  await act(async () => fireEvent.press(screen.getByText('Add item')));

  expect(backend.listDocuments('itemScans')).toMatchObject([
    { code: 'XX', label: 'Return', extra: true },
  ]);
});

test('keeps an unknown typed code in the field', async () => {
  await openScanner();

  await typeCode('JL-2');

  expect(screen.getByLabelText('Code on the label')).toHaveDisplayValue('JL-2');
});

test('clears the field after a typed code matches', async () => {
  await openScanner();

  await typeCode('JL-1');

  expect(screen.getByLabelText('Code on the label')).toHaveDisplayValue('');
});

test('states the length limit when it refuses a code', async () => {
  await openScanner();

  await typeCode('X'.repeat(513));

  expect(screen.getByText(/The limit is 512 characters/)).toBeOnTheScreen();
});

test('stops the camera while the app is in the background', async () => {
  const { services } = await openScanner();
  expect(queryCamera().props.isActive).toBe(true);

  await act(async () => services.appState.setActive(false));

  expect(queryCamera().props.isActive).toBe(false);
});

test('does not report a repeat for a label that is still in view after a pause', async () => {
  const { services } = await openScanner();
  await showFrame('JL-1');
  await act(async () => services.appState.setActive(false));
  await act(() => services.clock.advanceTime(10_000));
  await act(async () => services.appState.setActive(true));

  await showFrame('JL-1');

  expect(screen.getByText('Cool box scanned')).toBeOnTheScreen();
});

test('starts the camera on return from the settings once the permission is granted', async () => {
  const { services } = await openScanner({ isCameraDenied: true });
  expect(queryCamera()).toBeNull();

  services.permissions.deniedPermissions.delete('camera');
  await act(async () => services.appState.setActive(true));

  expect(queryCamera().props.isActive).toBe(true);
});
