import isEqual from 'lodash/isEqual';
import min from 'lodash/min';
import { getCostingFields } from './vehicle';

/** A route can start at a junction; the middle of its first segment is on the street it takes. */
function getFirstSegmentMidpoint(points) {
  const [start] = points;
  const end = points.find(point => !isEqual(point, start)) ?? start;
  return { lat: (start.lat + end.lat) / 2, lon: (start.lon + end.lon) / 2 };
}

function listExceededLimits({ edges }, vehicle) {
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
      ? [{ type, limit: min(exceededLimits) }]
      : [];
  });
}

/** Returns the limits that a truck exceeds on the first and last street, where Valhalla enforces none. */
export async function findEndRestrictions(engine, { points, vehicle }) {
  if (vehicle.profile !== 'truck') {
    return [];
  }
  const locations = [points, points.toReversed()].map(orderedPoints => ({
    ...getFirstSegmentMidpoint(orderedPoints),
    // Valhalla otherwise adds the streets of a nearby junction, or a better connected one.
    node_snap_tolerance: 0,
    minimum_reachability: 0,
  }));
  const matches = await engine.locate({
    ...getCostingFields(vehicle),
    locations,
    verbose: true,
  });

  return ['origin', 'destination'].flatMap((position, index) =>
    listExceededLimits(matches[index], vehicle).map(restriction => ({
      position,
      ...restriction,
    })),
  );
}
