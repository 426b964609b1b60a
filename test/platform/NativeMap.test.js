import { ThemeProvider } from '@rneui/themed';
import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';
import { NativeMap } from '../../src/Platform/NativeMap';
import { THEMES } from '../../src/Themes/themes';

const CENTER = { lat: 47.2, lon: 2.3 };
const ROUTE_POINTS = [CENTER, { lat: 47.21, lon: 2.31 }];
const MARKER = {
  id: 'pin',
  ...CENTER,
  label: 'Mission 1',
  element: <Text>1</Text>,
};
const TILE_SOURCE = {
  urlTemplate: 'https://backend.example/getMapTile/{z}/{x}/{y}',
  cacheUri: 'file:///documents/mapTiles',
};

function renderMap(overrides) {
  const props = {
    size: { width: 390, height: 600 },
    targetView: { center: CENTER, zoom: 16, transitionMs: 250 },
    tileSource: TILE_SOURCE,
    markers: [],
    routePoints: [],
    onViewChange: jest.fn(),
    onUserMove: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  const animateToRegion = jest
    .spyOn(MapView.prototype, 'animateToRegion')
    .mockImplementation();
  render(
    <ThemeProvider theme={THEMES.light}>
      <NativeMap {...props} />
    </ThemeProvider>,
  );
  const map = screen.UNSAFE_getByType(MapView);
  act(() => screen.root.props.onMapReady({ nativeEvent: {} }));
  return { ...props, map, animateToRegion };
}

const listZIndexes = type =>
  screen.UNSAFE_getAllByType(type).map(({ props }) => props.zIndex);

afterEach(() => jest.restoreAllMocks());

test('moves to the target view once the map is ready', () => {
  const { animateToRegion } = renderMap();

  expect(animateToRegion).toHaveBeenCalledWith(
    {
      latitude: 47.2,
      longitude: 2.3,
      latitudeDelta: expect.closeTo(0.00875, 4),
      longitudeDelta: expect.closeTo(0.00837, 4),
    },
    250,
  );
});

test('reports the first view without waiting for a movement', () => {
  const { targetView, onViewChange } = renderMap();

  expect(onViewChange).toHaveBeenCalledWith(targetView);
});

test('reports a region as the view that it came from', () => {
  const { map, onViewChange } = renderMap();

  map.props.onRegionChangeComplete(map.props.initialRegion);

  expect(onViewChange).toHaveBeenCalledWith({
    center: CENTER,
    zoom: expect.closeTo(16),
  });
});

test('hides the Google base map on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(renderMap().map.props.mapType).toBe('none');
});

test('replaces the Apple base map with the cached tiles, which it never writes', () => {
  renderMap();

  const [cachedLayer, remoteLayer] = screen.UNSAFE_getAllByType(UrlTile);
  expect(cachedLayer.props).toMatchObject({
    shouldReplaceMapContent: true,
    offlineMode: true,
    tileCachePath: TILE_SOURCE.cacheUri,
  });
  expect(remoteLayer.props).not.toHaveProperty('tileCachePath');
});

test('draws the route', () => {
  renderMap({ routePoints: ROUTE_POINTS });

  expect(screen.UNSAFE_getAllByType(Polyline).at(-1).props.coordinates).toEqual(
    [
      { latitude: 47.2, longitude: 2.3 },
      { latitude: 47.21, longitude: 2.31 },
    ],
  );
});

test('keeps the tiles below the tint, whose z-index is always 0 on Android', () => {
  renderMap();

  expect(Math.max(...listZIndexes(UrlTile))).toBeLessThan(0);
});

test('sorts the markers after the route', () => {
  renderMap({ markers: [MARKER], routePoints: ROUTE_POINTS });

  expect(listZIndexes(Marker)[0]).toBeGreaterThan(
    Math.max(...listZIndexes(Polyline)),
  );
});

test('a press on a marker is not a press on the map', () => {
  const marker = { ...MARKER, onPress: jest.fn() };
  const { map, onPress } = renderMap({ markers: [marker] });
  const pressEvent = { nativeEvent: { action: 'marker-press' } };

  screen.UNSAFE_getByType(Marker).props.onPress(pressEvent);
  map.props.onPress(pressEvent);

  expect(marker.onPress).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});
