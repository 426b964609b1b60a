import { useTheme } from '@rneui/themed';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { projectPosition } from '../../Domain/mapProjection';
import {
  MAP_COLORS,
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
} from '../../Themes/mapAppearance';

const MIN_SEGMENT_LENGTH = 2;

function isSegmentVisible(start, end, { width, height }) {
  return (
    Math.max(start.x, end.x) >= -ROUTE_CASING_WIDTH &&
    Math.max(start.y, end.y) >= -ROUTE_CASING_WIDTH &&
    Math.min(start.x, end.x) <= width + ROUTE_CASING_WIDTH &&
    Math.min(start.y, end.y) <= height + ROUTE_CASING_WIDTH
  );
}

/** Omits what is outside `area` or too short to see, so that a long route stays a short path. */
function buildPath(zoomZeroPixels, area) {
  const scale = 2 ** area.zoom;
  const [firstPixel, ...pixels] = zoomZeroPixels.map(({ x, y }) => ({
    x: x * scale - area.left,
    y: y * scale - area.top,
  }));
  const formatPixel = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

  let path = '';
  let start = firstPixel;
  let pathEnd = null;
  for (const end of pixels) {
    if (Math.hypot(end.x - start.x, end.y - start.y) < MIN_SEGMENT_LENGTH) {
      continue;
    }
    if (isSegmentVisible(start, end, area)) {
      path += start === pathEnd ? '' : `M${formatPixel(start)}`;
      path += `L${formatPixel(end)}`;
      pathEnd = end;
    }
    start = end;
  }
  return path;
}

export const RouteLayer = memo(({ area, points }) => {
  const { route, routeCasing } = MAP_COLORS[useTheme().theme.mode];
  const zoomZeroPixels = useMemo(
    () => points.map(point => projectPosition(point, 0)),
    [points],
  );
  const path = buildPath(zoomZeroPixels, area);

  return (
    <View aria-hidden testID="map-route" style={StyleSheet.absoluteFill}>
      <Svg width={area.width} height={area.height}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={path}
            stroke={routeCasing}
            strokeWidth={ROUTE_CASING_WIDTH}
          />
          <Path d={path} stroke={route} strokeWidth={ROUTE_WIDTH} />
        </G>
      </Svg>
    </View>
  );
});
