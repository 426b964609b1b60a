export const ROUTE_WIDTH = 8;
export const ROUTE_CASING_WIDTH = 13;
export const MAP_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.28)';
export const VEHICLE_HALO_COLOR = 'rgba(20, 120, 212, 0.24)';

/** By theme mode. Tiles exist only in light colours; `tileTint` dims those that cannot be inverted. */
export const MAP_COLORS = {
  light: {
    tileTint: 'rgba(0, 0, 0, 0)',
    route: '#1478D4',
    routeCasing: '#FFFFFF',
  },
  dark: {
    tileTint: 'rgba(6, 20, 44, 0.55)',
    route: '#6CB8FF',
    routeCasing: '#0B2A4A',
  },
};
