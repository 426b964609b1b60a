import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { AppError } from '../../src/Domain/errors';
import { createFakeFleet } from '../fakes/fakeFleet';
import { createManualClock } from '../fakes/manualClock';
import { renderSignedInApp } from '../helpers/renderApp';

const NOW_MS = createManualClock().now();
const MINUTE_MS = 60_000;
const LIVE_DRIVER = { displayName: 'Awa Diallo', missions: [{}], position: {} };

const TIMEOUT_ERROR = new AppError('timeout', 'Request timed out');

/** `prepare` receives the app and the `fleet` of an earlier run. */
async function renderBoard(drivers = [LIVE_DRIVER], { prepare } = {}) {
  const clock = createManualClock();
  const fleet = createFakeFleet({ clock, drivers });
  const { services } = await renderSignedInApp({
    user: { role: 'manager', displayName: 'Claire Dubois' },
    services: { clock, fleetAPI: fleet.fleetAPI },
    prepare: app => prepare?.({ ...app, fleet }),
  });
  const advanceTime = durationMs => act(() => clock.advanceTime(durationMs));
  return { fleet, services, advanceTime };
}

async function openReview({ drivers, missions }) {
  fireEvent.press(screen.getByText(drivers[0].displayName));
  fireEvent.press(await screen.findByText(missions[0].customerName));
  await screen.findByText('Assigned driver');
}

async function openMap() {
  fireEvent.press(screen.getByText('Map'));
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

describe('Fleet board', () => {
  test('distinguishes paused, off, finished and stale tracking', async () => {
    await renderBoard([
      { missions: [{}], position: { trackingState: 'paused' } },
      { missions: [{}], position: { trackingState: 'off' } },
      { missions: [{ status: 'completed' }] },
      { missions: [{}], position: { at: NOW_MS - 24 * MINUTE_MS } },
    ]);

    expect(screen.getByText('Location paused')).toBeOnTheScreen();
    expect(screen.getByText('Tracking off')).toBeOnTheScreen();
    expect(screen.getByText('Day finished')).toBeOnTheScreen();
    expect(screen.getByText('No position for 24 min')).toBeOnTheScreen();
  });

  test('refreshes after 30 s', async () => {
    const { fleet, advanceTime } = await renderBoard();
    fleet.missions[0].status = 'completed';

    await advanceTime(29_999);
    expect(screen.getByText('0/1')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('1/1')).toBeOnTheScreen();
  });

  test('refreshes on pull', async () => {
    const { fleet } = await renderBoard();
    fleet.missions[0].status = 'completed';

    fireEvent(screen.getByTestId('driver-list'), 'refresh');

    expect(await screen.findByText('1/1')).toBeOnTheScreen();
  });

  test('sends no request while another tab is shown', async () => {
    const { fleet, advanceTime } = await renderBoard();
    fireEvent.press(screen.getByText('Settings'));
    const fetchSummary = jest.spyOn(fleet.fleetAPI, 'fetchSummary');

    await advanceTime(2 * MINUTE_MS);

    expect(fetchSummary).not.toHaveBeenCalled();
  });

  test('keeps the last figures offline and shows their age', async () => {
    const { fleet, advanceTime } = await renderBoard();
    fleet.errorCode = 'offline';

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('0/1')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('2 min ago')).toBeOnTheScreen();
  });

  test('finds a driver typed without accents', async () => {
    await renderBoard([LIVE_DRIVER, { displayName: 'Karim Bensaïd' }]);

    fireEvent.press(screen.getByLabelText('Search'));
    fireEvent.changeText(screen.getByLabelText('Driver’s name'), 'bensaid');

    expect(await screen.findByText('Karim Bensaïd')).toBeOnTheScreen();
    expect(screen.queryByText('Awa Diallo')).toBeNull();
  });
});

describe('Mission lists', () => {
  test('shows the time of a stale list while its refresh is pending', async () => {
    const { fleet, advanceTime } = await renderBoard();
    fireEvent.press(screen.getByText('1 planned'));
    await screen.findByTestId('mission-card');
    fireEvent.press(screen.getByLabelText('Back'));
    await advanceTime(3 * MINUTE_MS);
    fleet.fleetAPI.fetchMissions = () => new Promise(() => {});

    fireEvent.press(screen.getByText('1 planned'));

    expect(screen.getByText(/^Last updated .*10:42$/)).toBeOnTheScreen();
  });

  test('shows the time of the driver progress when only the summary fails', async () => {
    const { fleet } = await renderBoard();
    jest.spyOn(fleet.fleetAPI, 'fetchSummary').mockRejectedValue(TIMEOUT_ERROR);

    fireEvent.press(screen.getByText('Awa Diallo'));
    await screen.findByTestId('mission-card');

    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  test('requests more missions at the end of a counter list', async () => {
    const { fleet, advanceTime } = await renderBoard([
      { missions: times(60, () => ({})) },
    ]);
    const fetchMissions = jest.spyOn(fleet.fleetAPI, 'fetchMissions');
    fireEvent.press(screen.getByText('60 planned'));
    await screen.findAllByTestId('mission-card');

    fireEvent(screen.getByTestId('mission-list'), 'endReached');
    await advanceTime(0);

    expect(fetchMissions.mock.calls).toMatchObject([
      [{ counter: 'planned', maxCount: 50 }],
      [{ counter: 'planned', maxCount: 100 }],
    ]);
  });
});

describe('Driver map', () => {
  test('marks a stale position', async () => {
    await renderBoard([
      { ...LIVE_DRIVER, position: { at: NOW_MS - 24 * MINUTE_MS } },
    ]);

    await openMap();

    expect(
      await screen.findByLabelText('Awa Diallo, no recent position'),
    ).toBeOnTheScreen();
  });

  test('shows the time of the mission pins when only their refresh fails', async () => {
    const { fleet, advanceTime } = await renderBoard();
    await openMap();
    jest
      .spyOn(fleet.fleetAPI, 'fetchMissions')
      .mockRejectedValue(TIMEOUT_ERROR);

    await advanceTime(30_000);

    expect(screen.getByText(/^Last updated .*10:42$/)).toBeOnTheScreen();
  });

  test('shows no located count after an offline restart', async () => {
    const { advanceTime } = await renderBoard([LIVE_DRIVER], {
      async prepare({ controllers, fleet }) {
        await controllers.fleet.refreshSummary();
        fleet.errorCode = 'offline';
      },
    });

    fireEvent.press(screen.getByText('Map'));
    await advanceTime(0);

    expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();
    expect(screen.queryByText('0 drivers located')).toBeNull();
  });

  test('refreshes the drivers of an open cluster', async () => {
    const { fleet, advanceTime } = await renderBoard([
      LIVE_DRIVER,
      { missions: [{}, {}], position: {} },
    ]);
    await openMap();
    fireEvent.press(await screen.findByLabelText('2 drivers'));

    fleet.missions[1].status = 'completed';
    await advanceTime(30_000);

    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('shows only the pins of the selected driver past 300 missions', async () => {
    await renderBoard([LIVE_DRIVER, { missions: times(300, () => ({})) }]);
    await openMap();
    const driverPin = await screen.findByLabelText('Awa Diallo');
    expect(screen.queryAllByLabelText(/^Mission \d/)).toHaveLength(0);

    fireEvent.press(driverPin);

    expect(await screen.findAllByLabelText(/^Mission \d/)).toHaveLength(1);
  });
});

describe('Mission review', () => {
  const FAILURE_EVENT = {
    id: 'event',
    to: 'failed',
    reason: 'Gate locked',
    at: NOW_MS - 5 * MINUTE_MS,
  };

  test('shows a new status with its time and reason without a tap', async () => {
    const { fleet, advanceTime } = await renderBoard();
    await openReview(fleet);
    const [mission] = fleet.missions;

    mission.details = {
      statusEvents: [{ ...FAILURE_EVENT, driverId: mission.driverId }],
    };
    await advanceTime(10_000);

    expect(screen.getByTestId('status-event')).toHaveTextContent(
      /Failed10:37Gate locked$/,
    );
  });

  test('names the author of a proof that is not from the assigned driver', async () => {
    const { fleet } = await renderBoard([
      LIVE_DRIVER,
      { id: 'karim', displayName: 'Karim Bensaïd' },
    ]);
    fleet.missions[0].details = {
      itemScans: [
        {
          itemId: 'item',
          code: 'A1',
          extra: true,
          scannedAt: NOW_MS,
          driverId: 'karim',
        },
      ],
    };

    await openReview(fleet);

    expect(screen.getByText('Captured by Karim Bensaïd')).toBeOnTheScreen();
  });

  test('shows the answer of the new driver after a reassignment', async () => {
    const { fleet } = await renderBoard();
    const buildResponse = (note, responseFields) => ({
      id: note,
      fields: [{ key: 'note', label: 'Note', type: 'text' }],
      values: { note },
      ...responseFields,
    });
    fleet.missions[0].details = {
      formResponses: [
        buildResponse('Part missing', {
          driverId: 'karim',
          revision: 2,
          submittedAt: NOW_MS - MINUTE_MS,
        }),
        buildResponse('Repaired', {
          driverId: fleet.drivers[0].id,
          revision: 1,
          submittedAt: NOW_MS,
        }),
      ],
    };

    await openReview(fleet);

    expect(screen.getByText('Repaired')).toBeOnTheScreen();
  });

  test('shows a notice when the open mission is deleted', async () => {
    const { fleet, advanceTime } = await renderBoard();
    await openReview(fleet);

    fleet.missions = [];
    await advanceTime(10_000);

    expect(
      screen.getByText('This mission is no longer available'),
    ).toBeOnTheScreen();
  });
});
