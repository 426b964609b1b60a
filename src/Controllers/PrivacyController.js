export function createPrivacyController() {
  return {};
}
