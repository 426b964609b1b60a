import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../helpers/renderApp';

const STATUS_BUTTON_NAMES = [
  'Arrived',
  'In progress',
  'Completed',
  'Partial',
  'Failed',
];

async function openMission(missionFields) {
  const app = await renderSignedInApp({ missions: [missionFields, {}] });
  fireEvent.press(screen.getByText(app.missions[0].customerName));
  await screen.findByText('Mission 1');
  return app;
}

const pressText = text =>
  act(async () => fireEvent.press(screen.getByText(text)));

test.each([
  ['planned', ['Arrived']],
  ['arrived', ['In progress', 'Failed']],
  ['in_progress', ['Completed', 'Partial', 'Failed']],
])(
  'offers only the valid next statuses from %s',
  async (status, expectedNames) => {
    await openMission({ status });

    const offeredNames = STATUS_BUTTON_NAMES.filter(name =>
      screen.queryByRole('button', { name }),
    );

    expect(offeredNames).toEqual(expectedNames);
  },
);

test('saves the chosen reason with its note', async () => {
  const { backend } = await openMission({ status: 'arrived' });

  await pressText('Failed');
  await pressText('Customer absent');
  fireEvent.changeText(screen.getByLabelText('Add a note'), 'Rang twice');
  await pressText('Mark as failed');

  expect(backend.listDocuments('statusEvents')).toMatchObject([
    { to: 'failed', reason: 'Customer absent — Rang twice' },
  ]);
});

test('asks for a note when the reason is Other', async () => {
  await openMission({ status: 'arrived' });

  await pressText('Failed');
  await pressText('Other');
  await pressText('Mark as failed');

  expect(
    screen.getByText('Write a note to say what happened.'),
  ).toBeOnTheScreen();
});

test('offers the next mission once this one is closed', async () => {
  await openMission({ status: 'in_progress' });

  await pressText('Completed');

  expect(screen.getByText('Next: mission 2')).toBeOnTheScreen();
});

test('ignores the second tap of a double tap on a status button', async () => {
  const { backend } = await openMission({ status: 'arrived' });

  await pressText('In progress');
  await pressText('Completed');

  expect(backend.listDocuments('statusEvents')).toMatchObject([
    { to: 'in_progress' },
  ]);
});

test('enables the next status after the double-tap timeout', async () => {
  const { services } = await openMission({ status: 'arrived' });
  await pressText('In progress');

  await act(() => services.clock.advanceTime(400));

  expect(screen.getByRole('button', { name: 'Completed' })).toBeEnabled();
});

test.each([
  [true, 'Sent to your manager.'],
  [false, 'Saved here, waiting to be sent.'],
])(
  'shows the sync state of a completion when isConnected is %s',
  async (isConnected, expectedMessage) => {
    const { services } = await openMission({ status: 'in_progress' });
    await act(async () => services.network.setConnected(isConnected));

    await pressText('Completed');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('opens the scanner from an unscanned item', async () => {
  await openMission({ items: [{ code: 'JL-1', label: 'Cool box' }] });

  await pressText('Cool box');

  expect(await screen.findByText('Scan items')).toBeOnTheScreen();
});

test('calls the customer', async () => {
  const { services } = await openMission({ customerPhone: '06 39 98 00 01' });

  await pressText('Call');

  expect(services.deviceEvents).toContainEqual({
    type: 'call',
    detail: '06 39 98 00 01',
  });
});
