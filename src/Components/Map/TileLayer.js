import { memo, useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { TILE_SIZE } from '../../Domain/mapProjection';
import {
  getTileKey,
  getTileZoom,
  listTilesInArea,
} from '../../Domain/mapTiles';
import { useControllers } from '../../Hooks/useRuntime';
import { useSyncStatus } from '../../Hooks/useSync';
import { ThemedTiles } from './ThemedTiles';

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

/** Offline, a loaded image stays. Any other is unmounted, so that it loads at the reconnection. */
const TileImage = ({ uri, canLoad, frame }) => {
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);

  return (
    (canLoad || isLoaded) && (
      <Image
        source={{ uri }}
        resizeMode="stretch"
        fadeDuration={0}
        style={[styles.tile, frame]}
        onLoad={handleLoad}
      />
    )
  );
};

/** Draws the tiles of `area`. With `hasBackdrop`, coarser ones show while they load. */
export const TileLayer = memo(({ area, hasBackdrop = false }) => {
  const { mapTiles } = useControllers();
  const { isOnline } = useSyncStatus();

  const zooms = hasBackdrop
    ? [area.zoom - BACKDROP_ZOOM_OFFSET, area.zoom]
    : [area.zoom];
  const tiles = zooms.flatMap(zoom => listTilesInArea(area, getTileZoom(zoom)));
  const images = mapTiles.listTileImages(tiles, { isOnline });

  return (
    <ThemedTiles>
      {images.map(({ tile, uri, isRemote }) => (
        <TileImage
          key={getTileKey(tile)}
          uri={uri}
          canLoad={isOnline || !isRemote}
          frame={getTileFrame(tile, area)}
        />
      ))}
    </ThemedTiles>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
