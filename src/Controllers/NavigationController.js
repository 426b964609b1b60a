export function createNavigationController() {
  return {};
}
