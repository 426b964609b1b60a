export function createFleetController() {
  return {};
}
