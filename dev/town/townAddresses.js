const STREET_NAMES = [
  'rue du Marché',
  'quai des Tanneurs',
  'rue des Forges',
  'rue de la Gare',
  'rue Molière',
];

export const DEPOT = { lat: 47.2, lon: 2.3 };

/** Returns `{ address, lat, lon }` for any non-negative `addressIndex`. */
export function getTownAddress(addressIndex) {
  return {
    address: `${1 + ((addressIndex * 17) % 60)} ${STREET_NAMES[addressIndex % STREET_NAMES.length]}, Valmont`,
    lat: DEPOT.lat + 0.002 * (1 + (addressIndex % 5)),
    lon: DEPOT.lon + 0.002 * (addressIndex % 7),
  };
}
