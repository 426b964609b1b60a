export function createTileAPI(functionsUrl) {
  return {
    getTileUrl: ({ z, x, y }) => `${functionsUrl}/getMapTile/${z}/${x}/${y}`,
  };
}
