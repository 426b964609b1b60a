import max from 'lodash/max';
import min from 'lodash/min';
import round from 'lodash/round';

// A stroke is a list of `{ x, y }` in points.

/** A finger moves a few points during a tap. */
const MAX_DOT_EXTENT = 12;

function getExtent(coordinates) {
  return max(coordinates) - min(coordinates);
}

/** False for an empty pad, and for one that has only dots. */
export function isSignatureDrawn(strokes) {
  return strokes.some(
    stroke =>
      getExtent(stroke.map(point => point.x)) > MAX_DOT_EXTENT ||
      getExtent(stroke.map(point => point.y)) > MAX_DOT_EXTENT,
  );
}

/** A one-point stroke becomes a zero-length line, which a round line cap draws as a dot. */
function buildSubpath(stroke) {
  const [firstPoint, ...otherPoints] = stroke.map(
    ({ x, y }) => `${round(x, 1)} ${round(y, 1)}`,
  );
  const linePoints = otherPoints.length > 0 ? otherPoints : [firstPoint];
  return `M${firstPoint}L${linePoints.join(' ')}`;
}

/** Returns the `d` attribute of an SVG path. */
export function buildSvgPath(strokes) {
  return strokes
    .filter(stroke => stroke.length > 0)
    .map(buildSubpath)
    .join('');
}
