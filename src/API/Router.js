/** Keeps only the coordinates, so that passing a mission or a fix sends nothing else about it. */
function formatLeg({ origin, destination }) {
  return {
    origin: {
      lat: origin.lat,
      lon: origin.lon,
      headingDeg: origin.headingDeg ?? null,
    },
    destination: { lat: destination.lat, lon: destination.lon },
  };
}

export function createRouter(client) {
  /** Resolves `{ route }` or `{ errorCode: 'noRoute' }` for each leg. See docs/navigation.md. */
  function computeRoutes({ legs, language }) {
    return client.callFunction('computeRoutes', {
      legs: legs.map(formatLeg),
      language,
    });
  }

  return { computeRoutes };
}
