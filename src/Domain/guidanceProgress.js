import { getDistance } from 'geolib';
import { getTrackOutlook, getTrackPosition } from './routeTrack';
import { matchFix } from './trackMatching';

const OFF_ROUTE_FIX_COUNT = 4;
const WRONG_WAY_DISTANCE_M = 60;
const NEAR_DESTINATION_M = 150;
const ARRIVAL_DISTANCE_M = 25;
const PARKING_RADIUS_M = 80;

/** The progress before the first fix. A first fix away from the route is off route at once. */
export function createInitialProgress(track) {
  return {
    ...getTrackOutlook(track, 0),
    position: null,
    offsetM: 0,
    furthestOffsetM: 0,
    deviationCount: OFF_ROUTE_FIX_COUNT - 1,
    isOffRoute: false,
    isNearDestination: false,
    hasArrived: false,
  };
}

function isAtDestination({ track, destination, fix }) {
  const routeEnd = track.points[track.points.length - 1];
  return [destination, routeEnd].some(
    position => getDistance(position, fix) <= PARKING_RADIUS_M,
  );
}

/** Returns the progress after `fix`. Its `position` is on the route whenever the fix is near it. */
export function advanceProgress(previous, { track, destination, fix }) {
  const matchedOffsetM = matchFix(track, fix, previous.offsetM);
  const isMatched = matchedOffsetM !== null;
  const offsetM = matchedOffsetM ?? previous.offsetM;
  const outlook = getTrackOutlook(track, offsetM);

  const hasRejoined = previous.isOffRoute && offsetM > previous.offsetM;
  const furthestOffsetM = hasRejoined
    ? offsetM
    : Math.max(previous.furthestOffsetM, offsetM);
  const isWrongWay =
    furthestOffsetM - offsetM > WRONG_WAY_DISTANCE_M + fix.accuracyM;

  // Leaving the road for the customer's yard or a parking space is an arrival, not a deviation.
  // A detour can pass the destination, so before the route's end one fix does not prove it.
  const canBeParking =
    previous.isNearDestination ||
    previous.deviationCount + 1 >= OFF_ROUTE_FIX_COUNT;
  const hasArrived = isMatched
    ? outlook.remainingM <= ARRIVAL_DISTANCE_M
    : canBeParking && isAtDestination({ track, destination, fix });
  const isDeviating = !hasArrived && (!isMatched || isWrongWay);
  const deviationCount = isDeviating ? previous.deviationCount + 1 : 0;
  const isOffRoute = deviationCount >= OFF_ROUTE_FIX_COUNT;

  return {
    ...outlook,
    position: isMatched && !isWrongWay ? getTrackPosition(track, offsetM) : fix,
    offsetM,
    furthestOffsetM,
    deviationCount,
    isOffRoute,
    isNearDestination:
      hasArrived || (!isOffRoute && outlook.remainingM <= NEAR_DESTINATION_M),
    hasArrived,
  };
}
