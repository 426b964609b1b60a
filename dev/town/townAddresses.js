import lowerFirst from 'lodash/lowerFirst';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import {
  getLength,
  getPointAlong,
  getPosition,
  listSegments,
  PLANE_ORIGIN,
} from './townGrid';
import { STREETS } from './townStreets';

const ADDRESS_COUNT = 300;
const ADDRESS_HIGHWAYS = ['residential', 'tertiary'];
// In blocks.
const FIRST_ADDRESS_DISTANCE = 0.375;
const ADDRESS_SPACING = 0.25;
const KERB_OFFSET = 0.06;
const JUNCTION_CLEARANCE = 0.3;

export const DEPOT = PLANE_ORIGIN;

/** Numbers rise to the north and east, so they stay unique along a street of several sections. */
function getHouseNumber([column, row]) {
  return Math.floor((column + row + 13) / ADDRESS_SPACING);
}

function listSegmentAddresses(streetName, segment) {
  const endDistance = getLength(...segment) - JUNCTION_CLEARANCE;
  return range(FIRST_ADDRESS_DISTANCE, endDistance, ADDRESS_SPACING)
    .filter(distance => distance < endDistance)
    .filter(
      distance =>
        Math.abs(distance - Math.round(distance)) > JUNCTION_CLEARANCE,
    )
    .map(distance => {
      const houseNumber = getHouseNumber(getPointAlong(segment, distance));
      const leftOffset = houseNumber % 2 === 1 ? KERB_OFFSET : -KERB_OFFSET;
      return {
        address: `${houseNumber} ${lowerFirst(streetName)}, Valmont`,
        gridPoint: getPointAlong(segment, distance, leftOffset),
      };
    });
}

function isUnderRailway({ gridPoint: [, row] }) {
  return Math.abs(row - 4.5) < 0.25;
}

/** A curve that circles the centre at a varying radius, a few blocks per index. */
function getTargetPoint(addressIndex) {
  const angle = 0.3 + addressIndex * 0.62;
  const radius = 4.7 + 2.6 * Math.sin(addressIndex * 0.41 + 3.6);
  return [1.12 * radius * Math.cos(angle), 0.92 * radius * Math.sin(angle)];
}

const unusedAddresses = new Set(
  STREETS.filter(({ tags }) => ADDRESS_HIGHWAYS.includes(tags.highway))
    .filter(({ tags }) => !tags.bridge)
    .flatMap(({ path, tags }) =>
      listSegments(path).flatMap(segment =>
        listSegmentAddresses(tags.name, segment),
      ),
    )
    .filter(address => !isUnderRailway(address)),
);
const orderedAddresses = [];

function appendAddress() {
  const targetPoint = getTargetPoint(orderedAddresses.length);
  const nearestAddress = minBy([...unusedAddresses], ({ gridPoint }) =>
    getLength(gridPoint, targetPoint),
  );
  unusedAddresses.delete(nearestAddress);
  orderedAddresses.push(nearestAddress);
}

/** Returns `{ address, lat, lon }` for any non-negative `addressIndex`. They repeat after 300. */
export function getTownAddress(addressIndex) {
  const orderIndex = addressIndex % ADDRESS_COUNT;
  while (orderedAddresses.length <= orderIndex) {
    appendAddress();
  }
  const { address, gridPoint } = orderedAddresses[orderIndex];
  return { address, ...getPosition(gridPoint) };
}
