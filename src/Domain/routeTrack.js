import { decode } from '@googlemaps/polyline-codec';
import { getDistance, getRhumbLineBearing } from 'geolib';
import clamp from 'lodash/clamp';
import sortedLastIndex from 'lodash/sortedLastIndex';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import sumBy from 'lodash/sumBy';

// A track is a route prepared for guidance. An offset is a distance along it from its start.

const POLYLINE_PRECISION = 6;
const DISTANCE_ACCURACY_M = 0.01;
const DEFAULT_SPEED_M_PER_S = 10;

export function decodeRoutePoints({ polyline }) {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lon]) => ({
    lat,
    lon,
  }));
}

export function createTrack(route) {
  const points = decodeRoutePoints(route);
  // A route between two missions at one address can be a single point.
  if (points.length === 1) {
    points.push(points[0]);
  }
  const offsetsM = [0];
  for (let index = 1; index < points.length; index += 1) {
    offsetsM.push(
      offsetsM[index - 1] +
        getDistance(points[index - 1], points[index], DISTANCE_ACCURACY_M),
    );
  }

  const maneuvers = [];
  let remainingS = sumBy(route.maneuvers, 'durationS');
  for (const maneuver of route.maneuvers) {
    maneuvers.push({
      ...maneuver,
      offsetM: offsetsM[maneuver.shapeIndex],
      remainingS,
    });
    remainingS -= maneuver.durationS;
  }

  const lengthM = offsetsM[offsetsM.length - 1];
  return { route, points, offsetsM, lengthM, maneuvers };
}

function findSegmentIndex({ offsetsM }, offsetM) {
  return clamp(sortedLastIndex(offsetsM, offsetM) - 1, 0, offsetsM.length - 2);
}

/** Returns `{ lat, lon, headingDeg }` at `offsetM`, or at the nearer end beyond the track. */
export function getTrackPosition(track, offsetM) {
  const index = findSegmentIndex(track, offsetM);
  const [start, end] = track.points.slice(index, index + 2);
  const [startM, endM] = track.offsetsM.slice(index, index + 2);
  const fraction =
    endM > startM ? clamp((offsetM - startM) / (endM - startM), 0, 1) : 0;
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
    headingDeg: getRhumbLineBearing(start, end),
  };
}

export function listTrackPoints(track, startM, endM) {
  return [
    getTrackPosition(track, startM),
    ...track.points.slice(
      findSegmentIndex(track, startM) + 1,
      findSegmentIndex(track, endM) + 2,
    ),
  ];
}

/** Returns what lies ahead at `offsetM`: the next manoeuvre, and the remaining distance and time. */
export function getTrackOutlook({ maneuvers, lengthM }, offsetM) {
  const maneuverIndex = clamp(
    sortedLastIndexBy(maneuvers, { offsetM }, 'offsetM'),
    1,
    maneuvers.length - 1,
  );
  const maneuver = maneuvers[maneuverIndex];
  const step = maneuvers[maneuverIndex - 1];
  const stepLengthM = maneuver.offsetM - step.offsetM;
  const speedMPerS =
    stepLengthM > 0 && step.durationS > 0
      ? stepLengthM / step.durationS
      : DEFAULT_SPEED_M_PER_S;
  const maneuverDistanceM = Math.max(0, maneuver.offsetM - offsetM);

  return {
    maneuverIndex,
    maneuverDistanceM,
    speedMPerS,
    remainingM: lengthM - offsetM,
    remainingS: maneuver.remainingS + maneuverDistanceM / speedMPerS,
  };
}
