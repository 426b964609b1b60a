import {
  getViewArea,
  getViewBounds,
  projectPosition,
  resolveCamera,
  zoomView,
} from '../../src/Domain/mapProjection';
import { listTilesInArea } from '../../src/Domain/mapTiles';
import { getPositionAt } from '../helpers/routeBuilders';

const SIZE = { width: 400, height: 600 };
const PADDING = { top: 0, right: 0, bottom: 200, left: 0 };
const EIFFEL_TOWER = { lat: 48.8584, lon: 2.2945 };

function getScreenPoint(position, view) {
  const { left, top } = getViewArea(view, SIZE);
  const { x, y } = projectPosition(position, view.zoom);
  return { x: Math.round(x - left), y: Math.round(y - top) };
}

test('the Eiffel Tower is on tile 15/16592/11272', () => {
  const area = getViewArea(
    { center: EIFFEL_TOWER, zoom: 15 },
    { width: 1, height: 1 },
  );

  expect(listTilesInArea(area, 15)).toEqual([{ z: 15, x: 16592, y: 11272 }]);
});

test('fitted points fill the part of the map that the padding leaves', () => {
  const points = [getPositionAt([0, 5000]), getPositionAt([0, 0])];

  const view = resolveCamera({ points }, SIZE, PADDING);

  expect(points.map(point => getScreenPoint(point, view))).toEqual([
    { x: 200, y: 40 },
    { x: 200, y: 360 },
  ]);
});

test('a single fitted point is shown at street level', () => {
  expect(resolveCamera({ points: [EIFFEL_TOWER] }, SIZE, PADDING).zoom).toBe(
    16,
  );
});

test('a pinch keeps the position under the fingers in place', () => {
  const view = { center: getPositionAt([0, 0]), zoom: 15 };
  const position = getPositionAt([300, 200]);
  const { x, y } = getScreenPoint(position, view);

  const zoomedView = zoomView(view, 15.5, { x: x - 200, y: y - 300 });

  expect(getScreenPoint(position, zoomedView)).toEqual({
    x: expect.closeTo(x, -0.5),
    y: expect.closeTo(y, -0.5),
  });
});

test('bounds are west, south, east and north', () => {
  expect(getViewBounds({ center: { lat: 0, lon: 0 }, zoom: 8 }, SIZE)).toEqual(
    [-1.1, -1.65, 1.1, 1.65].map(degrees => expect.closeTo(degrees)),
  );
});
