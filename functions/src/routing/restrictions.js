import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import min from 'lodash/min';
import { getCostingFields } from './vehicle';

/** A route can start at a junction; the middle of its first segment is on the street it takes. */
function getFirstSegmentMidpoint(points) {
  const [start] = points;
  const end = points.find(point => !isEqual(point, start)) ?? start;
  return { lat: (start.lat + end.lat) / 2, lon: (start.lon + end.lon) / 2 };
}

function listExceededLimits({ edges }, { position, vehicle }) {
  const restrictions = (edges ?? []).flatMap(edge => edge.access_restrictions);
  const dimensions = { height: vehicle.heightM, weight: vehicle.weightT };

  return Object.entries(dimensions).flatMap(([type, dimension]) => {
    const exceededLimits = restrictions
      .filter(
        restriction => restriction.truck && restriction.type === `max_${type}`,
      )
      .map(restriction => restriction.value)
      .filter(limit => limit < dimension);
    return exceededLimits.length > 0
      ? [{ position, type, limit: min(exceededLimits) }]
      : [];
  });
}

/**
 * Returns, for each list of points in `shapes`, the limits that a truck exceeds on the first and
 * last street, where Valhalla enforces none. One request for all costs a quarter of one for each.
 */
export async function findEndRestrictions(engine, { shapes, vehicle }) {
  if (vehicle.profile !== 'truck' || shapes.length === 0) {
    return shapes.map(() => []);
  }
  const locations = shapes
    .flatMap(points => [points, points.toReversed()])
    .map(points => ({
      ...getFirstSegmentMidpoint(points),
      // Valhalla otherwise adds the streets of a nearby junction, or a better connected one.
      node_snap_tolerance: 0,
      minimum_reachability: 0,
    }));
  const matches = await engine.locate({
    ...getCostingFields(vehicle),
    locations,
    verbose: true,
  });

  return chunk(matches, 2).map(([originMatch, destinationMatch]) => [
    ...listExceededLimits(originMatch, { position: 'origin', vehicle }),
    ...listExceededLimits(destinationMatch, {
      position: 'destination',
      vehicle,
    }),
  ]);
}
