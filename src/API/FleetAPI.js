export function createFleetAPI() {
  return {};
}
