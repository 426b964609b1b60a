import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMissionRemoval } from '../../src/Database/missionsTable';
import { renderSignedInApp } from '../helpers/renderApp';

/** Renders Today with a status and a 312 kB photo queued, on a backend that fails with `failureCode`. */
function renderWithQueue({ failureCode, prepare }) {
  return renderSignedInApp({
    missions: [{ customerName: 'Garage Morel' }],
    async prepare(app) {
      const { services, backend, controllers, missions } = app;
      const missionId = missions[0].id;
      services.network.setConnected(false);
      await controllers.missions.changeStatus({ missionId, to: 'arrived' });
      const uri = services.files.createCapture(Buffer.alloc(312_000));
      await controllers.attachments.addPhoto({ missionId, uri });
      await prepare?.(app);
      await app.session.stop();
      backend.setFailure(failureCode);
      services.network.setConnected(failureCode !== 'offline');
    },
  });
}

async function openSyncQueue(options) {
  const app = await renderWithQueue(options);
  fireEvent.press(screen.getByLabelText(/2 pending$/));
  await screen.findByText('Mission 1 · Garage Morel');
  return app;
}

test('lists the items of a mission with their size while offline', async () => {
  await openSyncQueue({ failureCode: 'offline' });

  expect(screen.getByText('Status: Arrived')).toBeOnTheScreen();
  expect(screen.getByText('312 kB · Waiting for signal')).toBeOnTheScreen();
});

test('shows the retry count, the countdown and the cause of a failure', async () => {
  const { services } = await openSyncQueue({ failureCode: 'timeout' });

  await act(() => services.clock.advanceTime(2000));

  expect(
    screen.getByText(
      '312 kB · 1 retry · next in 3 s The server is not answering.',
    ),
  ).toBeOnTheScreen();
});

test('shows an item as an error after 5 failures', async () => {
  const { services } = await openSyncQueue({ failureCode: 'refused' });

  for (let failureCount = 1; failureCount < 5; failureCount += 1) {
    expect(screen.queryByText(/Tell your manager/)).toBeNull();
    fireEvent.press(screen.getByText('Retry now'));
    await act(() => services.clock.advanceTime(0));
  }

  expect(screen.getByText('2 items keep failing')).toBeOnTheScreen();
  expect(
    screen.getAllByText(/did not accept this item. Tell your manager/),
  ).toHaveLength(2);
});

test('"Retry now" empties the queue once the backend is back', async () => {
  const { backend } = await openSyncQueue({ failureCode: 'server' });
  backend.setFailure(null);

  fireEvent.press(screen.getByText('Retry now'));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('keeps the items of a removed mission listed', async () => {
  await openSyncQueue({
    failureCode: 'offline',
    prepare: ({ services, missions }) =>
      services.database.executeBatch([buildMissionRemoval(missions[0].id)]),
  });

  expect(screen.getByText('Removed')).toBeOnTheScreen();
  expect(screen.getByText('Photo')).toBeOnTheScreen();
});

test('shows the position history as one row', async () => {
  await openSyncQueue({
    failureCode: 'offline',
    async prepare({ services, controllers }) {
      const position = {
        at: services.clock.now(),
        lat: 45.76,
        lon: 4.83,
        accuracyM: 8,
      };
      for (const id of ['first', 'second', 'third']) {
        await controllers.sync.queue.enqueuePosition({
          driverPosition: {
            ...position,
            id: 'latest',
            trackingState: 'active',
          },
          positionFix: { ...position, id },
        });
      }
    },
  });

  expect(screen.getByText('3 positions')).toBeOnTheScreen();
});

describe('after a render error', () => {
  /** Opens the Sync queue while the clock, which the list reads as it renders, throws. */
  async function renderFailure() {
    const app = await renderWithQueue({ failureCode: 'offline' });
    const reactErrorLog = jest
      .spyOn(console, 'error')
      .mockImplementation(() => {});
    const failingClock = jest
      .spyOn(app.services.clock, 'now')
      .mockImplementation(() => {
        throw new TypeError('Injected render error');
      });
    fireEvent.press(screen.getByLabelText(/2 pending$/));
    await screen.findByText(
      'Something went wrong. Your saved work is safe; try again.',
    );
    failingClock.mockRestore();
    reactErrorLog.mockRestore();
    return app;
  }

  test('"Try again" returns to Today with the unsent work', async () => {
    await renderFailure();

    fireEvent.press(screen.getByText('Try again'));

    expect(await screen.findByText('Offline · 2 pending')).toBeOnTheScreen();
  });

  test('the queue still drains', async () => {
    const { services, backend } = await renderFailure();
    backend.setFailure(null);

    await act(() => services.clock.advanceTime(15_000));

    expect(backend.listDocuments('attachments')).toHaveLength(1);
  });
});
