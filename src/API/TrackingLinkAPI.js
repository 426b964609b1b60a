export function createTrackingLinkAPI() {
  return {};
}
