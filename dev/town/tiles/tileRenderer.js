import path from 'node:path';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import memoize from 'lodash/memoize';
import { ORIGIN_OFFSET_M, WORLD_SIZE_M } from '../townGrid';
import { layOutLabels } from './mapLabels';
import { createShapesByLayer } from './mapShapes';
import { GROUND_COLOR, PAINT_RULES } from './mapStyle';

const FONT_DIRECTORY = path.join(
  __dirname,
  '..',
  '..',
  '..',
  'assets',
  'fonts',
);
const TILE_POINTS = 256;
const PIXEL_RATIO = 2;
// JPEG encodes much faster than PNG, which shortens the first start.
const JPEG_QUALITY = 95;
// A wide stroke or a label reaches this many points beyond its own coordinates.
const OVERDRAW_POINTS = 80;
const SIGN_RADIUS = 11;

function getMetersPerPoint(zoom) {
  return WORLD_SIZE_M / 2 ** zoom / TILE_POINTS;
}

function createViewport({ z, x, y }) {
  const metersPerPoint = getMetersPerPoint(z);
  const sizeM = metersPerPoint * TILE_POINTS;
  const marginM = metersPerPoint * OVERDRAW_POINTS;
  const westM = x * sizeM - ORIGIN_OFFSET_M[0];
  const northM = WORLD_SIZE_M - y * sizeM - ORIGIN_OFFSET_M[1];
  return {
    metersPerPoint,
    projectPoint: ([east, north]) => [
      (east - westM) / metersPerPoint,
      (northM - north) / metersPerPoint,
    ],
    intersectsBounds: ({ west, south, east, north }) =>
      east > westM - marginM &&
      west < westM + sizeM + marginM &&
      south < northM + marginM &&
      north > northM - sizeM - marginM,
  };
}

function paintShapes(context, { rule, shapes, viewport }) {
  const { fill, stroke, widthM = 0, minWidth = 0, extraWidth = 0, dash } = rule;
  context.fillStyle = fill ?? 'transparent';
  context.strokeStyle = stroke ?? 'transparent';
  context.lineWidth =
    Math.max(widthM / viewport.metersPerPoint, minWidth) + extraWidth;
  context.lineCap = dash ? 'butt' : 'round';
  context.setLineDash(dash ?? []);
  for (const { points } of shapes) {
    context.beginPath();
    points.forEach(point => context.lineTo(...viewport.projectPoint(point)));
    if (fill) {
      context.fill();
    }
    if (stroke) {
      context.stroke();
    }
  }
}

function paintLabel(context, { text, style, point, angle }, viewport) {
  context.save();
  context.setLineDash([]);
  context.translate(...viewport.projectPoint(point));
  context.rotate(-angle);
  context.font = `${style.size}px ${style.font}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = 2.4;
  context.strokeStyle = style.ring ?? style.halo ?? '#FFFFFF';
  if (style.ring) {
    context.beginPath();
    context.arc(0, 0, SIGN_RADIUS, 0, 2 * Math.PI);
    context.fillStyle = '#FFFFFF';
    context.fill();
    context.stroke();
  } else {
    context.strokeText(text, 0, 0);
  }
  context.fillStyle = style.color;
  context.fillText(text, 0, 0);
  context.restore();
}

/** Returns `renderTile({ z, x, y })`, which resolves to a 512 px JPEG. */
export function createTileRenderer() {
  for (const fontName of ['Inter-Medium', 'Inter-SemiBold']) {
    GlobalFonts.registerFromPath(
      path.join(FONT_DIRECTORY, `${fontName}.ttf`),
      fontName,
    );
  }
  const shapesByLayer = createShapesByLayer();
  const getLabels = memoize(zoom =>
    layOutLabels({ zoom, metersPerPoint: getMetersPerPoint(zoom) }),
  );

  return function renderTile(tile) {
    const viewport = createViewport(tile);
    const canvas = createCanvas(
      TILE_POINTS * PIXEL_RATIO,
      TILE_POINTS * PIXEL_RATIO,
    );
    const context = canvas.getContext('2d', { alpha: false });
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.lineJoin = 'round';
    context.fillStyle = GROUND_COLOR;
    context.fillRect(0, 0, TILE_POINTS, TILE_POINTS);

    for (const rule of PAINT_RULES.filter(
      ({ minZoom = 0 }) => tile.z >= minZoom,
    )) {
      const shapes = shapesByLayer[rule.layer].filter(({ bounds }) =>
        viewport.intersectsBounds(bounds),
      );
      paintShapes(context, { rule, shapes, viewport });
    }
    for (const label of getLabels(tile.z)) {
      const [east, north] = label.point;
      if (
        viewport.intersectsBounds({ west: east, south: north, east, north })
      ) {
        paintLabel(context, label, viewport);
      }
    }
    return canvas.encode('jpeg', JPEG_QUALITY);
  };
}
