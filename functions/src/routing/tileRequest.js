import { logger } from 'firebase-functions';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../../src/Domain/limits';
import { MAP_TILES_PATH } from './routingSettings';
import { readTile } from './tileArchive';

const TILE_LIFETIME_S = 24 * 60 * 60;

/** Returns the tile that `/z/x/y` names, or null when it is not on the app's grid. */
function parseTilePath(requestPath) {
  const match = /^\/(\d+)\/(\d+)\/(\d+)$/.exec(requestPath);
  if (!match) {
    return null;
  }
  const [z, x, y] = match.slice(1).map(Number);
  const isOnGrid =
    z >= MIN_TILE_ZOOM && z <= MAX_TILE_ZOOM && Math.max(x, y) < 2 ** z;
  return isOnGrid ? { z, x, y } : null;
}

export async function handleTileRequest(request, response) {
  const coordinates = parseTilePath(request.path);
  try {
    const tile =
      coordinates && (await readTile(MAP_TILES_PATH.value(), coordinates));
    if (!tile) {
      response.status(404).json({ error: 'No tile at this /z/x/y path' });
      return;
    }
    response
      .set('Cache-Control', `public, max-age=${TILE_LIFETIME_S}`)
      .type(tile.mime)
      .send(tile.image);
  } catch (error) {
    logger.error(error.message);
    response.status(503).json({ error: 'Tile archive is unreadable' });
  }
}
