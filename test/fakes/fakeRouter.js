export function createFakeRouter() {
  return {
    computeRoutes: async ({ legs }) =>
      legs.map(() => ({ errorCode: 'noRoute' })),
  };
}
