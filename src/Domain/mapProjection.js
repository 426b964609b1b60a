import {
  lngLatToWorld,
  MAX_LATITUDE,
  worldToLngLat,
} from '@math.gl/web-mercator';
import clamp from 'lodash/clamp';
import max from 'lodash/max';
import min from 'lodash/min';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from './limits';

// A pixel is `{ x, y }` in points from the world's north-west corner, at a given zoom.
// A view is `{ center, zoom }`, where `center` is the position in the middle of the map.

export const TILE_SIZE = 256;
const MAX_MAP_ZOOM = MAX_TILE_ZOOM + 1;

// @math.gl's world is a square of this size, with y pointing north.
const LIBRARY_WORLD_SIZE = 512;
const MAX_FIT_ZOOM = 16;
const FIT_MARGIN = 40;

const getScale = zoom => (TILE_SIZE * 2 ** zoom) / LIBRARY_WORLD_SIZE;

function clampZoom(zoom) {
  return clamp(zoom, MIN_TILE_ZOOM, MAX_MAP_ZOOM);
}

export function projectPosition({ lat, lon }, zoom) {
  const [x, y] = lngLatToWorld([lon, clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)]);
  const scale = getScale(zoom);
  return { x: x * scale, y: (LIBRARY_WORLD_SIZE - y) * scale };
}

function unprojectPixel({ x, y }, zoom) {
  const scale = getScale(zoom);
  const [lon, lat] = worldToLngLat([x / scale, LIBRARY_WORLD_SIZE - y / scale]);
  return { lat, lon: clamp(lon, -180, 180) };
}

/** Moves the centre of `view` by `offset`, in points. */
export function panView({ center, zoom }, offset) {
  const { x, y } = projectPosition(center, zoom);
  return {
    center: unprojectPixel({ x: x + offset.x, y: y + offset.y }, zoom),
    zoom,
  };
}

/** Changes the zoom and keeps in place the position that is `focus` points from the centre. */
export function zoomView(view, zoom, focus) {
  const { center } = panView(view, focus);
  return panView(
    { center, zoom: clampZoom(zoom) },
    { x: -focus.x, y: -focus.y },
  );
}

/** Returns the rectangle of pixels that `view` shows, with their zoom. */
export function getViewArea({ center, zoom }, { width, height }) {
  const { x, y } = projectPosition(center, zoom);
  return { left: x - width / 2, top: y - height / 2, width, height, zoom };
}

/** Returns `[west, south, east, north]`. */
export function getViewBounds(view, { width, height }) {
  const southWest = panView(view, { x: -width / 2, y: height / 2 }).center;
  const northEast = panView(view, { x: width / 2, y: -height / 2 }).center;
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

/** Returns the offset from the middle of the map to the middle of what `padding` leaves of it. */
export function getPaddingOffset({ top, right, bottom, left }) {
  return { x: (left - right) / 2, y: (top - bottom) / 2 };
}

function fitPoints(points, { width, height }) {
  const lats = points.map(point => point.lat);
  const lons = points.map(point => point.lon);
  const start = projectPosition({ lat: max(lats), lon: min(lons) }, 0);
  const end = projectPosition({ lat: min(lats), lon: max(lons) }, 0);
  const scale = Math.min(
    Math.max(width - 2 * FIT_MARGIN, FIT_MARGIN) / (end.x - start.x),
    Math.max(height - 2 * FIT_MARGIN, FIT_MARGIN) / (end.y - start.y),
  );
  return {
    center: unprojectPixel(
      { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
      0,
    ),
    zoom: Math.min(Math.log2(scale), MAX_FIT_ZOOM),
  };
}

/** Returns the view that shows `camera`, `{ center, zoom }` or `{ points }`, inside `padding`. */
export function resolveCamera(camera, size, padding) {
  const { center, zoom } = camera.points
    ? fitPoints(camera.points, {
        width: size.width - padding.left - padding.right,
        height: size.height - padding.top - padding.bottom,
      })
    : camera;
  const { x, y } = getPaddingOffset(padding);
  return panView({ center, zoom: clampZoom(zoom) }, { x: -x, y: -y });
}
