export function createAccountController() {
  return {};
}
