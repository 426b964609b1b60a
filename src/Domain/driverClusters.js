import Supercluster from 'supercluster';
import { MAX_TILE_ZOOM } from './limits';
import { TILE_SIZE } from './mapProjection';

/** In points: two drivers that are closer than this would overlap on the map. */
const CLUSTER_RADIUS = 48;
const WORLD_BOUNDS = [-180, -90, 180, 90];

/**
 * Indexes `drivers`, which all have `coordinates`. The returned function gives the groups at a
 * zoom level, `{ id, lat, lon, drivers }`. A lone driver is a group of one. A larger group also has
 * the `splitZoom` at which it separates, or null when it never does.
 */
export function indexDriverClusters(drivers) {
  const index = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_TILE_ZOOM,
  }).load(
    drivers.map(driver => ({
      type: 'Feature',
      properties: { driver },
      geometry: {
        type: 'Point',
        coordinates: [driver.coordinates.lon, driver.coordinates.lat],
      },
    })),
  );

  function convertFeature({ properties, geometry }) {
    const { driver, cluster_id: clusterId } = properties;
    if (driver) {
      return { id: driver.id, ...driver.coordinates, drivers: [driver] };
    }
    const splitZoom = index.getClusterExpansionZoom(clusterId);
    const [lon, lat] = geometry.coordinates;
    return {
      id: `cluster-${clusterId}`,
      lat,
      lon,
      drivers: index
        .getLeaves(clusterId, Infinity)
        .map(leaf => leaf.properties.driver),
      splitZoom: splitZoom <= MAX_TILE_ZOOM ? splitZoom : null,
    };
  }

  // Past its maximum zoom Supercluster returns lone points, which would hide each other.
  return zoom =>
    index
      .getClusters(WORLD_BOUNDS, Math.min(zoom, MAX_TILE_ZOOM))
      .map(convertFeature);
}
