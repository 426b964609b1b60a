import { DEPOT } from './townAddresses';
import { getPosition } from './townGrid';

function createLeg(originGridPoint, destinationGridPoint) {
  return {
    origin: getPosition(originGridPoint),
    destination: getPosition(destinationGridPoint),
  };
}

/** Router legs that each meet one feature of the town. */
export const TOWN_LEGS = {
  underLowBridge: createLeg([4, 3.5], [4, 5.5]),
  overWeightLimit: createLeg([-4, -2.5], [-4, -0.5]),
  throughRoundabout: createLeg([0, 0.5], [1.5, 2]),
  againstOneWay: createLeg([1, 0.7], [1, 0.3]),
  endingUnderLowBridge: createLeg([4, 2.5], [4, 4.6]),
  startingOnWeightLimit: createLeg([-4, -1.5], [-4, 0.5]),
  endingBehindArchway: { origin: DEPOT, destination: getPosition([6.5, -2.9]) },
  endingInField: { origin: DEPOT, destination: getPosition([3, -8.5]) },
};
