import { encode } from '@googlemaps/polyline-codec';
import { addMetersToLngLat } from '@math.gl/web-mercator';
import { getPathLength } from 'geolib';
import range from 'lodash/range';
import { DEPOT } from '../../dev/town/townAddresses';

const SPEED_M_PER_S = 10;

/** Returns the position `[eastM, northM]` from the depot. */
export function getPositionAt(offsetM) {
  const [lon, lat] = addMetersToLngLat([DEPOT.lon, DEPOT.lat], offsetM);
  return { lat, lon };
}

/** Returns a route through `offsetsM` at 10 m/s, with a turn every `turnInterval` points. */
export function buildRoute(offsetsM, { turnInterval = 1 } = {}) {
  const points = offsetsM.map(getPositionAt);
  const lastIndex = points.length - 1;
  const typesByIndex = { 0: 'depart', [lastIndex]: 'arrive' };

  const maneuvers = [...range(0, lastIndex, turnInterval), lastIndex].map(
    (shapeIndex, index) => {
      const distanceM = getPathLength(
        points.slice(shapeIndex, shapeIndex + turnInterval + 1),
      );
      return {
        type: typesByIndex[shapeIndex] ?? 'right',
        instruction: `Instruction ${index}.`,
        spokenAlert: `Alert ${index}.`,
        spokenInstruction: `Instruction ${index}.`,
        shapeIndex,
        distanceM,
        durationS: distanceM / SPEED_M_PER_S,
      };
    },
  );
  const distanceM = getPathLength(points);
  return {
    polyline: encode(
      points.map(({ lat, lon }) => [lat, lon]),
      6,
    ),
    distanceM,
    durationS: distanceM / SPEED_M_PER_S,
    destinationGapM: 0,
    vehicle: { profile: 'car', heightM: null, weightT: null },
    restrictions: [],
    maneuvers,
  };
}
