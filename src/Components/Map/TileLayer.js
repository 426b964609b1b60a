import { useTheme } from '@rneui/themed';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { TILE_SIZE } from '../../Domain/mapProjection';
import {
  getTileKey,
  getTileZoom,
  listTilesInArea,
} from '../../Domain/mapTiles';
import { useControllers } from '../../Hooks/useRuntime';
import { useSyncStatus } from '../../Hooks/useSync';
import { MAP_COLORS } from '../../Themes/mapAppearance';

const BACKDROP_ZOOM_OFFSET = 2;

// Both edges are rounded, so that no gap shows between neighbouring tiles.
function getTileFrame({ z, x, y }, area) {
  const tileSize = TILE_SIZE * 2 ** (area.zoom - z);
  const left = Math.round(x * tileSize - area.left);
  const top = Math.round(y * tileSize - area.top);
  return {
    left,
    top,
    width: Math.round((x + 1) * tileSize - area.left) - left,
    height: Math.round((y + 1) * tileSize - area.top) - top,
  };
}

/** Draws the tiles of `area`. With `hasBackdrop`, coarser ones show while they load. */
export const TileLayer = memo(({ area, hasBackdrop = false }) => {
  const { land, tileTint } = MAP_COLORS[useTheme().theme.mode];
  const { mapTiles } = useControllers();
  const { isOnline } = useSyncStatus();

  const zooms = hasBackdrop
    ? [area.zoom - BACKDROP_ZOOM_OFFSET, area.zoom]
    : [area.zoom];
  const tiles = zooms.flatMap(zoom => listTilesInArea(area, getTileZoom(zoom)));

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: land }]}
    >
      {mapTiles.listTileImages(tiles, { isOnline }).map(({ tile, uri }) => (
        <Image
          key={getTileKey(tile)}
          testID="map-tile"
          source={{ uri }}
          resizeMode="stretch"
          fadeDuration={0}
          style={[styles.tile, getTileFrame(tile, area)]}
        />
      ))}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tileTint }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
