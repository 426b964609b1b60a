import { z } from 'zod';
import { AppError } from '../../../src/Domain/errors';

// Valhalla lets a height of 0 pass under any bridge, and replaces one out of range by its default.
export const truckSchema = z.object({
  profile: z.literal('truck'),
  heightM: z.number().min(1).max(6),
  weightT: z.number().min(0.5).max(100),
});

// The user record has no length or axle load, so the legal maxima in France apply.
const TRUCK_LENGTH_M = 18.75;
const MAX_AXLE_LOAD_T = 13;

/** Returns the vehicle of a user record. A truck without usable dimensions is an error, never a car. */
export function getVehicle({ vehicleProfile, truckHeightM, truckWeightT }) {
  if (vehicleProfile === 'car') {
    return { profile: 'car', heightM: null, weightT: null };
  }
  const truck = {
    profile: vehicleProfile,
    heightM: truckHeightM,
    weightT: truckWeightT,
  };
  if (!truckSchema.safeParse(truck).success) {
    throw new AppError(
      'truckProfileInvalid',
      `Invalid truck profile: truckHeightM=${truckHeightM}, truckWeightT=${truckWeightT}`,
    );
  }
  return truck;
}

/** Returns the fields of a Valhalla request that describe `vehicle`. */
export function getCostingFields({ profile, heightM, weightT }) {
  if (profile === 'car') {
    return { costing: 'auto' };
  }
  const truck = {
    height: heightM,
    weight: weightT,
    length: TRUCK_LENGTH_M,
    axle_load: Math.min(weightT, MAX_AXLE_LOAD_T),
  };
  return { costing: 'truck', costing_options: { truck } };
}
