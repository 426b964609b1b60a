export function createRouter(client) {
  return {
    computeRoutes: request => client.callFunction('computeRoutes', request),
  };
}
