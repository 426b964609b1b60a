import { getVehicle } from '../../functions/src/routing/vehicle';

const TRUCK = { vehicleProfile: 'truck', truckHeightM: 3.8, truckWeightT: 12 };

test('takes the dimensions of a truck from the user record', () => {
  expect(getVehicle(TRUCK)).toEqual({
    profile: 'truck',
    heightM: 3.8,
    weightT: 12,
  });
});

test('ignores dimensions left on the record of a car driver', () => {
  expect(getVehicle({ ...TRUCK, vehicleProfile: 'car' })).toEqual({
    profile: 'car',
    heightM: null,
    weightT: null,
  });
});

test.each([
  { truckHeightM: null },
  { truckHeightM: 0 },
  { truckHeightM: 380 },
  { truckWeightT: null },
  { truckWeightT: -1 },
  { truckWeightT: 12_000 },
])('rejects a truck with %j', fields => {
  expect(() => getVehicle({ ...TRUCK, ...fields })).toThrow(
    expect.objectContaining({ code: 'truckProfileInvalid' }),
  );
});
