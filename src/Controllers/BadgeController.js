export function createBadgeController() {
  return {};
}
