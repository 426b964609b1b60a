export function createMapTileController() {
  return {};
}
