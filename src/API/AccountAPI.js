export function createAccountAPI() {
  return {};
}
