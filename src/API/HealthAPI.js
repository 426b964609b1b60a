export function createHealthAPI(client, functionsUrl) {
  /** Only our backend answers 204: a captive portal answers 200 with its own page. */
  async function isBackendReachable() {
    try {
      const response = await client.sendPublicRequest(({ signal }) =>
        fetch(`${functionsUrl}/checkHealth`, { signal }),
      );
      return response.status === 204;
    } catch {
      return false;
    }
  }

  return { isBackendReachable };
}
