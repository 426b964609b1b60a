import range from 'lodash/range';
import {
  BLOCK_SIZE_M,
  getLength,
  getPlanePoint,
  getPointAlong,
  listSegments,
} from '../townGrid';
import { DISTRICTS, OPEN_SPACES, RIVER_PATH } from '../townScenery';
import { STREETS } from '../townStreets';
import { LABEL_STYLES } from './mapStyle';

const CHARACTER_WIDTH_EM = 0.54;
// In points.
const LABEL_CLEARANCE = 15;
const REPEAT_DISTANCE = 230;

function getTextWidth({ text, style }) {
  return text.length * style.size * CHARACTER_WIDTH_EM;
}

function createPointLabel(text, style, gridPoint) {
  return { text, style, point: getPlanePoint(gridPoint), angle: 0 };
}

/** Returns a candidate in the middle of each block of `segment` around which the text fits. */
function listLineLabels({ text, style, segment, metersPerPoint }) {
  const halfLength =
    (getTextWidth({ text, style }) * metersPerPoint) / BLOCK_SIZE_M / 2;
  const segmentLength = getLength(...segment);
  return range(0.5, segmentLength, 1)
    .filter(
      distance =>
        distance > halfLength && distance + halfLength < segmentLength,
    )
    .map(distance => {
      // The chord between these two points stays closest to a curved street.
      const [start, end] = [-0.7, 0.7].map(fraction =>
        getPlanePoint(getPointAlong(segment, distance + fraction * halfLength)),
      );
      return {
        text,
        style,
        point: getPointAlong([start, end], getLength(start, end) / 2),
        angle: Math.atan((end[1] - start[1]) / (end[0] - start[0])),
      };
    });
}

function listLimitSigns() {
  return STREETS.filter(({ tags }) => tags.maxheight || tags.maxweight).map(
    ({ path, tags }) =>
      createPointLabel(
        (tags.maxheight ? `${tags.maxheight}m` : `${tags.maxweight}t`).replace(
          '.',
          ',',
        ),
        LABEL_STYLES.limitSign,
        getPointAlong(path, 0.22),
      ),
  );
}

function listOpenSpaceLabels() {
  return OPEN_SPACES.map(
    ({ name, layer, bounds: [west, south, east, north] }) =>
      createPointLabel(
        name,
        layer === 'plaza' ? LABEL_STYLES.plaza : LABEL_STYLES.park,
        [(west + east) / 2, (south + north) / 2],
      ),
  );
}

function listStreetLabels(metersPerPoint) {
  return STREETS.filter(({ tags }) => tags.name).flatMap(({ path, tags }) => {
    const isMainRoad = ['primary', 'secondary'].includes(tags.highway);
    const style = isMainRoad ? LABEL_STYLES.mainRoad : LABEL_STYLES.street;
    return listSegments(path).flatMap(segment =>
      listLineLabels({ text: tags.name, style, segment, metersPerPoint }),
    );
  });
}

function listRiverLabels(metersPerPoint) {
  const riverRow = RIVER_PATH[0][1];
  // One stretch between each pair of bridges.
  return range(-11.5, 12, 4).flatMap(column =>
    listLineLabels({
      text: 'La Valme',
      style: LABEL_STYLES.river,
      segment: [
        [column + 0.5, riverRow],
        [column + 3, riverRow],
      ],
      metersPerPoint,
    }),
  );
}

/** Returns points along the text, which stand for it in collision tests. */
function listCollisionPoints(label, metersPerPoint) {
  const { point, angle } = label;
  const halfWidth = getTextWidth(label) / 2;
  return [...range(-halfWidth, halfWidth, LABEL_CLEARANCE / 2), halfWidth].map(
    offset => [
      point[0] + offset * metersPerPoint * Math.cos(angle),
      point[1] + offset * metersPerPoint * Math.sin(angle),
    ],
  );
}

/** Returns the labels of one zoom level that do not collide. All its tiles share them. */
export function layOutLabels({ zoom, metersPerPoint }) {
  const candidates = [
    createPointLabel('Valmont', LABEL_STYLES.town, [0, 0.4]),
    ...DISTRICTS.map(({ name, gridPoint }) =>
      createPointLabel(name, LABEL_STYLES.district, gridPoint),
    ),
    ...listLimitSigns(),
    ...listOpenSpaceLabels(),
    ...listRiverLabels(metersPerPoint),
    ...listStreetLabels(metersPerPoint),
  ].filter(
    ({ style }) => zoom >= style.minZoom && zoom <= (style.maxZoom ?? zoom),
  );

  const isWithin = (first, second, distance) =>
    getLength(first, second) < distance * metersPerPoint;
  const labels = [];
  const occupiedPoints = [];
  for (const candidate of candidates) {
    const collisionPoints = listCollisionPoints(candidate, metersPerPoint);
    const isRepeated = labels.some(
      ({ text, point }) =>
        text === candidate.text &&
        isWithin(point, candidate.point, REPEAT_DISTANCE),
    );
    const isOccupied = point =>
      occupiedPoints.some(other => isWithin(point, other, LABEL_CLEARANCE));
    if (!isRepeated && !collisionPoints.some(isOccupied)) {
      labels.push(candidate);
      occupiedPoints.push(...collisionPoints);
    }
  }
  return labels;
}
