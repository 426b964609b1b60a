import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../helpers/renderApp';

test('shows the empty state when the driver has no mission', async () => {
  await renderSignedInApp({ missions: [] });

  expect(screen.getByText('No missions today')).toBeOnTheScreen();
});

test('turns the late flag on when the slot ends', async () => {
  const { services, missions } = await renderSignedInApp();
  expect(screen.queryByText('Late')).toBeNull();

  services.clock.setTime(missions[0].slotEnd);
  await act(() => services.clock.advanceTime(10_000));

  expect(screen.getByText('Late')).toBeOnTheScreen();
});

test('finds a customer typed without accents', async () => {
  await renderSignedInApp({
    missions: [
      { customerName: 'Garage Morel' },
      { customerName: 'Élodie Garnier' },
    ],
  });

  fireEvent.press(screen.getByLabelText('Search'));
  fireEvent.changeText(screen.getByLabelText('Customer or address'), 'elodie');

  expect(await screen.findByText('Élodie Garnier')).toBeOnTheScreen();
  expect(screen.queryByText('Garage Morel')).toBeNull();
});

test('replaces "Synced" once the session has expired', async () => {
  const { backend } = await renderSignedInApp();
  backend.setFailure('sessionExpired');

  await act(async () => fireEvent.press(screen.getByLabelText('Refresh')));

  expect(await screen.findByText('Not syncing')).toBeOnTheScreen();
});

test('summarises the day once every mission is closed', async () => {
  await renderSignedInApp({ missions: [{ status: 'completed' }] });

  expect(screen.getByText('Your day is finished')).toBeOnTheScreen();
});
