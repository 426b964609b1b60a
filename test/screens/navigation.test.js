import { act, fireEvent, screen } from '@testing-library/react-native';
import { lightColors } from '../../src/Themes/colors';
import { renderSignedInApp } from '../helpers/renderApp';
import { getPositionAt } from '../helpers/routeBuilders';

const TRUCK_DRIVER = {
  vehicleProfile: 'truck',
  truckHeightM: 3.8,
  truckWeightT: 12,
};

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

const layOutMap = () =>
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });

/** Opens guidance from the depot to a mission 1 km north and 500 m east. */
async function openNavigation({ user, prepareServices } = {}) {
  const app = await renderSignedInApp({
    user,
    missions: [getPositionAt([500, 1000])],
  });
  const { clock, location } = app.services;
  const moveVehicle = offsetM =>
    act(async () => {
      clock.setTime(clock.now() + 60_000);
      location.emitFix({ ...getPositionAt(offsetM), at: clock.now() });
      await clock.advanceTime(0);
    });

  await act(async () => prepareServices?.(app.services));
  await pressButton('Navigate to mission 1');
  await moveVehicle([0, 0]);
  return { ...app, moveVehicle };
}

test('shows the next turn, its distance, the ETA and what remains', async () => {
  const { missions } = await openNavigation();

  expect(screen.getByRole('heading', { name: '1 km' })).toBeOnTheScreen();
  expect(screen.getByText('Turn right onto Rue Molière')).toBeOnTheScreen();
  expect(screen.getByText(/^10:45/)).toBeOnTheScreen();
  expect(
    screen.getByText(`3 min · 1.5 km · ${missions[0].customerName}`),
  ).toBeOnTheScreen();
});

test('shows no ETA away from the route', async () => {
  const { services, moveVehicle } = await openNavigation();
  services.router.setFailureCode('timeout');

  for (const eastM of [100, 200, 300, 400]) {
    await moveVehicle([eastM, 0]);
  }

  expect(screen.getByText('Join the route')).toBeOnTheScreen();
  expect(screen.queryByText('arrival')).not.toBeOnTheScreen();
});

test('draws the route and the vehicle before any tile has loaded', async () => {
  await openNavigation();

  layOutMap();

  expect(
    screen.getByTestId('map-route', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
});

test('uses the native map where there is one', async () => {
  await openNavigation({
    prepareServices: ({ views }) =>
      Object.assign(views, { NativeMap: 'NativeMap' }),
  });

  layOutMap();

  expect(screen.UNSAFE_getByType('NativeMap').props.markers).toMatchObject([
    { id: 'destination' },
    { id: 'vehicle' },
  ]);
});

test('Arrived becomes the primary action near the destination', async () => {
  const { moveVehicle } = await openNavigation();
  const primaryStyle = { backgroundColor: lightColors.primary };
  expect(screen.getByRole('button', { name: 'Arrived' })).not.toHaveStyle(
    primaryStyle,
  );

  await moveVehicle([400, 1000]);

  expect(screen.getByRole('button', { name: 'Arrived' })).toHaveStyle(
    primaryStyle,
  );
});

test('Arrived sets the status and opens the mission', async () => {
  await openNavigation();

  await pressButton('Arrived');

  expect(
    await screen.findByRole('button', { name: 'In progress' }),
  ).toBeOnTheScreen();
});

test('keeps the screen awake until guidance ends', async () => {
  const { services } = await openNavigation();

  screen.unmount();

  const eventTypes = services.deviceEvents.map(({ type }) => type);
  expect(
    eventTypes.filter(type => ['keepAwake', 'allowSleep'].includes(type)),
  ).toEqual(['keepAwake', 'allowSleep']);
});

test.each([
  [
    { restrictions: [{ position: 'destination', type: 'height', limit: 3.2 }] },
    'Height limit of 3.2 m on the last street. Your truck is too tall.',
  ],
  [
    { restrictions: [{ position: 'origin', type: 'weight', limit: 7.5 }] },
    'Weight limit of 7.5 t on the first street. Your truck is too heavy.',
  ],
  [{ destinationGapM: 118 }, 'The route ends 120 m from the address.'],
])('warns about a route with %j', async (routeFields, expectedWarning) => {
  await openNavigation({
    prepareServices: ({ router }) => router.setRouteOverrides(routeFields),
  });

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

test('offline with no cached route, Open coordinates hands over the position', async () => {
  const { services } = await openNavigation({
    prepareServices: ({ network }) => network.setConnected(false),
  });

  await pressButton('Open coordinates');

  expect(services.deviceEvents).toContainEqual({
    type: 'openCoordinates',
    detail: getPositionAt([500, 1000]),
  });
});

test('without a route, a truck driver is told that other apps ignore their limits', async () => {
  await openNavigation({
    user: TRUCK_DRIVER,
    prepareServices: ({ router }) => router.setFailureCode('noRoute'),
  });

  expect(
    screen.getByText('Other apps ignore your truck’s height and weight.'),
  ).toBeOnTheScreen();
});
