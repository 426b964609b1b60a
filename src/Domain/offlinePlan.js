import uniqBy from 'lodash/uniqBy';
import { getTileKey, listTilesAlong } from './mapTiles';

// Coarse zooms come first, so that a day over the size limit loses detail and not coverage.
const CACHED_ZOOMS = [10, 12, 14, 16];
// About half a phone's screen, in points.
const CORRIDOR_MARGIN = 200;

const formatPosition = ({ lat, lon }) => `${lat.toFixed(6)},${lon.toFixed(6)}`;

/** Identifies all that a route depends on besides its ends: the vehicle and the language. */
export function getProfileKey(user, language) {
  const { vehicleProfile, truckHeightM, truckWeightT } = user;
  return [vehicleProfile, truckHeightM, truckWeightT, language].join(',');
}

/** Without an `origin`, it is the key of the last route from the vehicle's own position. */
export function getLegKey({ origin, destination }, profileKey) {
  const originKey = origin ? formatPosition(origin) : 'vehicle';
  return `${originKey}>${formatPosition(destination)}|${profileKey}`;
}

/** Returns `{ origin, destination }` for each pair of consecutive missions. */
export function listPlannedLegs(sortedMissions) {
  return sortedMissions.slice(1).map((destination, index) => ({
    origin: sortedMissions[index],
    destination,
  }));
}

/** Returns the tiles to cache along `lines`, each a list of positions, by decreasing priority. */
export function listOfflineTiles(lines) {
  const tiles = CACHED_ZOOMS.flatMap(z =>
    lines.flatMap(line => listTilesAlong(line, { z, margin: CORRIDOR_MARGIN })),
  );
  return uniqBy(tiles, getTileKey);
}
